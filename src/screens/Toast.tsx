// A brief confirmation above the bottom bar.
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { Text } from '../primitives/Text';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { updateStatus } from '../store/statusSlice';

const MIN_DURATION_MS = 2500;
const DURATION_PER_CHARACTER_MS = 70;
const BOTTOM_OFFSET = 120;

export function Toast() {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const toast = useAppSelector((state) => state.status.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(() => dispatch(updateStatus({ toast: null })), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  // The live region stays mounted, because one that appears with its text is not announced.
  return (
    <View
      role="status"
      aria-live="polite"
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      {toast && (
        <View className="max-w-full rounded-card bg-ink px-4 py-2">
          <Text variant="strong" color="page">
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}
