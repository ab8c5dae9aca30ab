import { runCalculator } from '../../support/calculators';

describe('Covered Call', () => {
  const inputs = { stockPrice: 50, strike: 55, premium: 2, contracts: 1 };
  const inTheMoney = { ...inputs, strike: 45, premium: 4 };

  test('gives the results at expiry', () => {
    expect(runCalculator('covered-call', inputs).results).toEqual({
      'Max profit': '700.00',
      Return: '+14.58%',
      'Net cost': '4,800.00',
      'Break-even': '48.00',
      'Max risk': '4,800.00',
      'Downside cushion': '4.00%',
      'Return if unchanged': '+4.17%',
    });
  });

  test('warns when the max profit is a loss', () => {
    const { results, warnings } = runCalculator('covered-call', inTheMoney);
    expect(results['Max profit']).toBe('−100.00');
    expect(warnings).toEqual([expect.stringContaining('cannot make a profit')]);
  });

  test('caps the return if unchanged at the strike', () => {
    expect(runCalculator('covered-call', inTheMoney).results['Return if unchanged']).toBe('−2.17%');
  });

  test('says that a premium at or above the stock price is per share', () => {
    expect(runCalculator('covered-call', { ...inputs, premium: 50 }).errors.premium).toContain(
      'per share',
    );
  });

  // 73 days are a fifth of a year: 5 × 7 ÷ 48 and 5 × 2 ÷ 48.
  test('annualises both returns', () => {
    expect(runCalculator('covered-call', { ...inputs, daysToExpiry: 73 }).results).toMatchObject({
      'Annualised return': '+72.92%',
      'Annualised if unchanged': '+20.83%',
    });
  });

  test('has no annualised return on expiry day', () => {
    expect(
      runCalculator('covered-call', { ...inputs, daysToExpiry: 0 }).results,
    ).not.toHaveProperty('Annualised return');
  });
});

describe('Long Call', () => {
  const inputs = { strike: 100, premium: 3, contracts: 1, target: 110 };

  test('gives the results at expiry', () => {
    expect(runCalculator('long-call', inputs).results).toMatchObject({
      'P/L at target': '+700.00',
      Return: '+233.33%',
      Cost: '300.00',
      'Max loss': '300.00',
      'Break-even': '103.00',
    });
  });

  test('loses only the cost at a target below the strike', () => {
    expect(runCalculator('long-call', { ...inputs, target: 90 }).results['P/L at target']).toBe(
      '−300.00',
    );
  });

  test.each([
    [1e10, true],
    [1e10 + 1, false],
  ])('%d contracts fit in a plan: %s', (contracts, expected) => {
    expect(runCalculator('long-call', { ...inputs, contracts }).proposal !== undefined).toBe(
      expected,
    );
  });

  test('uses the contract multiplier', () => {
    expect(
      runCalculator('long-call', inputs, { settings: { contractMultiplier: 10 } }).results.Cost,
    ).toBe('30.00');
  });
});
