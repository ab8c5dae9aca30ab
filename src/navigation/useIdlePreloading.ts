// Uses idle time to load lazy code and to analyse closed trades, so that screens open at once.
import { useEffect } from 'react';

import { visualizationModule } from '../components/visualizations/DeferredVisualization';
import { chartModule, listModule, motionModule } from '../components/lazy/lazyModules';
import { splitIntoBatches } from '../domain/collections';
import { analyseTrade } from '../domain/plans/tradeAnalysis';
import { useAppStore } from '../hooks/storeHooks';
import type { AppStore } from '../store/createStore';
import { selectAreRecordsLoaded, selectClosedPlansOldestFirst } from '../store/selectors';
import { screenModule } from './lazyScreens';

const IDLE_DELAY_MS = 1000;
const STEP_INTERVAL_MS = 20;
const PLANS_PER_STEP = 250;

/** Each step does a little work, and yields a promise if that work is asynchronous. */
function* runPreloadSteps(store: AppStore) {
  yield screenModule.load();
  yield listModule.load();
  for (const plans of splitIntoBatches(
    selectClosedPlansOldestFirst(store.getState()),
    PLANS_PER_STEP,
  )) {
    yield plans.forEach(analyseTrade);
  }
  yield motionModule.load();
  yield chartModule.load();
  yield visualizationModule.load();
}

/** Every change to the store, such as a keystroke in a sizer, postpones the next step. */
export function useIdlePreloading(): void {
  const store = useAppStore();
  useEffect(() => {
    const steps = runPreloadSteps(store);
    let timer: ReturnType<typeof setTimeout> | undefined;

    const runNextStep = async () => {
      timer = undefined;
      const step = steps.next();
      if (step.done) return unsubscribe();
      // A failure is reported if the module fails again when it is needed.
      await Promise.allSettled([step.value]);
      timer ??= setTimeout(runNextStep, STEP_INTERVAL_MS);
    };
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      if (selectAreRecordsLoaded(store.getState())) timer = setTimeout(runNextStep, IDLE_DELAY_MS);
    });

    return () => {
      steps.return();
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
}
