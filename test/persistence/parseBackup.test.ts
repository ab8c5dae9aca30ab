import fc from 'fast-check';

import { parseBackup, RestoreError } from '../../src/persistence/backup/parseBackup';
import { serializePlansCsv } from '../../src/persistence/plansCsv';
import fixture from '../fixtures/backup-format-1.json';
import { reopenCalculation } from '../support/calculators';
import { createNumberFormat } from '../support/numberFormats';
import { PROPERTY_OPTIONS } from '../support/propertyOptions';

const TEXT = JSON.stringify(fixture);
const changeBackup = (changes) => JSON.stringify({ ...fixture, ...changes });

function reverseKeys(_key, value) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['tabs and CRLF', JSON.stringify(fixture, null, '\t').replaceAll('\n', '\r\n')],
  ['another key order', JSON.stringify(fixture, reverseKeys)],
])('a backup saved again with %s reads the same', (_name, text) => {
  expect(parseBackup(text)).toEqual(parseBackup(TEXT));
});

test.each([
  ['an empty file', '', /empty/],
  ['a truncated file', TEXT.slice(0, 500), /cut short/],
  ['a CSV file', 'Ticker,Entry\nXYZ,50', /not a Stopline backup/],
  ['the JSON of another app', '{"trades":[]}', /not a Stopline backup/],
  ['a newer format', changeBackup({ formatVersion: 2 }), /newer version/],
  ['a missing section', changeBackup({ plans: undefined }), /“plans” is missing/],
  [
    'an invalid field',
    changeBackup({ plans: [fixture.plans[0], { ...fixture.plans[1], entry: -5 }] }),
    /trade plan 2 .* “entry”/,
  ],
  [
    'an unknown choice',
    changeBackup({
      calculations: [{ ...fixture.calculations[0], inputs: { direction: 'SHORT' } }],
    }),
    /saved calculation 1 is invalid/,
  ],
  ['a repeated id', changeBackup({ plans: [fixture.plans[0], fixture.plans[0]] }), /same id/],
  ['too many records', changeBackup({ plans: Array(50_001).fill(0) }), /50,000 records/],
])('%s is refused with its cause', (_name, text, expected) => {
  expect(() => parseBackup(text)).toThrow(expected);
});

describe('fuzzing', () => {
  function expectRefusedOrUsable(text) {
    let backup;
    try {
      backup = parseBackup(text);
    } catch (error) {
      expect(error).toBeInstanceOf(RestoreError);
      return;
    }
    const results = backup.calculations.flatMap(
      (calculation) => reopenCalculation(calculation).results,
    );
    expect(
      JSON.stringify(results) + serializePlansCsv(backup.plans, createNumberFormat()),
    ).not.toMatch(/NaN|Infinity/);
  }

  test('a backup with any one value replaced is refused or usable', () => {
    const valueCount = TEXT.split(/[:[]/).length;
    const replacement = fc.oneof(
      fc.constantFrom(undefined, null, 0, -1, 0.5, 1e-300, 1e300, '', '2027-02-30'),
      fc.jsonValue(),
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: valueCount }),
        replacement,
        (replacedIndex, newValue) => {
          let index = 0;
          expectRefusedOrUsable(
            JSON.stringify(fixture, (_key, value) =>
              index++ === replacedIndex ? newValue : value,
            ),
          );
        },
      ),
      { ...PROPERTY_OPTIONS, numRuns: 1000 },
    );
  });

  test('a backup with any span of text replaced is refused or usable', () => {
    fc.assert(
      fc.property(
        fc.nat(TEXT.length),
        fc.nat(40),
        fc.string({ unit: 'binary', maxLength: 3 }),
        (start, length, insertion) => {
          expectRefusedOrUsable(TEXT.slice(0, start) + insertion + TEXT.slice(start + length));
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
