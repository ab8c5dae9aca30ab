import { Decimal } from '../../../src/domain/numbers/decimal';
import { runCalculator } from '../../support/calculators';

const BASE_INPUTS = { riskAmount: 200, entry: 50, stop: 48 };
const WITH_COMMISSION = { settings: { commission: 5 } };

describe('Fixed Shares', () => {
  test('adds one commission to the cost', () => {
    const { evaluation } = runCalculator(
      'fixed-shares',
      { shares: 100, entry: 50 },
      WITH_COMMISSION,
    );
    expect(evaluation.results[0]).toEqual({ label: 'Position cost', text: '5,005.00' });
  });

  test.each(['0', '1.5', '-3'])('rejects %s shares', (shares) => {
    expect(runCalculator('fixed-shares', { shares, entry: 50 }).errors.shares).toMatch(
      /whole number/,
    );
  });
});

describe('Fixed Dollar', () => {
  test('deducts the commission before dividing', () => {
    const { results } = runCalculator('fixed-dollar', { amount: 1000, entry: 50 }, WITH_COMMISSION);
    expect(results).toEqual({ Shares: '19', 'Position cost': '955.00', 'Leftover cash': '45.00' });
  });

  test('gives 0 shares, the reason and no plan for too little money', () => {
    expect(runCalculator('fixed-dollar', { amount: 3, entry: 50 }, WITH_COMMISSION)).toMatchObject({
      results: { Shares: '0', 'Position cost': '0.00', 'Leftover cash': '3.00' },
      warnings: ['The amount does not cover one share and the commission.'],
      proposal: undefined,
    });
  });
});

describe('Fixed Dollar Risk', () => {
  test.each([
    ['long', 48],
    ['short', 52],
  ])('sizes a %s from its stop', (direction, stop) => {
    const { results } = runCalculator('fixed-dollar-risk', { ...BASE_INPUTS, direction, stop });
    expect(results).toMatchObject({ Shares: '100', 'Position cost': '5,000.00' });
  });

  test.each([
    ['10.05', '9.95'],
    ['20', '19.90'],
  ])('loses no share to binary rounding at %s/%s', (entry, stop) => {
    expect(
      runCalculator('fixed-dollar-risk', { riskAmount: 100, entry, stop }).results.Shares,
    ).toBe('1,000');
  });

  test('compares risk, reward and cost with the account', () => {
    const { results } = runCalculator('fixed-dollar-risk', {
      ...BASE_INPUTS,
      target: 56,
      accountSize: 25000,
    });
    expect(results).toMatchObject({
      'Risk at stop': '200.00 · 0.80%',
      'Reward at target': '600.00 · 2.40%',
      'Risk/reward': '1:3',
      'Share of account': '20.00%',
    });
  });

  test('places the levels in proportion on the bar', () => {
    expect(runCalculator('fixed-dollar-risk', { ...BASE_INPUTS, target: 56 }).levels).toEqual([
      { name: 'Entry', priceText: '50.00', position: 0.25 },
      { name: 'Stop', priceText: '48.00', position: 0 },
      { name: 'Target', priceText: '56.00', position: 1 },
      { name: '1R', priceText: '52.00', position: 0.5 },
      { name: '2R', priceText: '54.00', position: 0.75 },
    ]);
  });

  test('shows the effect of commissions without changing the size', () => {
    expect(runCalculator('fixed-dollar-risk', BASE_INPUTS, WITH_COMMISSION).results).toMatchObject({
      Shares: '100',
      'Position cost': '5,000.00',
      'Loss with commissions': '210.00',
      'Shares after commissions': '95',
    });
  });

  test('prefills the risk amount from the settings', () => {
    const settings = { accountSize: 25000, defaultRiskPct: 1 };
    const { evaluation } = runCalculator('fixed-dollar-risk', {}, { settings });
    expect(evaluation.fieldStates.find(({ key }) => key === 'riskAmount').text).toBe('250');
  });

  test.each([
    [{ stop: 52 }, { stop: 'Stop must be below entry for a long.' }],
    [{ direction: 'short' }, { stop: 'Stop must be above entry for a short.' }],
    [{ stop: 50 }, { stop: 'Stop must differ from entry.' }],
    [{ target: 44 }, { target: 'Target must be above entry for a long.' }],
    [
      { entry: '0', riskAmount: 'x' },
      { entry: 'Must be above 0.', riskAmount: 'Enter a number without letters.' },
    ],
  ])('gives inline errors and no result for %j', (changes, expectedErrors) => {
    const { errors, results } = runCalculator('fixed-dollar-risk', { ...BASE_INPUTS, ...changes });
    expect(errors).toEqual(expectedErrors);
    expect(results.Shares).toBe('—');
  });

  test('checks the stop before the form is finished', () => {
    expect(runCalculator('fixed-dollar-risk', { entry: 50, stop: 52 }).errors).toHaveProperty(
      'stop',
    );
  });

  test('makes no plan for more shares than a record holds', () => {
    const { proposal, warnings } = runCalculator('fixed-dollar-risk', {
      riskAmount: 1e12,
      entry: 1,
      stop: 0.9999,
    });
    expect(proposal).toBeUndefined();
    expect(warnings).toEqual(['A trade plan holds at most 1 trillion shares.']);
  });
});

describe('the open risk limit', () => {
  const sizeWithOpenRisk = (openRisk) =>
    runCalculator(
      'fixed-dollar-risk',
      { ...BASE_INPUTS, accountSize: 25000 },
      { riskLimit: { maxOpenRiskPct: 2, openRisk: new Decimal(openRisk) } },
    );

  test('allows a trade that reaches it exactly', () => {
    expect(sizeWithOpenRisk(300).warnings).toEqual([]);
  });

  test.each([
    [401, '49 shares still fit'],
    [600, '0 shares still fit'],
  ])('says how many shares fit beside an open risk of %d', (openRisk, expected) => {
    expect(sizeWithOpenRisk(openRisk).warnings).toEqual([expect.stringContaining(expected)]);
  });
});

describe('Portfolio Percentage', () => {
  test('reads a grouped account size', () => {
    const { results } = runCalculator('portfolio-percentage', {
      accountSize: '25,000',
      riskPercent: 2,
      entry: 20,
      stop: 19,
    });
    expect(results).toMatchObject({ Shares: '500', 'Risk amount': '500.00' });
  });

  test('says how many shares the account buys when it cannot afford the position', () => {
    const { results, warnings } = runCalculator('portfolio-percentage', {
      accountSize: 10000,
      riskPercent: 5,
      entry: 100,
      stop: 96,
    });
    expect(results.Shares).toBe('125');
    expect(warnings).toEqual([expect.stringContaining('The account buys 100 shares.')]);
  });
});

describe('Fixed Fractional', () => {
  const inputs = { accountSize: 25000, riskPercent: 1, entry: 50, stopPercent: 4 };

  test('derives the stop from a percentage', () => {
    expect(runCalculator('fixed-fractional', inputs).results).toMatchObject({
      Shares: '125',
      'Stop price': '48.00',
      'Stop distance': '2.00',
      'Risk amount': '250.00',
      'Position cost': '6,250.00',
    });
  });

  test.each([
    [0, 'Stop must differ from entry.'],
    [100, 'This puts the stop at or below 0.'],
  ])('rejects a stop of %d%%', (stopPercent, expected) => {
    expect(runCalculator('fixed-fractional', { ...inputs, stopPercent }).errors).toEqual({
      stopPercent: expected,
    });
  });
});

describe('ATR Stop', () => {
  test.each([
    ['long', '47.00'],
    ['short', '53.00'],
  ])('puts the stop of a %s two ATRs away by default', (direction, expectedStop) => {
    const { results } = runCalculator('atr-stop', {
      direction,
      riskAmount: 200,
      entry: 50,
      atr: 1.5,
    });
    expect(results).toMatchObject({ Shares: '66', 'Stop price': expectedStop });
  });

  test('rejects a stop below 0', () => {
    expect(runCalculator('atr-stop', { riskAmount: 200, entry: 5, atr: 3 }).errors).toHaveProperty(
      'atr',
    );
  });

  // 10,000 ÷ 0.24698 = 40,489.1; the rounded distance of 0.2469 would give 40,502.
  test.each([
    ['long', 9.7531],
    ['short', 10.2469],
  ])('sizes a %s from the exact distance and rounds its stop toward entry', (direction, stop) => {
    const { proposal } = runCalculator('atr-stop', {
      direction,
      riskAmount: 10000,
      entry: 10,
      atr: 0.12349,
    });
    expect(proposal).toMatchObject({ shares: 40489, stop });
  });
});
