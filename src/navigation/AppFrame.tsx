// Everything around the screens: theme, safe areas, keyboard avoidance and global notices.
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, useColorScheme, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { useAppSelector } from '../hooks/storeHooks';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import { ColorSchemeContext, ThemeScope } from '../primitives/Theme';
import { RecoveryScreen } from '../screens/RecoveryScreen';
import { StorageNotices } from '../screens/StorageNotices';
import { Toast } from '../screens/Toast';
import { selectSettings } from '../store/selectors';
import { AppNavigation } from './AppNavigation';
import { useIdlePreloading } from './useIdlePreloading';

export function AppFrame() {
  const insets = useSafeAreaInsets();
  const theme = useAppSelector((state) => selectSettings(state).theme ?? 'system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = theme === 'system' ? systemScheme : theme;
  const isReady = useAppLifecycle(colorScheme);
  useIdlePreloading();
  if (!isReady) return null;

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeScope>
        <View
          className="flex-1 bg-panel"
          style={{ paddingLeft: insets.left, paddingRight: insets.right }}
        >
          {/* Android draws edge to edge, so like iOS it does not resize the window for a keyboard. */}
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1, paddingTop: insets.top }}>
            <StorageNotices />
            <ErrorBoundary Fallback={RecoveryScreen}>
              <AppNavigation />
            </ErrorBoundary>
          </KeyboardAvoidingView>
          <Toast />
        </View>
      </ThemeScope>
    </ColorSchemeContext>
  );
}
