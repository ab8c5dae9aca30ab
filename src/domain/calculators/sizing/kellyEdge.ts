// The Kelly fraction of a trading edge, and what a trading record adds to it.
import type { Figure } from '../../figure';
import { Decimal, type Numeric } from '../../numbers/decimal';
import { formatInput, formatPercent } from '../../numbers/formatNumber';
import type { NumberFormat } from '../../numbers/numberFormat';
import { calculateWilsonLowerBound } from '../../review/wilsonInterval';
import type { CalculatorContext } from '../definition';
import type { OutcomeModel, RiskStrategy } from '../visualization';
import type { TradingRecord } from '../fields';

export const KELLY_FRACTIONS = [
  { value: 'full', label: 'Full' },
  { value: 'half', label: 'Half' },
  { value: 'quarter', label: 'Quarter' },
] as const;

export const KELLY_SCALES = { full: 1, half: 0.5, quarter: 0.25 };

interface Edge {
  /** In percent. */
  winRate: Decimal;
  /** In R when `record` is set, otherwise in any one unit. */
  averageWin: Decimal;
  averageLoss: Decimal;
  record: TradingRecord | null;
}

/**
 * Returns `amount` × f ÷ `divisor`, where f = W − (1 − W) ÷ R. There is one division, and it comes
 * last, so that f compares with 0 exactly and an exact risk amount stays exact.
 */
export function applyKellyFraction(edge: Edge, amount: Numeric, divisor: Numeric = 1): Decimal {
  const { winRate, averageWin, averageLoss } = edge;
  const numerator = winRate.times(averageWin).minus(Decimal.sub(100, winRate).times(averageLoss));
  return numerator.times(amount).div(averageWin.times(100).times(divisor));
}

/** f is the cost of an average loss. When that loss is over 1R, the risk at the stop must be less. */
export function getLossDivisor({ record, averageLoss }: Edge): Decimal {
  return record && averageLoss.gt(1) ? averageLoss : new Decimal(1);
}

export function describeKellyPercent(
  label: string,
  percent: Decimal,
  format: NumberFormat,
): Figure {
  return percent.gt(0)
    ? { label, text: formatPercent(percent, format, { decimals: 1 }) }
    : { label, text: 'No edge', tone: 'caution' };
}

export function describeCautiousKelly(
  edge: Edge,
  record: TradingRecord,
  format: NumberFormat,
): Figure {
  const lowerBound = calculateWilsonLowerBound(record.winCount, record.winCount + record.lossCount);
  const winRate = new Decimal(100 * lowerBound);
  return {
    ...describeKellyPercent(
      'Cautious Kelly',
      applyKellyFraction({ ...edge, winRate }, 100),
      format,
    ),
    detail: `Full Kelly at a ${formatPercent(winRate, format)} win rate, the low end of its 90% interval`,
  };
}

export function checkAgainstDefaultRisk(
  edge: Edge,
  scale: number,
  { format, settings }: CalculatorContext,
): string[] {
  const riskPercent = applyKellyFraction(edge, 100 * scale, getLossDivisor(edge));
  if (settings.defaultRiskPct === null || riskPercent.lte(settings.defaultRiskPct)) return [];
  return [
    `This fraction risks ${formatPercent(riskPercent, format)} a trade, above your default risk of ${formatInput(settings.defaultRiskPct, format)}%.`,
  ];
}

export function createOutcomeModel({
  winRate,
  averageWin,
  averageLoss,
  record,
}: Edge): OutcomeModel {
  if (record?.rMultiples.length) return { kind: 'resampled', rMultiples: record.rMultiples };
  const oneR = record ? 1 : averageLoss;
  return {
    kind: 'two-outcome',
    winProbability: winRate.div(100).toNumber(),
    winR: averageWin.div(oneR).toNumber(),
    lossR: averageLoss.div(oneR).toNumber(),
  };
}

export function listRiskStrategies(
  edge: Edge,
  defaultRiskPct: number | null,
  format: NumberFormat,
): RiskStrategy[] {
  const fullRisk = applyKellyFraction(edge, 1, getLossDivisor(edge)).toNumber();
  const strategies: RiskStrategy[] = KELLY_FRACTIONS.map(({ value, label }) => ({
    label,
    riskFraction: fullRisk * KELLY_SCALES[value],
  }));
  if (defaultRiskPct) {
    strategies.push({
      label: `My ${formatInput(defaultRiskPct, format)}%`,
      riskFraction: defaultRiskPct / 100,
    });
  }
  return strategies;
}
