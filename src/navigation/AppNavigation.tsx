// The navigation container, with the top bar and the search dialog that sit outside the screens.
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { use, useCallback, useEffect, useMemo, useState } from 'react';

import { useAppDispatch, useAppSelector, useServices } from '../hooks/storeHooks';
import type { RootStackParams, TabParams } from '../hooks/useAppNavigation';
import { finishPendingEdits } from '../primitives/pendingEdits';
import { ColorSchemeContext, useColors, useIsWideLayout } from '../primitives/Theme';
import { SearchDialog } from '../screens/SearchDialog';
import { showToast, updateStatus } from '../store/statusSlice';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';
import { getTabOfRoute } from './tabs';
import { TopBar } from './TopBar';

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Stopline` : 'Stopline',
};

export function AppNavigation() {
  const dispatch = useAppDispatch();
  const services = useServices();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const isWide = useIsWideLayout();
  const isSearchOpen = useAppSelector((state) => state.status.isSearchOpen);
  const [activeTab, setActiveTab] = useState<keyof TabParams>('Calculators');

  const baseTheme = use(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background: page } }),
    [baseTheme, page],
  );

  const openSearch = useCallback(
    () => void dispatch(updateStatus({ isSearchOpen: true })),
    [dispatch],
  );
  useEffect(() => services.subscribeToSearchShortcut?.(openSearch), [services, openSearch]);

  const handleRouteChange = () => {
    if (!finishPendingEdits()) dispatch(showToast('An invalid edit was not stored'));
    setActiveTab(getTabOfRoute(navigationRef.getCurrentRoute()?.name));
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={handleRouteChange}
      onStateChange={handleRouteChange}
    >
      {isWide && <TopBar activeTab={activeTab} onSearch={openSearch} />}
      <RootNavigator />
      {isSearchOpen && (
        <SearchDialog onClose={() => dispatch(updateStatus({ isSearchOpen: false }))} />
      )}
    </NavigationContainer>
  );
}
