import {
  formatCompact,
  formatMoney,
  formatPercent,
  formatPrice,
  formatQuantity,
  formatRatio,
  formatRMultiple,
} from '../../../src/domain/numbers/formatNumber';
import { createNumberFormat } from '../../support/numberFormats';

const US_FORMAT = createNumberFormat();

test.each([
  [5000, '5,000.00'],
  [10.075, '10.08'],
  [-10.075, '−10.08'],
  [1.005, '1.01'],
  [-0.004, '0.00'],
  [999999999999999, '999,999,999,999,999.00'],
  [1e15, '1.0000e+15'],
  [NaN, '—'],
  [Infinity, '—'],
  [null, '—'],
])('formats the amount %s as %s', (value, expected) => {
  expect(formatMoney(value, US_FORMAT)).toBe(expected);
});

test.each([
  ['de-DE', '1.234.567,89'],
  ['fr-FR', '1\u00A0234\u00A0567,89'],
  ['de-CH', '1’234’567.89'],
  ['en-IN', '12,34,567.89'],
])('groups digits as %s does', (locale, expected) => {
  expect(formatMoney(1234567.89, createNumberFormat(locale))).toBe(expected);
});

test.each([
  [700, '$', '+$700.00'],
  [-700, '$', '−$700.00'],
  [0, '$', '$0.00'],
  [700, 'CHF', '+CHF\u00A0700.00'],
])('puts the sign of %d before the symbol %s', (value, symbol, expected) => {
  const format = createNumberFormat('en-US', symbol);
  expect(formatMoney(value, format, { isSigned: true })).toBe(expected);
});

test.each([
  [48, '48.00'],
  [0.125, '0.125'],
  [33.33335, '33.3334'],
])('formats the price %d as %s', (value, expected) => {
  expect(formatPrice(value, US_FORMAT)).toBe(expected);
});

test.each([
  [3, '1:3'],
  [2.5, '1:2.5'],
  [2.666, '1:2.67'],
])('formats the ratio %d as %s', (value, expected) => {
  expect(formatRatio(value, US_FORMAT)).toBe(expected);
});

test.each([
  [0, '0'],
  [0.5, '0.5'],
  [-1500, '−1.5k'],
  [12_000_000, '12M'],
  [2e18, '2e+18'],
])('formats the axis tick %d as %s', (value, expected) => {
  expect(formatCompact(value, US_FORMAT)).toBe(expected);
});

test('formats a percentage with 2 decimals', () => {
  expect(formatPercent(7.96, US_FORMAT)).toBe('7.96%');
});

test('formats an R-multiple with its sign', () => {
  expect(formatRMultiple(1.99, US_FORMAT)).toBe('+1.99R');
});

test.each([
  [1, '1 share'],
  [1000, '1,000 shares'],
])('pluralizes the quantity %d', (value, expected) => {
  expect(formatQuantity(value, 'share', US_FORMAT)).toBe(expected);
});
