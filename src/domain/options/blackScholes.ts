// The Black-Scholes-Merton model of a European call on a stock with a continuous dividend yield.
import normalCdf from '@stdlib/stats-base-dists-normal-cdf';

export interface ModelInputs {
  spot: number;
  strike: number;
  years: number;
  /** Annual fractions: 0.05 is 5%. */
  interestRate: number;
  dividendYield: number;
  volatility: number;
}

const MIN_VOLATILITY = 1e-4;
const MAX_VOLATILITY = 20;
const BISECTION_STEP_COUNT = 60;

const getStandardNormalCdf = normalCdf.factory(0, 1);

function calculateTerms(inputs: ModelInputs) {
  const { spot, strike, years, interestRate, dividendYield, volatility } = inputs;
  const deviation = volatility * Math.sqrt(years);
  const d1 =
    (Math.log(spot / strike) + (interestRate - dividendYield) * years) / deviation + deviation / 2;
  return {
    d1,
    d2: d1 - deviation,
    deviation,
    dividendDiscount: Math.exp(-dividendYield * years),
    discountedStrike: strike * Math.exp(-interestRate * years),
  };
}

/** Returns the intrinsic value when `years` is 0. */
export function calculateCallPrice(inputs: ModelInputs): number {
  if (inputs.years === 0) return Math.max(0, inputs.spot - inputs.strike);
  const { d1, d2, dividendDiscount, discountedStrike } = calculateTerms(inputs);
  return (
    inputs.spot * dividendDiscount * getStandardNormalCdf(d1) -
    discountedStrike * getStandardNormalCdf(d2)
  );
}

/** Returns the Greeks of one call: theta per year, and vega per 1.00 of volatility. */
export function calculateCallGreeks(inputs: ModelInputs) {
  const { spot, years, interestRate, dividendYield, volatility } = inputs;
  const { d1, d2, deviation, dividendDiscount, discountedStrike } = calculateTerms(inputs);
  const discountedDensity = (dividendDiscount * Math.exp((-d1 * d1) / 2)) / Math.sqrt(2 * Math.PI);
  const delta = dividendDiscount * getStandardNormalCdf(d1);
  return {
    delta,
    gamma: discountedDensity / (spot * deviation),
    vega: spot * discountedDensity * Math.sqrt(years),
    theta:
      (-spot * discountedDensity * volatility) / (2 * Math.sqrt(years)) -
      interestRate * discountedStrike * getStandardNormalCdf(d2) +
      dividendYield * spot * delta,
  };
}

/** Returns the risk-neutral probability that the stock ends above `level`. */
export function calculateProbabilityAbove(inputs: ModelInputs, level: number): number {
  return getStandardNormalCdf(calculateTerms({ ...inputs, strike: level }).d2);
}

/** Uses bisection, which converges even where vega is near 0 and Newton's method does not. */
export function solveImpliedVolatility(
  inputs: Omit<ModelInputs, 'volatility'>,
  premium: number,
): number | 'premium-too-low' | 'premium-too-high' {
  const isAbovePremium = (volatility: number) =>
    calculateCallPrice({ ...inputs, volatility }) > premium;
  // The tolerance keeps float noise from giving a volatility to a premium with no time value.
  const minPremium = calculateCallPrice({ ...inputs, volatility: MIN_VOLATILITY });
  if (premium <= minPremium + inputs.spot * 1e-12) return 'premium-too-low';
  if (!isAbovePremium(MAX_VOLATILITY)) return 'premium-too-high';

  let [lower, upper] = [MIN_VOLATILITY, MAX_VOLATILITY];
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (lower + upper) / 2;
    if (isAbovePremium(middle)) upper = middle;
    else lower = middle;
  }
  return lower;
}
