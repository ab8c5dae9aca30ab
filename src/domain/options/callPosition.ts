// A position in calls, and its profit at expiry.
import { Decimal, type Numeric } from '../numbers/decimal';

/** Charts and models use floats; the expiry results are computed exactly by the calculators. */
export interface CallPosition {
  strategy: 'long-call' | 'covered-call';
  strike: number;
  /** Per share. */
  premium: number;
  shares: number;
  /** Always set for a covered call. */
  stockPrice: number | null;
  target: number | null;
  breakEven: number;
}

export const DAYS_PER_YEAR = 365;

export interface MarketTerms {
  daysToExpiry: number;
  /** Annual, continuously compounded, as a fraction. */
  interestRate: number;
  dividendYield: number;
}

/** Returns the position's profit when the stock is at `price` and one call is worth `callValue`. */
export function calculateProfit(position: CallPosition, price: number, callValue: number): number {
  const profitPerShare =
    position.strategy === 'long-call'
      ? callValue - position.premium
      : price - position.breakEven - callValue;
  return profitPerShare * position.shares;
}

export function calculateExpiryProfit(position: CallPosition, price: number): number {
  return calculateProfit(position, price, Math.max(0, price - position.strike));
}

/** A covered call's profit is capped at the strike, which can be below its break-even. */
export function canProfit({ strategy, strike, breakEven }: CallPosition): boolean {
  return strategy === 'long-call' || strike > breakEven;
}

/** Returns the message for a `premium` that was probably typed per contract, or undefined. */
export function checkCoveredPremium(premium: Numeric, stockPrice: Numeric): string | undefined {
  if (new Decimal(premium).lt(stockPrice)) return undefined;
  return 'Premium is per share, so it must be below the stock price.';
}
