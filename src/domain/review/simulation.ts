// A seeded Monte Carlo simulation of an account that risks a fixed fraction on each trade.
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { OutcomeModel, RiskStrategy } from '../calculators/visualization';

export const PATH_COUNT = 5000;
export const SIMULATED_TRADE_COUNT = 100;
const SEED = 1_618_033;
// The spread changes fastest at the start.
const CHECKPOINT_TRADES = [0, 5, 15, 30, 50, 75];

/** Balances are multiples of the starting balance. */
interface BalancePercentiles {
  tradeCount: number;
  p5: number;
  p25: number;
  median: number;
  p75: number;
  p95: number;
}

export interface StrategyResult extends RiskStrategy {
  checkpoints: BalancePercentiles[];
  ending: BalancePercentiles;
  /** Drawdowns are the largest fall from a peak along a path, as a fraction of that peak. */
  medianDrawdown: number;
  p95Drawdown: number;
  /** The fraction of paths that were ever at or below half the starting balance. */
  halvingProbability: number;
}

/** Each array has one element for each path. */
function createPaths(strategy: RiskStrategy) {
  const createArray = (value: number) => new Float64Array(PATH_COUNT).fill(value);
  return {
    strategy,
    checkpoints: [] as BalancePercentiles[],
    balances: createArray(1),
    peaks: createArray(1),
    troughs: createArray(1),
    maxDrawdowns: createArray(0),
  };
}

type Paths = ReturnType<typeof createPaths>;

function drawRMultiples(model: OutcomeModel, generator: RandomGenerator): Float64Array {
  const rMultiples = new Float64Array(PATH_COUNT);
  for (let index = 0; index < PATH_COUNT; index++) {
    const random = uniformFloat32(generator);
    if (model.kind === 'two-outcome')
      rMultiples[index] = random < model.winProbability ? model.winR : -model.lossR;
    else rMultiples[index] = model.rMultiples[Math.floor(random * model.rMultiples.length)] ?? 0;
  }
  return rMultiples;
}

function applyTrade(
  { strategy, balances, peaks, troughs, maxDrawdowns }: Paths,
  rMultiples: Float64Array,
): void {
  for (let index = 0; index < PATH_COUNT; index++) {
    const growth = 1 + strategy.riskFraction * (rMultiples[index] ?? 0);
    const balance = growth > 0 ? (balances[index] ?? 0) * growth : 0;
    const peak = Math.max(peaks[index] ?? 0, balance);
    balances[index] = balance;
    peaks[index] = peak;
    if (balance < (troughs[index] ?? 0)) troughs[index] = balance;
    if (1 - balance / peak > (maxDrawdowns[index] ?? 0)) maxDrawdowns[index] = 1 - balance / peak;
  }
}

/** Returns a function that gives the nearest-rank quantiles of `values`. */
function createQuantileReader(values: Float64Array) {
  const sortedValues = values.slice().sort();
  return (probability: number) => sortedValues[Math.ceil(probability * PATH_COUNT) - 1] ?? NaN;
}

function summarizeBalances({ balances }: Paths, tradeCount: number): BalancePercentiles {
  const getQuantile = createQuantileReader(balances);
  return {
    tradeCount,
    p5: getQuantile(0.05),
    p25: getQuantile(0.25),
    median: getQuantile(0.5),
    p75: getQuantile(0.75),
    p95: getQuantile(0.95),
  };
}

function summarizePaths(paths: Paths, tradeCount: number): StrategyResult {
  const ending = summarizeBalances(paths, tradeCount);
  const getDrawdownQuantile = createQuantileReader(paths.maxDrawdowns);
  return {
    ...paths.strategy,
    checkpoints: [...paths.checkpoints, ending],
    ending,
    medianDrawdown: getDrawdownQuantile(0.5),
    p95Drawdown: getDrawdownQuantile(0.95),
    halvingProbability: paths.troughs.filter((trough) => trough <= 0.5).length / PATH_COUNT,
  };
}

/**
 * Runs every strategy on the same sequences of trades. Yields its progress, from 0 to 1, after each
 * short step, so that the caller can pause it.
 */
export function* simulateStrategies(
  model: OutcomeModel,
  strategies: RiskStrategy[],
  tradeCount = SIMULATED_TRADE_COUNT,
): Generator<number, StrategyResult[]> {
  const generator = xoroshiro128plus(SEED);
  const pathsByStrategy = strategies.map(createPaths);
  for (let tradeIndex = 0; tradeIndex < tradeCount; tradeIndex++) {
    const rMultiples = drawRMultiples(model, generator);
    for (const paths of pathsByStrategy) {
      if (CHECKPOINT_TRADES.includes(tradeIndex))
        paths.checkpoints.push(summarizeBalances(paths, tradeIndex));
      applyTrade(paths, rMultiples);
      yield tradeIndex / tradeCount;
    }
  }

  const results: StrategyResult[] = [];
  for (const paths of pathsByStrategy) {
    results.push(summarizePaths(paths, tradeCount));
    yield 1;
  }
  return results;
}
