// The heavy libraries, each behind exactly one import(). Metro moves code that two lazy chunks
// share into the start-up scripts.
import { createLazyModule } from '../../primitives/lazyModule';

export const chartModule = createLazyModule(() => import('./Plot'));
export const listModule = createLazyModule(() => import('@shopify/flash-list'));
export const motionModule = createLazyModule(() => import('./motion'));
