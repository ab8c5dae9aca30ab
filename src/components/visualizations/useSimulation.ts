// Runs the Kelly simulation in short slices, so that it never blocks typing.
import { startTransition, useEffect, useState } from 'react';

import type { SimulationTerms } from '../../domain/calculators/visualization';
import { simulateStrategies, type StrategyResult } from '../../domain/review/simulation';

const SLICE_DURATION_MS = 20;
// Painting the progress costs about as much as a slice.
const MIN_PROGRESS_STEP = 0.2;

/** Returns the progress from 0 to 1, and then the results. */
export function useSimulation(terms: SimulationTerms): number | StrategyResult[] {
  const [latest, setLatest] = useState<{
    terms: SimulationTerms;
    value: number | StrategyResult[];
  }>();

  useEffect(() => {
    const simulation = simulateStrategies(terms.model, terms.strategies);
    let reportedProgress = 0;

    const runSlice = () => {
      const deadline = performance.now() + SLICE_DURATION_MS;
      let step = simulation.next();
      while (!step.done && performance.now() < deadline) step = simulation.next();

      if (!step.done) {
        timer = setTimeout(runSlice);
        if (step.value < reportedProgress + MIN_PROGRESS_STEP) return;
        reportedProgress = step.value;
      }
      startTransition(() => setLatest({ terms, value: step.value }));
    };

    let timer = setTimeout(runSlice);
    return () => clearTimeout(timer);
  }, [terms]);

  return latest?.terms === terms ? latest.value : 0;
}
