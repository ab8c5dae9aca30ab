// A seeded Monte Carlo simulation of an account that risks a fixed fraction on each trade.
import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

import type { OutcomeModel, RiskStrategy } from '../calculators/exhibit';
import { splitIntoBatches } from '../collections';

export const PATH_COUNT = 5000;
export const SIMULATED_TRADE_COUNT = 100;
const SEED = 1_618_033;
const PATHS_PER_STEP = 250;
const TRADES_PER_CHECKPOINT = 10;

/** Balances are multiples of the starting balance. */
interface BalancePercentiles {
  tradeCount: number;
  p5: number;
  p25: number;
  median: number;
  p75: number;
  p95: number;
}

interface SimulationResult {
  checkpoints: BalancePercentiles[];
  ending: BalancePercentiles;
  /** Drawdowns are the largest fall from a peak along a path, as a fraction of that peak. */
  medianDrawdown: number;
  p95Drawdown: number;
  /** The fraction of paths that were ever at or below half the starting balance. */
  halvingProbability: number;
}

export type StrategyResult = RiskStrategy & SimulationResult;

/** Returns the nearest-rank quantile of ascending `values`. */
function getQuantile(values: Float64Array, probability: number): number {
  return values[Math.ceil(probability * values.length) - 1] ?? NaN;
}

function summarizeBalances(tradeCount: number, balances: Float64Array): BalancePercentiles {
  balances.sort();
  return {
    tradeCount,
    p5: getQuantile(balances, 0.05),
    p25: getQuantile(balances, 0.25),
    median: getQuantile(balances, 0.5),
    p75: getQuantile(balances, 0.75),
    p95: getQuantile(balances, 0.95),
  };
}

/** The seed is fixed, so every risk fraction is tested on the same sequences of trades. */
function createOutcomeSampler(model: OutcomeModel): () => number {
  const generator = xoroshiro128plus(SEED);
  if (model.kind === 'two-outcome') {
    return () => (uniformFloat32(generator) < model.winProbability ? model.winR : -model.lossR);
  }
  const { rMultiples } = model;
  return () => rMultiples[Math.floor(uniformFloat32(generator) * rMultiples.length)] ?? 0;
}

/** Yields its progress, from 0 to 1, after each short step, so that the caller can pause it. */
export function* simulateAccount(
  model: OutcomeModel,
  riskFraction: number,
  tradeCount = SIMULATED_TRADE_COUNT,
): Generator<number, SimulationResult> {
  const drawRMultiple = createOutcomeSampler(model);
  const paths = Array.from({ length: PATH_COUNT }, () => ({
    balance: 1,
    peak: 1,
    trough: 1,
    maxDrawdown: 0,
  }));
  const advancePath = (path: (typeof paths)[number], stepCount: number) => {
    for (let step = 0; step < stepCount; step++) {
      const growth = 1 + riskFraction * drawRMultiple();
      path.balance = growth > 0 ? path.balance * growth : 0;
      if (path.balance >= path.peak) path.peak = path.balance;
      else path.maxDrawdown = Math.max(path.maxDrawdown, 1 - path.balance / path.peak);
      if (path.balance < path.trough) path.trough = path.balance;
    }
  };
  const takeCheckpoint = (completedCount: number) =>
    summarizeBalances(completedCount, new Float64Array(paths.map((path) => path.balance)));

  const batches = splitIntoBatches(paths, PATHS_PER_STEP);
  let ending = takeCheckpoint(0);
  const checkpoints = [ending];
  while (ending.tradeCount < tradeCount) {
    const stepCount = Math.min(TRADES_PER_CHECKPOINT, tradeCount - ending.tradeCount);
    for (const batch of batches) {
      batch.forEach((path) => advancePath(path, stepCount));
      yield ending.tradeCount / tradeCount;
    }
    ending = takeCheckpoint(ending.tradeCount + stepCount);
    checkpoints.push(ending);
  }

  const drawdowns = new Float64Array(paths.map((path) => path.maxDrawdown)).sort();
  return {
    checkpoints,
    ending,
    medianDrawdown: getQuantile(drawdowns, 0.5),
    p95Drawdown: getQuantile(drawdowns, 0.95),
    halvingProbability: paths.filter((path) => path.trough <= 0.5).length / PATH_COUNT,
  };
}

/** Simulates each strategy in turn, yielding the overall progress. */
export function* simulateStrategies(model: OutcomeModel, strategies: RiskStrategy[]) {
  const results: StrategyResult[] = [];
  for (const strategy of strategies) {
    const simulation = simulateAccount(model, strategy.riskFraction);
    let step = simulation.next();
    for (; !step.done; step = simulation.next()) {
      yield (results.length + step.value) / strategies.length;
    }
    results.push({ ...strategy, ...step.value });
  }
  return results;
}
