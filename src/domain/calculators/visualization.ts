// The inputs of a calculator's chart or table, which is computed after the headline is on screen.
import type { Decimal } from '../numbers/decimal';
import type { CallPosition, MarketTerms } from '../options/callPosition';
import type { GrowthTerms } from './efficiency/compoundGrowth';

export type OutcomeModel =
  | { kind: 'two-outcome'; winProbability: number; winR: number; lossR: number }
  | { kind: 'resampled'; rMultiples: number[] };

export interface RiskStrategy {
  label: string;
  /** The fraction of the balance that a loss of 1R costs. */
  riskFraction: number;
}

export interface SimulationTerms {
  model: OutcomeModel;
  strategies: RiskStrategy[];
  /** The strategy that the calculator sizes with. */
  selectedIndex: number;
  accountSize: Decimal | null;
}

export type Visualization =
  | { kind: 'growth'; terms: GrowthTerms }
  | { kind: 'payoff'; position: CallPosition; market: MarketTerms | null }
  | { kind: 'simulation'; terms: SimulationTerms };
