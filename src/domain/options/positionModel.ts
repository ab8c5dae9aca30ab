// Fits the option model to the typed premium, and values the position before expiry.
import { calculateCallPrice, solveImpliedVolatility, type ModelInputs } from './blackScholes';
import {
  calculateProfit,
  DAYS_PER_YEAR,
  type CallPosition,
  type MarketTerms,
} from './callPosition';

export type ModelFit =
  | { status: 'fitted'; inputs: ModelInputs }
  | { status: 'expiry-day'; spot: number }
  | { status: 'unavailable'; message: string };

const FIT_MESSAGES = {
  'premium-too-low':
    'No volatility explains this premium: it is no more than the call is worth if the stock never moves. Check the premium and the stock price.',
  'premium-too-high':
    'No volatility explains this premium: it is too high for this stock price. Check that it is per share.',
};

export function fitModel(position: CallPosition, market: MarketTerms): ModelFit {
  const { stockPrice: spot, strike, premium } = position;
  const { daysToExpiry, interestRate, dividendYield } = market;
  if (spot === null) {
    return { status: 'unavailable', message: 'Enter the stock price to see the odds and Greeks.' };
  }
  if (daysToExpiry === 0) return { status: 'expiry-day', spot };

  const inputs = { spot, strike, interestRate, dividendYield, years: daysToExpiry / DAYS_PER_YEAR };
  const volatility = solveImpliedVolatility(inputs, premium);
  return typeof volatility === 'number'
    ? { status: 'fitted', inputs: { ...inputs, volatility } }
    : { status: 'unavailable', message: FIT_MESSAGES[volatility] };
}

/** Returns the position's profit with the stock at `price` and `daysLeft` days to expiry. */
export function estimateProfit(
  position: CallPosition,
  inputs: ModelInputs,
  price: number,
  daysLeft: number,
): number {
  const callValue = calculateCallPrice({ ...inputs, spot: price, years: daysLeft / DAYS_PER_YEAR });
  return calculateProfit(position, price, callValue);
}
