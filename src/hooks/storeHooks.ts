// Typed access to the store and to the services that the entry point handed in.
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useSyncExternalStore } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { toCalendarDate, type CalendarDate } from '../domain/calendarDate';
import type { AppStore, RootState, Services } from '../store/createStore';

export const useAppStore = useStore.withTypes<AppStore>();
export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}

export function useToday(): CalendarDate {
  return toCalendarDate(useServices().getCurrentTime());
}

const subscribeToNothing = () => () => undefined;

/** Selects only while the screen is focused, so that a covered screen adds no cost to an edit. */
export function useFocusedSelector<Selected>(select: (state: RootState) => Selected): Selected {
  const store = useAppStore();
  const subscribe = useIsFocused() ? store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
