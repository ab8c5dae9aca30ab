import {
  describeEstimates,
  describeExpiryDay,
} from '../../../src/domain/options/describeEstimates';
import { estimateProfit, fitModel } from '../../../src/domain/options/positionModel';
import { getPriceRange } from '../../../src/domain/options/priceGrid';
import { runCalculator } from '../../support/calculators';
import { createNumberFormat } from '../../support/numberFormats';

const MARKET = { daysToExpiry: 30, interestRate: 4, dividendYield: 1 };
const LONG_CALL = { ...MARKET, stockPrice: 100, strike: 100, premium: 3, target: 110 };
const COVERED_CALL = { ...MARKET, stockPrice: 50, strike: 55, premium: 2 };

function fitCalculator(calculatorId, inputs) {
  const { position, market } = runCalculator(calculatorId, inputs).visualization;
  return { position, ...fitModel(position, market) };
}

function getEstimates(calculatorId, calculatorInputs) {
  const { position, inputs } = fitCalculator(calculatorId, calculatorInputs);
  return Object.fromEntries(
    describeEstimates(position, inputs, createNumberFormat()).map(({ label, text }) => [
      label,
      text,
    ]),
  );
}

// The expected values were computed separately, by Newton's method and finite differences.
test('a long call has the Greeks of 100 calls', () => {
  expect(getEstimates('long-call', LONG_CALL)).toEqual({
    'Implied volatility': '25.20%',
    'Chance of profit': '34.05%',
    'Chance in the money': '49.92%',
    Delta: '+52.76',
    Gamma: '+5.50',
    Theta: '−5.19',
    Vega: '+11.40',
  });
});

test('a covered call has the Greeks of 100 shares less 100 calls', () => {
  expect(getEstimates('covered-call', COVERED_CALL)).toEqual({
    'Implied volatility': '66.33%',
    'Chance of profit': '55.27%',
    'Chance in the money': '27.98%',
    Delta: '+65.32',
    Gamma: '−3.88',
    Theta: '+5.97',
    Vega: '−5.29',
  });
});

test('today at the current price, the position neither gains nor loses', () => {
  const { position, inputs } = fitCalculator('covered-call', COVERED_CALL);
  expect(estimateProfit(position, inputs, 50, 30)).toBeCloseTo(0, 6);
});

test('at expiry, the model agrees with the calculator', () => {
  const { position, inputs } = fitCalculator('long-call', LONG_CALL);
  expect(estimateProfit(position, inputs, 110, 0)).toBe(700);
});

test('expiry day gives intrinsic values', () => {
  const { position, spot } = fitCalculator('long-call', {
    ...LONG_CALL,
    stockPrice: 105,
    daysToExpiry: 0,
  });
  expect(describeExpiryDay(position, spot, createNumberFormat()).map(({ text }) => text)).toEqual([
    '5.00',
    '+200.00',
  ]);
});

test('the model asks for a missing stock price', () => {
  expect(fitCalculator('long-call', { ...LONG_CALL, stockPrice: null }).message).toMatch(
    /Enter the stock price/,
  );
});

test('the chart extends past a distant target', () => {
  const { position } = fitCalculator('long-call', { ...LONG_CALL, target: 300 });
  expect(getPriceRange(position)[1]).toBeGreaterThan(300);
});
