// The balance of an account that compounds, with a contribution at the end of each period.
import { Decimal, type Numeric } from '../../numbers/decimal';

export interface GrowthTerms {
  startingBalance: Decimal;
  /** In percent. */
  annualReturn: Decimal;
  years: Decimal;
  contribution: Decimal;
  periodsPerYear: number;
  periodName: string;
}

// A rate such as 10% ÷ 12 does not terminate. Dropping the last digits removes its rounding error,
// which could otherwise move a balance of exactly half a cent to the wrong side.
const RESULT_DIGITS = 40;
const MAX_CHART_INTERVAL_COUNT = 120;

export function calculateTotalContributed(terms: GrowthTerms, periodCount: Numeric): Decimal {
  return terms.startingBalance.plus(terms.contribution.times(periodCount));
}

export function countPeriods({ years, periodsPerYear }: GrowthTerms): Decimal {
  return years.times(periodsPerYear);
}

/** Returns the balances after 0, `interval`, 2 × `interval`, … periods: `count` + 1 in all. */
function listBalances(terms: GrowthTerms, interval: Numeric, count: number): Decimal[] {
  const indexes = Array.from({ length: count + 1 }, (_, index) => index);
  if (terms.annualReturn.isZero()) {
    return indexes.map((index) => calculateTotalContributed(terms, Decimal.mul(interval, index)));
  }
  // P × g + c × (g − 1) ÷ i equals (P + c ÷ i) × g − c ÷ i, which needs one product a step.
  const periodRate = terms.annualReturn.div(100 * terms.periodsPerYear);
  const annuityOffset = terms.contribution.div(periodRate);
  const intervalGrowth = periodRate.plus(1).pow(interval);
  let shiftedBalance = terms.startingBalance.plus(annuityOffset);
  return indexes.map((index) => {
    if (index > 0) shiftedBalance = shiftedBalance.times(intervalGrowth);
    return shiftedBalance.minus(annuityOffset).toSignificantDigits(RESULT_DIGITS);
  });
}

export function calculateFinalBalance(terms: GrowthTerms): Decimal {
  return listBalances(terms, countPeriods(terms), 1)[1] ?? terms.startingBalance;
}

/** Returns the balance at the start, after every `interval` periods, and at the end. */
function sampleBalances(terms: GrowthTerms, interval: number) {
  const periodCount = countPeriods(terms);
  const innerCount = periodCount.div(interval).ceil().toNumber() - 1;
  const samples = listBalances(terms, interval, innerCount).map((balance, index) => ({
    period: new Decimal(index * interval),
    balance,
  }));
  return [...samples, { period: periodCount, balance: calculateFinalBalance(terms) }];
}

export function listYearlyBalances(terms: GrowthTerms) {
  return sampleBalances(terms, terms.periodsPerYear)
    .slice(1)
    .map(({ period, balance }) => ({
      year: period.div(terms.periodsPerYear),
      balance,
      growth: balance.minus(calculateTotalContributed(terms, period)),
    }));
}

/** Returns the balance of every period, or of evenly spaced periods when there are many. */
export function listPeriodBalances(terms: GrowthTerms) {
  return sampleBalances(terms, countPeriods(terms).div(MAX_CHART_INTERVAL_COUNT).ceil().toNumber());
}
