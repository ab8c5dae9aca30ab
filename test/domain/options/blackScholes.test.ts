import fc from 'fast-check';

import {
  calculateCallGreeks,
  calculateCallPrice,
  calculateProbabilityAbove,
  solveImpliedVolatility,
} from '../../../src/domain/options/blackScholes';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

const modelInputs = fc.record({
  spot: fc.constant(100),
  strike: fc.integer({ min: 40, max: 250 }),
  years: fc.integer({ min: 1, max: 1095 }).map((dayCount) => dayCount / 365),
  interestRate: fc.nat(12).map((percent) => percent / 100),
  dividendYield: fc.nat(8).map((percent) => percent / 100),
  volatility: fc.integer({ min: 5, max: 300 }).map((percent) => percent / 100),
});

// github.com/lballabio/QuantLib at 02f7b8c, test-suite/europeanoption.cpp (from Haug)
describe('QuantLib', () => {
  test('price', () => {
    const inputs = {
      spot: 60,
      strike: 65,
      dividendYield: 0,
      interestRate: 0.08,
      years: 0.25,
      volatility: 0.3,
    };
    expect(calculateCallPrice(inputs)).toBeCloseTo(2.1334, 4);
  });

  test('gamma and vega', () => {
    const inputs = {
      spot: 55,
      strike: 60,
      dividendYield: 0,
      interestRate: 0.1,
      years: 0.75,
      volatility: 0.3,
    };
    expect(calculateCallGreeks(inputs)).toMatchObject({
      gamma: expect.closeTo(0.0278, 4),
      vega: expect.closeTo(18.9358, 4),
    });
  });
});

// github.com/vollib/py_vollib at 9fbc623, black_scholes/greeks/analytical.py (Hull's inputs)
test('py_vollib delta, gamma and theta', () => {
  const inputs = {
    spot: 49,
    strike: 50,
    dividendYield: 0,
    interestRate: 0.05,
    years: 0.3846,
    volatility: 0.2,
  };
  expect(calculateCallGreeks(inputs)).toMatchObject({
    delta: expect.closeTo(0.521601633972, 8),
    gamma: expect.closeTo(0.0655453772525, 8),
    theta: expect.closeTo(-4.30538996455, 8),
  });
});

// github.com/rgaveiga/optionlab at af85d9c, tests/test_core.py
const OPTIONLAB_MARKET = { spot: 168.99, interestRate: 0.045, volatility: 0.483, years: 24 / 252 };
test.each([
  [164.9, OPTIONLAB_MARKET, 0.5472008423945267],
  [154.9, OPTIONLAB_MARKET, 0.7048129541301169],
  [185, OPTIONLAB_MARKET, 0.256866624586934],
  [105, { spot: 100, interestRate: 0.01, volatility: 0.2, years: 60 / 365 }, 0.2669832523577367],
])('optionlab probability above %d', (level, market, expected) => {
  expect(calculateProbabilityAbove({ ...market, dividendYield: 0 }, level)).toBeCloseTo(
    expected,
    6,
  );
});

test('the Greeks equal finite differences of the price, with dividends too', () => {
  const STEP = 1e-6;
  fc.assert(
    fc.property(modelInputs, (inputs) => {
      const differentiatePrice = (key) =>
        (calculateCallPrice({ ...inputs, [key]: inputs[key] + STEP }) -
          calculateCallPrice({ ...inputs, [key]: inputs[key] - STEP })) /
        (2 * STEP);
      expect(calculateCallGreeks(inputs)).toMatchObject({
        delta: expect.closeTo(differentiatePrice('spot'), 4),
        vega: expect.closeTo(differentiatePrice('volatility'), 4),
        theta: expect.closeTo(-differentiatePrice('years'), 3),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('volatility is recovered from the price across strikes and terms', () => {
  // With no vega, the price holds no information about volatility.
  const informativeInputs = modelInputs.filter((inputs) => calculateCallGreeks(inputs).vega > 1e-3);
  fc.assert(
    fc.property(informativeInputs, (inputs) => {
      expect(solveImpliedVolatility(inputs, calculateCallPrice(inputs))).toBeCloseTo(
        inputs.volatility,
        7,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [9, 'premium-too-low'],
  [10.1, 'premium-too-low'],
  [111, 'premium-too-high'],
])('no volatility explains a premium of %d on a call 10.10 in the money', (premium, expected) => {
  const inputs = { spot: 110.1, strike: 100, years: 0.1, interestRate: 0, dividendYield: 0 };
  expect(solveImpliedVolatility(inputs, premium)).toBe(expected);
});
