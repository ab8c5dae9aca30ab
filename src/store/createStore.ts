// Creates the Redux store around the services that an entry point hands in.
import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { createRepository, type Repository } from '../persistence/repository';
import type { PlatformServices } from '../platform/platformServices';
import { createPriceCache, type PriceCache } from '../prices/priceCache';
import type { PriceSource } from '../prices/priceSource';
import { draftsSlice } from './draftsSlice';
import { applyChanges, recordsSlice } from './recordsSlice';
import { statusSlice, updateStatus } from './statusSlice';

export interface Services extends PlatformServices {
  priceSource: PriceSource;
}

interface ThunkContext {
  services: Services;
  repository: Repository;
  priceCache: PriceCache;
}

const rootReducer = combineSlices(recordsSlice, draftsSlice, statusSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkContext, UnknownAction>;

export function createStore(services: Services) {
  const repository: Repository = createRepository(services, {
    onRecordsRead: (changes) => void store.dispatch(applyChanges(changes)),
    onStatusChange: (status) => void store.dispatch(updateStatus(status)),
  });
  const extraArgument: ThunkContext = {
    services,
    repository,
    priceCache: createPriceCache(services),
  };
  const store = configureStore({
    reducer: rootReducer,
    // Browser extensions get no access to the user's trades.
    devTools: false,
    // The development checks traverse every plan on every keystroke.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
