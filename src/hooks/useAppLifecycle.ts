// Starts the app, and keeps it in step with the device, other tabs and its own theme.
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { commitPendingEdits } from '../primitives/pendingEdits';
import type { ColorScheme } from '../primitives/Theme';
import tokens from '../primitives/tokens.json';
import { followOtherTabs, hydrateStore, refreshDeviceState } from '../store/storageThunks';
import { useAppDispatch, useAppSelector, useServices } from './storeHooks';

/** Returns whether the first screen can be shown. */
export function useAppLifecycle(colorScheme: ColorScheme): boolean {
  const dispatch = useAppDispatch();
  const services = useServices();
  const areSettingsLoaded = useAppSelector((state) => state.status.areSettingsLoaded);
  const [areFontsLoaded, fontError] = useFonts({ JetBrainsMono_500Medium, JetBrainsMono_700Bold });
  // A browser swaps a font in when it arrives; a phone keeps the font that it first drew with.
  const isReady =
    areSettingsLoaded && (Platform.OS === 'web' || areFontsLoaded || fontError !== null);

  useEffect(() => {
    void dispatch(hydrateStore());
    const stopFollowingTabs = dispatch(followOtherTabs());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(refreshDeviceState());
      else commitPendingEdits();
    });
    return () => {
      stopFollowingTabs?.();
      subscription.remove();
    };
  }, [dispatch]);

  useEffect(() => {
    if (isReady) services.presentWindow(colorScheme, tokens.colors[colorScheme].panel);
  }, [services, isReady, colorScheme]);

  return isReady;
}
