// The results, warnings and trade proposal that every position sizer shares.
import { calculateGain, type Direction } from '../../direction';
import type { Figure } from '../../figure';
import { applyPercent, calculatePercent, Decimal, ZERO } from '../../numbers/decimal';
import {
  formatCount,
  formatInput,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  formatRatio,
} from '../../numbers/formatNumber';
import { listPriceLevels } from '../../priceLevels';
import type { CalculatorContext, CalculatorDefinition, Outcome } from '../definition';

export const RISK_SIZER_DEFAULTS = {
  group: 'Position Sizing',
  usedSettings: ['accountSize', 'defaultRiskPct', 'commission'],
  makesPlan: true,
  footnote: 'Shares round down. The risk assumes a fill at the stop; a gap can lose more.',
} satisfies Partial<CalculatorDefinition>;

interface Trade {
  ticker: string;
  direction: Direction;
  entry: Decimal;
  stop: Decimal | null;
  /** Set when `stop` is rounded from an exact distance, which then decides the size and risk. */
  stopDistance?: Decimal;
  target: Decimal | null;
  accountSize: Decimal | null;
}

interface Sizing {
  shares: Decimal;
  /** The commission that Position cost includes. */
  entryCommission?: number;
  /** The money to risk, for sizers that start from one. */
  riskBudget?: Decimal;
  zeroSharesReason?: string;
  /** Listed after Shares and Position cost. */
  extraResults?: Figure[];
}

/** Returns the whole number of times that `amountPerShare` fits in `budget`, at least 0. */
export function countSharesWithin(budget: Decimal, amountPerShare: Decimal): Decimal {
  return budget.gt(0) ? budget.divToInt(amountPerShare) : ZERO;
}

function getStopDistance({ direction, entry, stop, stopDistance }: Trade & { stop: Decimal }) {
  return stopDistance ?? calculateGain(direction, stop, entry);
}

function measurePosition(trade: Trade, { shares, entryCommission = 0 }: Sizing) {
  const { direction, entry, stop, target } = trade;
  return {
    cost: shares.isZero() ? ZERO : shares.times(entry).plus(entryCommission),
    stopDistance: stop && getStopDistance({ ...trade, stop }),
    targetDistance: target && calculateGain(direction, entry, target),
  };
}

type Position = Omit<Trade, 'stopDistance'> & Sizing & ReturnType<typeof measurePosition>;

function describeRisk(position: Position, { format, settings }: CalculatorContext): Figure[] {
  const { shares, cost, stopDistance, targetDistance, accountSize, riskBudget } = position;
  const formatAgainstAccount = (amount: Decimal) =>
    accountSize
      ? `${formatMoney(amount, format)} · ${formatPercent(calculatePercent(amount, accountSize), format)}`
      : formatMoney(amount, format);

  const figures: Figure[] = [];
  if (stopDistance) {
    const text = formatAgainstAccount(shares.times(stopDistance));
    figures.push({ label: 'Risk at stop', text, tone: 'loss' });
  }
  if (targetDistance) {
    const text = formatAgainstAccount(shares.times(targetDistance));
    figures.push({ label: 'Reward at target', text, tone: 'gain' });
  }
  if (stopDistance && targetDistance) {
    figures.push({
      label: 'Risk/reward',
      text: formatRatio(targetDistance.div(stopDistance), format),
    });
  }
  if (accountSize) {
    const text = formatPercent(calculatePercent(cost, accountSize), format);
    figures.push({ label: 'Share of account', text });
  }
  if (stopDistance && riskBudget && settings.commission > 0 && !shares.isZero()) {
    const roundTripCommission = Decimal.mul(settings.commission, 2);
    const loss = shares.times(stopDistance).plus(roundTripCommission);
    const netShares = countSharesWithin(riskBudget.minus(roundTripCommission), stopDistance);
    figures.push(
      { label: 'Loss with commissions', text: formatMoney(loss, format), tone: 'loss' },
      { label: 'Shares after commissions', text: formatCount(netShares, format) },
    );
  }
  return figures;
}

function checkAffordability(position: Position, { format }: CalculatorContext): string | undefined {
  const { cost, entry, accountSize, entryCommission = 0 } = position;
  if (!accountSize || cost.lte(accountSize)) return undefined;
  const affordableShares = countSharesWithin(accountSize.minus(entryCommission), entry);
  return `Position cost is above your account size. The account buys ${formatQuantity(affordableShares, 'share', format)}.`;
}

function checkRiskLimit(position: Position, { format, riskLimit }: CalculatorContext) {
  const { shares, stopDistance, accountSize } = position;
  if (!riskLimit || !accountSize || !stopDistance) return undefined;
  const remainingBudget = applyPercent(accountSize, riskLimit.maxOpenRiskPct).minus(
    riskLimit.openRisk,
  );
  const fittingShares = countSharesWithin(remainingBudget, stopDistance);
  if (shares.lte(fittingShares)) return undefined;

  const totalRisk = riskLimit.openRisk.plus(shares.times(stopDistance));
  const totalText = formatPercent(calculatePercent(totalRisk, accountSize), format);
  const limitText = formatInput(riskLimit.maxOpenRiskPct, format);
  const fittingText = `${formatQuantity(fittingShares, 'share', format)} still ${fittingShares.eq(1) ? 'fits' : 'fit'}`;
  return `This trade takes your open risk to ${totalText}, past your ${limitText}% limit. ${fittingText}.`;
}

export function describePosition(
  trade: Trade,
  sizing: Sizing,
  context: CalculatorContext,
): Outcome {
  const position: Position = { ...trade, ...sizing, ...measurePosition(trade, sizing) };
  const { ticker, direction, entry, stop, target, shares, cost } = position;
  return {
    results: [
      { label: 'Shares', text: formatCount(shares, context.format), isHeadline: true },
      { label: 'Position cost', text: formatMoney(cost, context.format) },
      ...(sizing.extraResults ?? []),
      ...describeRisk(position, context),
    ],
    warnings: [
      shares.isZero() ? sizing.zeroSharesReason : undefined,
      checkAffordability(position, context),
      checkRiskLimit(position, context),
    ].filter((warning) => warning !== undefined),
    levels: stop ? listPriceLevels({ direction, entry, stop, target }, context.format) : undefined,
    proposal: shares.isZero()
      ? undefined
      : {
          instrument: 'stock',
          ticker,
          direction,
          entry: entry.toNumber(),
          stop: stop?.toNumber() ?? null,
          target: target?.toNumber() ?? null,
          shares: shares.toNumber(),
        },
  };
}

/** Sizes the largest position whose loss at the stop is within `riskBudget`. */
export function sizeByRisk(
  trade: Trade & { stop: Decimal },
  riskBudget: Decimal,
  extraResults: Figure[],
  context: CalculatorContext,
): Outcome {
  const stopDistance = getStopDistance(trade);
  const riskPerShare = formatPrice(stopDistance, context.format, { hasSymbol: true });
  const zeroSharesReason = `One share risks ${riskPerShare}, which is more than the risk amount.`;
  const shares = countSharesWithin(riskBudget, stopDistance);
  return describePosition(trade, { shares, riskBudget, zeroSharesReason, extraResults }, context);
}
