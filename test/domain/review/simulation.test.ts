import { PATH_COUNT, simulateStrategies } from '../../../src/domain/review/simulation';

const TRADE_COUNT = 12;
const RISK_FRACTION = 0.2;
const TWO_OUTCOMES = { kind: 'two-outcome', winProbability: 0.4, winR: 3, lossR: 1 };
const RESAMPLED = { kind: 'resampled', rMultiples: [3, -1, -1, 3, -1] };
const FLOAT_TOLERANCE = 1e-9;

function runSimulation(model, riskFraction = RISK_FRACTION) {
  const simulation = simulateStrategies(model, [{ label: 'Full', riskFraction }], TRADE_COUNT);
  let step = simulation.next();
  while (!step.done) step = simulation.next();
  return step.value[0];
}

// Each bit of `sequence` is one trade: a win multiplies the balance by 1.6, a loss by 0.8.
const ALL_PATHS = Array.from({ length: 2 ** TRADE_COUNT }, (_, sequence) => {
  const balances = [1];
  let probability = 1;
  for (const bit of sequence.toString(2).padStart(TRADE_COUNT, '0')) {
    probability *= bit === '1' ? 0.4 : 0.6;
    balances.push(balances.at(-1) * (bit === '1' ? 1.6 : 0.8));
  }
  const drawdowns = balances.map(
    (balance, index) => 1 - balance / Math.max(...balances.slice(0, index + 1)),
  );
  return {
    probability,
    ending: balances.at(-1),
    lowest: Math.min(...balances),
    drawdown: Math.max(...drawdowns),
  };
});

function calculateProbabilityAtMost(measure, limit) {
  return ALL_PATHS.filter((path) => path[measure] <= limit).reduce(
    (total, path) => total + path.probability,
    0,
  );
}

/** Returns three standard errors of a proportion. */
function getSamplingError(probability) {
  return 3 * Math.sqrt((probability * (1 - probability)) / PATH_COUNT);
}

describe.each([TWO_OUTCOMES, RESAMPLED])('a $kind simulation of 12 trades', (model) => {
  const result = runSimulation(model);

  test.each([
    ['ending', 0.5, result.ending.median],
    ['ending', 0.05, result.ending.p5],
    ['drawdown', 0.5, result.medianDrawdown],
    ['drawdown', 0.95, result.p95Drawdown],
  ])('matches the enumerated %s at quantile %d', (measure, quantile, estimate) => {
    const error = getSamplingError(quantile);
    expect(calculateProbabilityAtMost(measure, estimate + FLOAT_TOLERANCE)).toBeGreaterThan(
      quantile - error,
    );
    expect(calculateProbabilityAtMost(measure, estimate - FLOAT_TOLERANCE)).toBeLessThan(
      quantile + error,
    );
  });

  test('matches the enumerated chance of ever being down by half', () => {
    const expected = calculateProbabilityAtMost('lowest', 0.5);
    expect(Math.abs(result.halvingProbability - expected)).toBeLessThan(getSamplingError(expected));
  });

  test('gives the same answer every time', () => {
    expect(runSimulation(model)).toEqual(result);
  });
});

test('a loss past the whole account ends the path at 0', () => {
  const result = runSimulation({ kind: 'resampled', rMultiples: [-6] });
  expect(result).toMatchObject({ ending: { p95: 0 }, medianDrawdown: 1, halvingProbability: 1 });
});
