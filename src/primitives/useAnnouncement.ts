// Speaks changed text on iOS, which has no live regions.
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const ANNOUNCEMENT_DELAY_MS = 700;

export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !text) return undefined;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(text),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [text]);
}
