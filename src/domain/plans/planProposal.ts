// The trade that a calculator hands to "Make trade plan".
import type { Direction } from '../direction';

interface StockProposal {
  instrument: 'stock';
  ticker: string;
  direction: Direction;
  entry: number;
  stop: number | null;
  target: number | null;
  shares: number;
}

interface CallTerms {
  ticker: string;
  strike: number;
  /** Per share. */
  premium: number;
  contracts: number;
  multiplier: number;
  daysToExpiry: number | null;
}

interface LongCallProposal extends CallTerms {
  instrument: 'long-call';
  stockTarget: number;
}

interface CoveredCallProposal extends CallTerms {
  instrument: 'covered-call';
  stockPrice: number;
}

export type PlanProposal = StockProposal | LongCallProposal | CoveredCallProposal;

export function countProposedShares(proposal: PlanProposal): number {
  return proposal.instrument === 'stock'
    ? proposal.shares
    : proposal.contracts * proposal.multiplier;
}
