// The screens that load on first use.
import { createElement, type ComponentType } from 'react';

import { useAppSelector } from '../hooks/storeHooks';
import { LoadingIndicator } from '../primitives/EmptyMessage';
import { createLazyModule, useLazyModule } from '../primitives/lazyModule';
import { selectAreRecordsLoaded } from '../store/selectors';

export const screenModule = createLazyModule(() => import('../screens/recordScreens'));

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
