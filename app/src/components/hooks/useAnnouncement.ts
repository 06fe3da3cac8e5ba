import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useScreenFocused } from './useScreenFocused';

/** Announces `message` with VoiceOver while the screen is focused. Android and browsers use `aria-live`, which iOS lacks. */
export function useAnnouncement(message: string): void {
  const isScreenFocused = useScreenFocused();
  useEffect(() => {
    if (Platform.OS === 'ios' && isScreenFocused) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isScreenFocused]);
}
