import {
  listPeriodBalances,
  listYearlyBalances,
} from '../../../src/domain/calculators/efficiency/compoundGrowth';
import { runCalculator } from '../../support/calculators';

describe('Risk/Reward', () => {
  test.each([
    [{ entry: 50, stop: 48, target: 56 }, '1:3', '25.00%'],
    [{ direction: 'short', entry: 50, stop: 52, target: 45 }, '1:2.5', '28.57%'],
  ])('gives the ratio and break-even win rate of %j', (inputs, ratio, winRate) => {
    expect(runCalculator('risk-reward', inputs).results).toMatchObject({
      'Risk/reward': ratio,
      'Break-even win rate': winRate,
    });
  });

  test('rejects a target on the losing side', () => {
    expect(runCalculator('risk-reward', { entry: 50, stop: 48, target: 44 }).errors).toHaveProperty(
      'target',
    );
  });
});

describe('P/L Analyzer', () => {
  test('deducts fees from a short', () => {
    const { results } = runCalculator('profit-loss', {
      direction: 'short',
      shares: 100,
      entry: 50,
      exit: 46,
      fees: 2,
    });
    expect(results).toEqual({ 'P/L': '+398.00', Return: '+7.96%', 'Break-even': '49.98' });
  });

  test('counts blank fees as none', () => {
    const { results } = runCalculator('profit-loss', { shares: 100, entry: 50, exit: 46 });
    expect(results).toEqual({ 'P/L': '−400.00', Return: '−8.00%', 'Break-even': '50.00' });
  });
});

describe('Expectancy', () => {
  test('gives the result in money and in R', () => {
    const { results } = runCalculator('expectancy', {
      winRate: 40,
      averageWin: 300,
      averageLoss: 100,
    });
    expect(results).toEqual({ Expectancy: '+60.00', 'Expectancy in R': '+0.60R' });
  });

  test('has no R without an average loss', () => {
    const { results } = runCalculator('expectancy', {
      winRate: 100,
      averageWin: 300,
      averageLoss: 0,
    });
    expect(results).toEqual({ Expectancy: '+300.00', 'Expectancy in R': '—' });
  });
});

describe('Average Down', () => {
  const firstLot = { lot1Shares: 100, lot1Price: 40 };

  test('weights the lots by shares', () => {
    const { results } = runCalculator('average-down', {
      ...firstLot,
      lot2Shares: 200,
      lot2Price: 30,
    });
    expect(results).toEqual({
      'New average': '33.3333',
      'Total shares': '300',
      'Total cost': '10,000.00',
    });
  });

  test('skips blank lots', () => {
    const { results } = runCalculator('average-down', {
      ...firstLot,
      rowCount: 10,
      lot10Shares: 100,
      lot10Price: 30,
    });
    expect(results['New average']).toBe('35.00');
  });

  test('flags a half-filled lot', () => {
    expect(runCalculator('average-down', { ...firstLot, lot2Shares: 200 }).errors).toHaveProperty(
      'lot2Price',
    );
  });

  test('has no result without a lot', () => {
    expect(runCalculator('average-down', {}).results['New average']).toBe('—');
  });
});

describe('Compounding', () => {
  const inputs = {
    startingBalance: 1000,
    annualReturn: 10,
    frequency: 'yearly',
    years: 2.5,
    contribution: 100,
  };

  test('accepts fractional years', () => {
    expect(runCalculator('compounding', inputs).results).toEqual({
      'Final balance': '1,538.12',
      'Total contributed': '1,250.00',
      Growth: '288.12',
    });
  });

  test('ends the yearly table at the final balance', () => {
    const rows = listYearlyBalances(runCalculator('compounding', inputs).visualization.terms);
    expect(rows.map(({ year, balance }) => [year.toNumber(), balance.toFixed(2)])).toEqual([
      [1, '1200.00'],
      [2, '1420.00'],
      [2.5, '1538.12'],
    ]);
  });

  test('charts every period of a short term', () => {
    const { visualization } = runCalculator('compounding', {
      ...inputs,
      frequency: 'quarterly',
      years: 1,
      annualReturn: 0,
    });
    expect(
      listPeriodBalances(visualization.terms).map(({ balance }) => balance.toNumber()),
    ).toEqual([1000, 1100, 1200, 1300, 1400]);
  });

  test('matches integer arithmetic over 100 years daily', () => {
    const tenthsOfCents = (1_000_000n * 3651n ** 36_500n) / 3650n ** 36_500n;
    const { results } = runCalculator('compounding', {
      ...inputs,
      frequency: 'daily',
      years: 100,
      contribution: null,
    });
    expect(results['Final balance'].replace(/\D/g, '')).toBe(String((tenthsOfCents + 5n) / 10n));
  });

  // 0.60 × (1 + 0.10 ÷ 12) is exactly 0.605.
  test('rounds an exact half cent up although the monthly rate does not terminate', () => {
    const { visualization } = runCalculator('compounding', {
      startingBalance: 0.6,
      annualReturn: 10,
      years: 1,
    });
    expect(listPeriodBalances(visualization.terms)[1].balance.toFixed(2)).toBe('0.61');
  });

  test('uses scientific notation for 1,000 × 2^100', () => {
    const { results } = runCalculator('compounding', {
      ...inputs,
      annualReturn: 100,
      years: 100,
      contribution: null,
    });
    expect(results['Final balance']).toBe('1.2677e+33');
  });

  test('rejects more than 100 years', () => {
    expect(runCalculator('compounding', { ...inputs, years: 100.5 }).errors).toHaveProperty(
      'years',
    );
  });
});
