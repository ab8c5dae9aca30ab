// Runs the Kelly simulation in short slices, so that it never blocks typing.
import { startTransition, useEffect, useState } from 'react';

import type { SimulationTerms } from '../../domain/calculators/exhibit';
import { simulateStrategies, type StrategyResult } from '../../domain/review/simulation';

const SLICE_DURATION_MS = 20;

type Step = IteratorResult<number, StrategyResult[]>;

/** Returns the progress from 0 to 1, and then the results. */
export function useSimulation(terms: SimulationTerms): number | StrategyResult[] {
  const [latest, setLatest] = useState<{ terms: SimulationTerms; step: Step } | null>(null);

  useEffect(() => {
    const simulation = simulateStrategies(terms.model, terms.strategies);
    const runSlice = () => {
      const deadline = performance.now() + SLICE_DURATION_MS;
      let step = simulation.next();
      while (!step.done && performance.now() < deadline) step = simulation.next();
      startTransition(() => setLatest({ terms, step }));
      if (!step.done) timer = setTimeout(runSlice);
    };
    let timer = setTimeout(runSlice);
    return () => clearTimeout(timer);
  }, [terms]);

  return latest?.terms === terms ? latest.step.value : 0;
}
