// Selects the closed trades that Review and "Use my record" count.
import type { CalendarDate } from '../calendarDate';
import type { Direction } from '../direction';
import { getPlanCurrency } from '../plans/describeTrade';
import { getSetupKey } from '../plans/planSearch';
import { analyseTrade, type TradeAnalysis } from '../plans/tradeAnalysis';
import type { ClosedPlan, Instrument } from '../plans/tradePlan';

export const PERIOD_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'quarter', label: 'Quarter' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
] as const;

/** Null selects all, except for `currencySymbol`, where it selects the default currency. */
export interface ReviewFilters {
  period: (typeof PERIOD_OPTIONS)[number]['value'];
  setup: string | null;
  direction: Direction | null;
  instrument: Instrument | null;
  currencySymbol: string | null;
}

export const DEFAULT_REVIEW_FILTERS: ReviewFilters = {
  period: 'all',
  setup: null,
  direction: null,
  instrument: null,
  currencySymbol: null,
};

/** Returns the first day of the current calendar period; for `all`, a string before every date. */
function getPeriodStart(period: ReviewFilters['period'], today: CalendarDate): CalendarDate {
  if (period === 'all') return '';
  const month = Number(today.slice(5, 7));
  const firstMonth = { month, quarter: month - ((month - 1) % 3), year: 1 }[period];
  return `${today.slice(0, 4)}-${String(firstMonth).padStart(2, '0')}-01`;
}

/** Returns the currencies of `plans`, with `currentSymbol` first if any plan is in it. */
export function listCurrencies(plans: readonly ClosedPlan[], currentSymbol: string): string[] {
  const symbols = new Set(plans.map((plan) => getPlanCurrency(plan, currentSymbol)));
  const hasCurrent = symbols.delete(currentSymbol);
  return [...(hasCurrent ? [currentSymbol] : []), ...[...symbols].sort()];
}

/** Always in one currency, because amounts in two are never added. */
export interface TradeSelection {
  trades: TradeAnalysis[];
  currencySymbol: string;
}

export function selectTrades(
  plans: readonly ClosedPlan[],
  { period, setup, direction, instrument, ...filters }: ReviewFilters,
  today: CalendarDate,
  currentSymbol: string,
): TradeSelection {
  const periodStart = getPeriodStart(period, today);
  const currencySymbol =
    filters.currencySymbol ?? listCurrencies(plans, currentSymbol)[0] ?? currentSymbol;
  const matchingPlans = plans.filter(
    (plan) =>
      plan.exitDate >= periodStart &&
      getPlanCurrency(plan, currentSymbol) === currencySymbol &&
      (setup === null || getSetupKey(plan.setup) === getSetupKey(setup)) &&
      (direction === null || plan.direction === direction) &&
      (instrument === null || plan.instrument === instrument),
  );
  return { trades: matchingPlans.map(analyseTrade), currencySymbol };
}
