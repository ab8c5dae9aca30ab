import { calculateWilsonLowerBound } from '../../../src/domain/review/wilsonInterval';
import { runCalculator } from '../../support/calculators';

const EDGE = { winRate: 40, averageWin: 300, averageLoss: 100 };
const TRADE = { accountSize: 25000, entry: 50, stop: 48 };

function createRecord(winCount, lossCount) {
  return { tradeCount: winCount + lossCount, winCount, lossCount, rMultiples: [] };
}

test('shows full, half and quarter Kelly', () => {
  expect(runCalculator('kelly', EDGE).results).toEqual({
    'Full Kelly': '20.0%',
    'Half Kelly': '10.0%',
    'Quarter Kelly': '5.0%',
  });
});

test.each([150, 100])('refuses to size with an average win of %d', (averageWin) => {
  const { warnings, proposal } = runCalculator('kelly', { ...EDGE, ...TRADE, averageWin });
  expect(warnings).toEqual(['No edge: do not size.']);
  expect(proposal).toBeUndefined();
});

test.each([0, 100])('rejects a win rate of %d', (winRate) => {
  expect(runCalculator('kelly', { ...EDGE, winRate }).errors).toHaveProperty('winRate');
});

test.each([
  [undefined, '625'],
  ['half', '1,250'],
  ['full', '2,500'],
])('sizes with the fraction %s', (fraction, expected) => {
  expect(runCalculator('kelly', { ...EDGE, ...TRADE, fraction }).results.Shares).toBe(expected);
});

test('loses no share to a fraction of one third', () => {
  const inputs = { ...EDGE, ...TRADE, winRate: 50, accountSize: 30000, fraction: 'full' };
  expect(runCalculator('kelly', inputs).results.Shares).toBe('5,000');
});

test.each([
  [1, ['This fraction risks 5.00% a trade, above your default risk of 1%.']],
  [5, []],
])('compares the fraction with a default risk of %d%%', (defaultRiskPct, expected) => {
  expect(runCalculator('kelly', EDGE, { settings: { defaultRiskPct } }).warnings).toEqual(expected);
});

describe('from a record', () => {
  test('divides Shares by an average loss above 1R, and says why', () => {
    const inputs = {
      ...TRADE,
      winRate: 40,
      averageWin: 3.75,
      averageLoss: 1.25,
      record: createRecord(40, 60),
    };
    const { results, notes } = runCalculator('kelly', inputs);
    expect(results).toMatchObject({ 'Full Kelly': '20.0%', Shares: '500' });
    expect(notes).toEqual([expect.stringContaining('average 1.25R')]);
  });

  test('does not scale Shares up for an average loss below 1R', () => {
    const inputs = {
      ...TRADE,
      winRate: 40,
      averageWin: 1.5,
      averageLoss: 0.5,
      record: createRecord(40, 60),
    };
    expect(runCalculator('kelly', inputs).results.Shares).toBe('625');
  });

  test('finds no edge in ten lucky trades at the low end of the interval', () => {
    const { results } = runCalculator('kelly', {
      winRate: 70,
      averageWin: 1,
      averageLoss: 1,
      record: createRecord(7, 3),
    });
    expect(results).toMatchObject({ 'Full Kelly': '40.0%', 'Cautious Kelly': 'No edge' });
  });
});

// By definition, the observed rate lies 1.645 standard errors above the lower bound.
test.each([
  [7, 10],
  [40, 100],
  [1, 2],
])('the Wilson bound of %d in %d satisfies the score equation', (winCount, tradeCount) => {
  const bound = calculateWilsonLowerBound(winCount, tradeCount);
  const score = (winCount / tradeCount - bound) / Math.sqrt((bound * (1 - bound)) / tradeCount);
  expect(score).toBeCloseTo(1.64485, 4);
});
