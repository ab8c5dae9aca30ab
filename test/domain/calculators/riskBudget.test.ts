// Checks each risk sizer against integer arithmetic. Prices are in units of 0.0001.
import fc from 'fast-check';

import { runCalculator } from '../../support/calculators';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';

const ENTRY = 100_000_000n;

const toNumber = (units, decimals) => Number(`${units}e-${decimals}`);
const createRange = (min, max) => fc.bigInt({ min: BigInt(min), max: BigInt(max) });
// Round values make exact divisions common, and those are where floats lose a share.
const createRoundValues = (maxExponent) =>
  fc
    .tuple(createRange(1, 30), createRange(0, maxExponent))
    .map(([digits, exponent]) => digits * 10n ** exponent);

const direction = fc.constantFrom('long', 'short');
const cents = fc.oneof(createRange(1, 1e11), createRoundValues(9));
const distance = fc.oneof(createRange(1, 5e6), createRoundValues(5));
const basisPoints = fc.oneof(createRange(1, 9999), createRoundValues(2));

function createLevels(side, stopDistance) {
  const stop = side === 'long' ? ENTRY - stopDistance : ENTRY + stopDistance;
  return { direction: side, entry: toNumber(ENTRY, 4), stop: toNumber(stop, 4) };
}

// In each case, `budget` and `riskPerShare` are integers on a common scale.
const CASES = {
  'fixed-dollar-risk': fc.tuple(direction, cents, distance).map(([side, risk, stopDistance]) => ({
    inputs: { ...createLevels(side, stopDistance), riskAmount: toNumber(risk, 2) },
    budget: risk * 100n,
    riskPerShare: stopDistance,
  })),
  'portfolio-percentage': fc
    .tuple(direction, cents, basisPoints, distance)
    .map(([side, account, risk, stopDistance]) => ({
      inputs: {
        ...createLevels(side, stopDistance),
        accountSize: toNumber(account, 2),
        riskPercent: toNumber(risk, 2),
      },
      budget: account * risk,
      riskPerShare: stopDistance * 100n,
    })),
  'fixed-fractional': fc
    .tuple(direction, cents, basisPoints, basisPoints, createRange(100, 99_999))
    .map(([side, account, risk, stop, entryCents]) => ({
      inputs: {
        direction: side,
        accountSize: toNumber(account, 2),
        riskPercent: toNumber(risk, 2),
        entry: toNumber(entryCents, 2),
        stopPercent: toNumber(stop, 2),
      },
      budget: account * risk,
      riskPerShare: entryCents * stop,
    })),
  'atr-stop': fc
    .tuple(direction, cents, distance, createRange(10, 50))
    .map(([side, risk, atr, multiplierTenths]) => ({
      inputs: {
        direction: side,
        riskAmount: toNumber(risk, 2),
        entry: toNumber(ENTRY, 4),
        atr: toNumber(atr, 4),
        atrMultiplier: toNumber(multiplierTenths, 1),
      },
      budget: risk * 1000n,
      riskPerShare: atr * multiplierTenths,
    })),
  kelly: fc
    .tuple(direction, cents, distance, createRange(51, 99), createRange(1, 9))
    .map(([side, account, stopDistance, winRate, payoff]) => ({
      inputs: {
        ...createLevels(side, stopDistance),
        accountSize: toNumber(account, 2),
        winRate: Number(winRate),
        averageWin: Number(payoff),
        averageLoss: 1,
      },
      budget: account * (winRate * payoff - (100n - winRate)),
      riskPerShare: stopDistance * payoff * 4n,
    })),
};

test.each(Object.entries(CASES))(
  '%s stays within the budget, and one more share would not',
  (calculatorId, cases) => {
    fc.assert(
      fc.property(cases, ({ inputs, budget, riskPerShare }) => {
        const sharesText = runCalculator(calculatorId, inputs).results.Shares;
        const shares = BigInt(sharesText.replaceAll(',', ''));
        expect(shares * riskPerShare <= budget).toBe(true);
        expect((shares + 1n) * riskPerShare > budget).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  },
);
