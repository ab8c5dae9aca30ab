import Papa from 'papaparse';

import { serializePlansCsv } from '../../src/persistence/plansCsv';
import { createNumberFormat } from '../support/numberFormats';
import { BASE_TRADE, buildPlan, createCloseCommand, MARK_OPEN } from '../support/plans';

const LOSING_TRADE = buildPlan({ ...BASE_TRADE, shares: 1000 }, [
  MARK_OPEN,
  createCloseCommand(47.5, { fees: 2.5 }),
]);

function exportRow(plan, locale = 'en-US', delimiter = ',') {
  return Papa.parse(serializePlansCsv([plan], createNumberFormat(locale)), {
    header: true,
    delimiter,
  }).data[0];
}

test('the file starts with a byte-order mark and the released columns', () => {
  expect(serializePlansCsv([], createNumberFormat())).toBe(
    '\uFEFFTicker,Instrument,Direction,Status,Setup,Currency,Shares,Entry,Initial stop,Stop,Target,' +
      'Planned risk,Planned reward,Created date,Open date,Exit date,Exit price,Fees,P/L,R,' +
      'Stop respected,Target outcome,Multiplier,Strike,Premium sold,Expiry date,Notes,Id',
  );
});

test('a loss is a plain negative number', () => {
  expect(exportRow(LOSING_TRADE)).toMatchObject({
    Shares: '1000',
    'P/L': '-2502.5',
    R: '-1.25',
    'Stop respected': 'no',
    'Exit date': '2027-01-08',
  });
});

test('a decimal comma goes with semicolons', () => {
  expect(exportRow(LOSING_TRADE, 'de-DE', ';')).toMatchObject({
    'P/L': '-2502,5',
    'Exit price': '47,5',
  });
});

test('a plan that is not closed has no outcome', () => {
  expect(exportRow(buildPlan(BASE_TRADE))).toMatchObject({
    'Planned risk': '200',
    'P/L': '',
    R: '',
  });
});

test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', ' =1+1', '=1+1\nsecond line', '0700'])(
  'the text %j stays text',
  (notes) => {
    expect(exportRow({ ...LOSING_TRADE, notes }).Notes).toBe(`'${notes}`);
  },
);

test('accents, quotes, separators and line breaks survive', () => {
  const notes = 'Clôturé; "early", 日本\nsecond line';
  expect(exportRow({ ...LOSING_TRADE, notes }).Notes).toBe(notes);
});
