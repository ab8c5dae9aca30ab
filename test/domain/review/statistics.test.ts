import { compareOldestFirst } from '../../../src/domain/plans/planSearch';
import { analyseTrade } from '../../../src/domain/plans/tradeAnalysis';
import {
  breakDownByMonth,
  breakDownBySetup,
  buildHistogram,
} from '../../../src/domain/review/breakdowns';
import {
  describeSampleLimits,
  describeStatistics,
} from '../../../src/domain/review/describeStatistics';
import { listDisciplineFindings } from '../../../src/domain/review/discipline';
import { DEFAULT_REVIEW_FILTERS, selectTrades } from '../../../src/domain/review/reviewFilters';
import { calculateStatistics, listRMultiples } from '../../../src/domain/review/statistics';
import { deriveRecordInputs } from '../../../src/domain/review/tradingRecord';
import { runCalculator } from '../../support/calculators';
import { createNumberFormat } from '../../support/numberFormats';
import {
  BASE_TRADE,
  buildPlan,
  COVERED_CALL,
  createCloseCommand,
  LONG_CALL,
  MARK_OPEN,
  TODAY,
} from '../../support/plans';

const FORMAT = createNumberFormat();

function closeTrade(terms, exitPrice, date = TODAY, fees = 0, commands = []) {
  const proposal = terms.instrument ? terms : { ...BASE_TRADE, ...terms };
  return buildPlan(proposal, [
    MARK_OPEN,
    ...commands,
    createCloseCommand(exitPrice, { date, fees }),
  ]);
}

const setSetup = (setup) => ({ type: 'setSetup', setup });

// P/L:        +398   −202   0    −602   +100  +700  −300  +250
// Cumulative:  398    196   196  −406   −306   394    94   344
// R:          +1.99  −1.01  0    −3.01  none  none  −1    +1
const PLANS = [
  closeTrade({ target: 54 }, 54, '2026-11-03', 2, [setSetup('Breakout')]),
  closeTrade({ target: 56 }, 48, '2026-11-10', 2, [setSetup('Pullback')]),
  closeTrade({}, 50.02, '2026-11-20', 2),
  closeTrade({}, 44, '2026-12-01', 2, [setSetup('breakout'), { type: 'setStop', stop: 44 }]),
  closeTrade({ stop: null }, 51, '2026-12-15'),
  closeTrade(COVERED_CALL, 60, '2027-01-04'),
  closeTrade(LONG_CALL, 0, '2027-01-05'),
  closeTrade({ direction: 'short', stop: 52 }, 47, '2027-01-06', 0, [
    { type: 'setEntry', entry: 49.5 },
  ]),
];
const TRADES = PLANS.map(analyseTrade);

function getTiles(plans) {
  const figures = describeStatistics(calculateStatistics(plans.map(analyseTrade)), FORMAT);
  return Object.fromEntries(figures.map(({ label, text }) => [label, text]));
}

describe('the worked record', () => {
  const getTotals = (breakdowns) =>
    breakdowns.map(({ title, summary }) => [title, summary.total.toNumber()]);

  test('has a net P/L of 344', () => {
    expect(calculateStatistics(TRADES).money.total.toNumber()).toBe(344);
  });

  test('gives each statistic', () => {
    expect(getTiles(PLANS)).toEqual({
      'Win rate': '57.14%',
      'Average R': '−0.34R',
      'Profit factor': '1.31',
      'Max drawdown': '804.00',
      'Average win': '362.00',
      'Average loss': '368.00',
      'Longest losing streak': '2',
      Fees: '8.00',
    });
  });

  test('says that the sample is small and how many trades have no R', () => {
    expect(describeSampleLimits(calculateStatistics(TRADES), FORMAT)).toEqual([
      expect.stringContaining('sample is small'),
      expect.stringContaining('leave out 2 trades'),
    ]);
  });

  test('totals by month, newest first', () => {
    expect(getTotals(breakDownByMonth(TRADES))).toEqual([
      ['Jan 2027', 650],
      ['Dec 2026', -502],
      ['Nov 2026', 196],
    ]);
  });

  test('totals by setup, ignoring case', () => {
    expect(getTotals(breakDownBySetup(TRADES))).toEqual([
      ['No setup', 750],
      ['Pullback', -202],
      ['Breakout', -204],
    ]);
  });

  test('counts R-multiples into bins', () => {
    const bins = buildHistogram(listRMultiples(TRADES)).filter(({ tradeCount }) => tradeCount > 0);
    expect(bins.map(({ center, tradeCount }) => [center, tradeCount])).toEqual([
      [-3, 1],
      [-1, 2],
      [0, 1],
      [1, 1],
      [2, 1],
    ]);
  });

  test('reports discipline with its cost', () => {
    expect(
      listDisciplineFindings(TRADES, FORMAT).map(({ title, detail }) => [title, detail]),
    ).toEqual([
      ['1 stop overrun', 'In 5 trades with a stop · 400.00 lost beyond the plan'],
      ['1 stop widened', 'In 5 trades with a stop · 400.00 lost beyond the plan'],
      ['2 targets reached', 'In 4 trades with a target'],
      ['1 fill off the planned entry', 'In 8 trades · entry slippage cost 50.00'],
    ]);
  });
});

// Van Tharp, Super Trader, p. 159, as quoted at
// https://www.aussiestockforums.com/threads/van-tharp-i-need-an-explanation-please-thanks-for-the-help.33799/
test('the mean of a published R series is 0.675', () => {
  const plans = [0.86, 4.4, -0.72, 0.44, 1.57, 1.13, -1.7, -0.58].map((rMultiple) =>
    closeTrade({}, Number((50 + 2 * rMultiple).toFixed(2))),
  );
  expect(calculateStatistics(plans.map(analyseTrade)).r.mean.toNumber()).toBe(0.675);
});

test.each([
  ['no trades', [], { 'Win rate': '—', 'Average R': '—', 'Max drawdown': '0.00' }],
  ['one scratch', [50], { 'Win rate': '—', 'Average R': '0.00R' }],
  ['only wins', [52, 54], { 'Win rate': '100.00%', 'Profit factor': '—', 'Average loss': '—' }],
  [
    'only losses',
    [48, 49],
    { 'Win rate': '0.00%', 'Profit factor': '0.00', 'Max drawdown': '300.00' },
  ],
])('%s gives defined statistics', (_name, exitPrices, expected) => {
  expect(getTiles(exitPrices.map((price) => closeTrade({}, price)))).toMatchObject(expected);
});

test('trades order by exit date, then by time of closing', () => {
  const plans = [
    { id: 'a', exitDate: '2027-01-05', closedAt: '2027-01-05T15:00:00.000Z' },
    { id: 'b', exitDate: '2027-01-05', closedAt: '2027-01-05T10:00:00.000Z' },
    { id: 'c', exitDate: '2027-01-04', closedAt: '2027-01-08T10:00:00.000Z' },
  ];
  expect(plans.sort(compareOldestFirst).map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});

describe('filters', () => {
  const countTrades = (filters, today = TODAY, plans = PLANS) =>
    selectTrades(plans, { ...DEFAULT_REVIEW_FILTERS, ...filters }, today, '$').trades.length;

  test.each([
    [{ period: 'month' }, '2027-01-31', 3],
    [{ period: 'month' }, '2027-02-01', 0],
    [{ period: 'quarter' }, '2027-03-31', 3],
    [{ period: 'quarter' }, '2027-04-01', 0],
    [{ period: 'year' }, '2027-12-31', 3],
    [{ setup: 'Breakout' }, TODAY, 2],
    [{ direction: 'short' }, TODAY, 1],
    [{ instrument: 'stock' }, TODAY, 6],
  ])('%j on %s selects %d trades', (filters, today, expected) => {
    expect(countTrades(filters, today)).toBe(expected);
  });

  test('two currencies are never selected together', () => {
    expect(countTrades({}, TODAY, [...PLANS, { ...PLANS[0], currencySymbol: '€' }])).toBe(8);
  });
});

describe('Use my record', () => {
  const deriveInputs = (plans, unit) =>
    deriveRecordInputs({ trades: plans.map(analyseTrade), currencySymbol: '' }, unit);
  // Five +0.5R wins risking 1,000, and five −1R losses risking 100.
  const unevenSizes = [
    ...Array(5).fill(closeTrade({ shares: 500 }, 51)),
    ...Array(5).fill(closeTrade({ shares: 50 }, 48)),
  ];

  test('gives Expectancy its averages in money', () => {
    expect(deriveInputs(unevenSizes, 'money').values).toMatchObject({
      winRate: 50,
      averageWin: 500,
      averageLoss: 100,
    });
  });

  test('gives Kelly no edge from position sizes alone', () => {
    expect(runCalculator('kelly', deriveInputs(unevenSizes, 'r').values).warnings).toEqual([
      'No edge: do not size.',
    ]);
  });

  test('gives Kelly no edge from rounding a win rate of two thirds', () => {
    const plans = [51, 51, 48].map((price) => closeTrade({}, price));
    expect(runCalculator('kelly', deriveInputs(plans, 'r').values).warnings).toEqual([
      'No edge: do not size.',
    ]);
  });

  test('refuses Kelly for a record without a loss', () => {
    expect(deriveInputs([closeTrade({}, 54)], 'r').isUsable).toBe(false);
  });
});
