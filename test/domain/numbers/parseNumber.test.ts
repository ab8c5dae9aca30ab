import fc from 'fast-check';

import { formatInput, formatMoney } from '../../../src/domain/numbers/formatNumber';
import { getSeparators } from '../../../src/domain/numbers/numberFormat';
import { parseNumber } from '../../../src/domain/numbers/parseNumber';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

const LANGUAGE_TAGS = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'pt-BR'];
const UNITS = ['money', 'price', 'percent', 'count', 'factor'];

function createDeviceFormat(languageTag, currencySymbol = '') {
  const parts = new Intl.NumberFormat(languageTag).formatToParts(1234567.5);
  const deviceLocale = {
    languageTag,
    decimalSeparator: parts.find((part) => part.type === 'decimal').value,
    digitGroupingSeparator: parts.find((part) => part.type === 'group').value,
  };
  return { ...getSeparators('system', deviceLocale), currencySymbol };
}

const FORMATS = Object.fromEntries(LANGUAGE_TAGS.map((tag) => [tag, createDeviceFormat(tag)]));

/** Returns the parsed value as a number, or the error message. */
function parseText(text, languageTag = 'en-US', unit = 'money') {
  const parsed = parseNumber(text, FORMATS[languageTag], unit);
  return parsed.status === 'valid' ? parsed.value.toNumber() : parsed.message;
}

const acceptedNumber = fc
  .tuple(fc.bigInt({ min: 0n, max: 10n ** 15n - 1n }), fc.integer({ min: 0, max: 14 }), fc.nat(8))
  .map(([digits, shift, decimals]) => Number(`${digits / 10n ** BigInt(shift)}e-${decimals}`))
  .filter((value) => value <= 1e12);

describe.each(LANGUAGE_TAGS)('in %s', (languageTag) => {
  test.each([
    ['25 000', 25000],
    ['25\u202F000', 25000],
    ["25'000", 25000],
    ['+5', 5],
    ['−5', -5],
    ['-$5', -5],
    ['.5', 0.5],
    ['5.', 5],
    ['48,50 €', 48.5],
    ['٢٥٠', 250],
    ['١٫٢٥٠', 1.25],
    ['４８．５', 48.5],
    ['1,234.56', 1234.56],
    ['1.234,56', 1234.56],
    ['1,23,456.78', 123456.78],
    ['1,000,000', 1000000],
    ['1.000.000', 1000000],
    ['1 234,567', 1234.567],
    ['48,50', 48.5],
    ['48.50', 48.5],
    ['0,125', 0.125],
    ['1234.567', 1234.567],
  ])('parses %s as %d', (text, expected) => {
    expect(parseText(text, languageTag)).toBe(expected);
  });

  test('parses the output of Intl.NumberFormat', () => {
    const intlFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 8 });
    fc.assert(
      fc.property(acceptedNumber, (value) => {
        expect(parseText(intlFormat.format(value), languageTag)).toBe(value);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('round-trips field text for every unit', () => {
    fc.assert(
      fc.property(acceptedNumber, fc.constantFrom(...UNITS), (value, unit) => {
        expect(parseText(formatInput(value, FORMATS[languageTag]), languageTag, unit)).toBe(value);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps every significant digit of fuzzed text or gives a message', () => {
    const fuzzedText = fc.string({ unit: fc.constantFrom(..."0011259.,' $%+-e"), minLength: 1 });
    const getSignificantDigits = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(fuzzedText, fc.constantFrom(...UNITS), (text, unit) => {
        const parsed = parseNumber(text, FORMATS[languageTag], unit);
        if (parsed.status === 'blank') expect(text.trim()).toBe('');
        else if (parsed.status === 'invalid') expect(parsed.message).toMatch(/\w+ \w+/);
        else expect(getSignificantDigits(parsed.value.toFixed())).toBe(getSignificantDigits(text));
      }),
      { ...PROPERTY_OPTIONS, numRuns: 2000 },
    );
  });
});

test('never throws on arbitrary Unicode', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(() => parseText(text)).not.toThrow();
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['$25,000', 'en-US', 'money', 25000],
  [' 2% ', 'en-US', 'percent', 2],
  ['1,250', 'en-US', 'price', 1250],
  ['1.250', 'en-US', 'price', 1.25],
  ['1,250', 'de-DE', 'price', 1.25],
  ['1.250', 'de-DE', 'money', 1250],
  ['1.250', 'de-DE', 'count', 1250],
  ['1,250', 'fr-FR', 'money', 1.25],
])('parses %s in %s as the %s %d', (text, languageTag, unit, expected) => {
  expect(parseText(text, languageTag, unit)).toBe(expected);
});

test.each([
  ['1.250', 'fr-FR', 'money', '1250 or 1,25'],
  ['1.250', 'de-DE', 'price', '1250 or 1,25'],
  ['1.250', 'de-DE', 'percent', '1250 or 1,25'],
  ['1,250', 'de-CH', 'money', '1250 or 1.25'],
])('offers both readings of %s in %s as a %s', (text, languageTag, unit, expected) => {
  expect(parseText(text, languageTag, unit)).toContain(expected);
});

test.each([
  ['12abc', /letters/],
  ['25k', /letters/],
  ['1.2.3', /separator/],
  ['1,23.4', /separator/],
  ['1 2', /separator/],
  ['1e5', /exponent/],
  ['5²', /symbols/],
  ['50¢', /symbols/],
  ['--5', /number/],
  ['$', /number/],
  ['2%', /not a percentage/],
  ['12345678.12345678', /15 significant digits/],
  ['0.123456789', /8 decimals/],
  ['1000000000001', /1 trillion/],
])('names the cause when rejecting %s', (text, expected) => {
  expect(parseText(text)).toMatch(expected);
});

test('rejects a very long text before parsing it', () => {
  expect(parseText('1'.repeat(1_000_000))).toMatch(/Too long/);
});

test('rejects an amount in a percentage field', () => {
  expect(parseText('$20', 'en-US', 'percent')).toMatch(/not an amount/);
});

test('treats whitespace as blank, not as 0', () => {
  expect(parseNumber('  ', FORMATS['en-US'], 'money')).toEqual({ status: 'blank' });
});

test.each(['CHF', 'Rs.', 'R$', 'zł'])('parses money formatted with the symbol %s', (symbol) => {
  const format = createDeviceFormat('en-US', symbol);
  const parsed = parseNumber(formatMoney(-1234.5, format), format, 'money');
  expect(parsed.value.toNumber()).toBe(-1234.5);
});
