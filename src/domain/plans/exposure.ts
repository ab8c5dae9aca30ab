// Risk and capital added up across plans.
import { groupBy } from '../collections';
import { calculateGain } from '../direction';
import { calculatePercent, sumDecimals, ZERO, type Decimal } from '../numbers/decimal';
import { formatCount, formatMoney, formatPercent } from '../numbers/formatNumber';
import type { NumberFormat } from '../numbers/numberFormat';
import { getPlanCurrency } from './describeTrade';
import { calculateCapital } from './planAmounts';
import { countRemainingShares, type TradePlan } from './tradePlan';

interface ExcludedPlans {
  planCount: number;
  capital: Decimal;
}

export interface Exposure {
  currencySymbol: string;
  risk: Decimal;
  /** Of all plans, including the two groups that `risk` excludes. */
  capital: Decimal;
  withoutStop: ExcludedPlans;
  coveredCalls: ExcludedPlans;
}

/** Returns what the remaining shares lose at the current stop; 0 for the excluded groups. */
export function calculateOpenRisk(plan: TradePlan): Decimal {
  if (plan.instrument === 'long-call') return calculateCapital(plan);
  if (plan.instrument === 'covered-call' || plan.stop === null) return ZERO;
  const lossPerShare = calculateGain(plan.direction, plan.stop, plan.entry);
  return lossPerShare.gt(0) ? lossPerShare.times(countRemainingShares(plan)) : ZERO;
}

function sumCapital(plans: TradePlan[]): ExcludedPlans {
  return { planCount: plans.length, capital: sumDecimals(plans.map(calculateCapital)) };
}

/** Returns one total for each currency: amounts under different symbols are never added. */
export function calculateExposures(plans: readonly TradePlan[], currentSymbol: string): Exposure[] {
  const plansByCurrency = groupBy(plans, (plan) => getPlanCurrency(plan, currentSymbol));
  return [...plansByCurrency].map(([currencySymbol, group]) => ({
    currencySymbol,
    risk: sumDecimals(group.map(calculateOpenRisk)),
    capital: sumCapital(group).capital,
    withoutStop: sumCapital(group.filter((plan) => plan.instrument === 'stock' && !plan.stop)),
    coveredCalls: sumCapital(group.filter((plan) => plan.instrument === 'covered-call')),
  }));
}

/** Summarizes open risk in one line: against the account where possible, otherwise in money. */
export function describeOpenRisk(
  exposures: Exposure[],
  accountSize: number | null,
  format: NumberFormat,
): string {
  const amounts = exposures.map(({ risk, currencySymbol }) =>
    accountSize !== null && currencySymbol === format.currencySymbol
      ? `${formatPercent(calculatePercent(risk, accountSize), format)} of account`
      : formatMoney(risk, { ...format, currencySymbol }),
  );
  const excludedCount = exposures.reduce(
    (count, { withoutStop, coveredCalls }) =>
      count + withoutStop.planCount + coveredCalls.planCount,
    0,
  );
  const exclusion = excludedCount > 0 ? `, ${formatCount(excludedCount, format)} not counted` : '';
  return `${amounts.join(' and ')} at risk${exclusion}`;
}
