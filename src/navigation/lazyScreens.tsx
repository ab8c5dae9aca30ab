// The screens that load on first use, and the preloading of all lazy code in idle time.
import { createElement, useEffect, type ComponentType } from 'react';

import { exhibitModule } from '../components/exhibits/DeferredExhibit';
import { chartModule, listModule, motionModule } from '../components/lazy/lazyModules';
import { useAppSelector, useAppStore } from '../hooks/storeHooks';
import { LoadingIndicator } from '../primitives/EmptyMessage';
import { createLazyModule, useLazyModule } from '../primitives/lazyModule';
import { selectAreRecordsLoaded } from '../store/selectors';

const IDLE_DELAY_MS = 1000;
const PRELOAD_INTERVAL_MS = 100;

const screenModule = createLazyModule(() => import('../screens/recordScreens'));

type ScreenExports = NonNullable<typeof screenModule.exports>;

/** The screen waits for its code and for the stored records, which load side by side. */
export function createRecordScreen<Props extends object>(
  selectScreen: (exports: ScreenExports) => ComponentType<Props>,
) {
  return function RecordScreen(props: Props) {
    const screens = useLazyModule(screenModule);
    const areRecordsLoaded = useAppSelector(selectAreRecordsLoaded);
    return screens && areRecordsLoaded ? (
      createElement(selectScreen(screens), props)
    ) : (
      <LoadingIndicator />
    );
  };
}

/** Loads one module at a time, and only while the store is unchanged, so never during typing. */
export function useIdlePreloading(): void {
  const store = useAppStore();
  useEffect(() => {
    const queue = [screenModule, listModule, motionModule, chartModule, exhibitModule];
    let timer: ReturnType<typeof setTimeout> | undefined;

    const preloadNextModule = async () => {
      timer = undefined;
      // A failure is reported if the module fails again when it is needed.
      await queue
        .shift()
        ?.load()
        .catch(() => undefined);
      if (queue.length > 0) timer ??= setTimeout(preloadNextModule, PRELOAD_INTERVAL_MS);
      else unsubscribe();
    };
    const postponePreload = () => {
      clearTimeout(timer);
      timer = setTimeout(preloadNextModule, IDLE_DELAY_MS);
    };

    const unsubscribe = store.subscribe(postponePreload);
    postponePreload();
    return () => {
      queue.length = 0;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store]);
}
