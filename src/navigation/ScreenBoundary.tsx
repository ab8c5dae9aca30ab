// Wraps each screen: it renders from its first focus on, and an error in it stays in it.
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { IsScreenFocusedContext } from '../primitives/Screen';
import { RecoveryScreen } from '../screens/RecoveryScreen';

function ScreenRecovery({ onRetry }: { onRetry(): void }) {
  const navigation = useNavigation();
  return (
    <RecoveryScreen
      onRetry={onRetry}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    />
  );
}

export function ScreenBoundary({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  // A link opens its screen over Home, which would otherwise double the start-up render.
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return (
    <IsScreenFocusedContext value={isFocused}>
      <ErrorBoundary Fallback={ScreenRecovery}>{wasFocused && children}</ErrorBoundary>
    </IsScreenFocusedContext>
  );
}
