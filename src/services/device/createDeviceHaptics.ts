import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

import type { HapticPattern, Haptics } from '../Haptics';
import { VIBRATION_PATTERNS_MS } from './vibrationPatterns';

/** An iOS pulse always lasts about 400 ms. */
const IOS_PULSE_INTERVAL_MS = 600;

/** On iOS a pattern lists only the delay before each pulse. */
function convertToIosPattern(patternMs: number[]): number[] {
  const pulseCount = patternMs.length / 2;
  return Array.from({ length: pulseCount }, (_, index) => (index === 0 ? 0 : IOS_PULSE_INTERVAL_MS));
}

async function playPattern(pattern: HapticPattern): Promise<void> {
  switch (pattern) {
    case 'selection':
      return selectionAsync();
    case 'success':
      return notificationAsync(NotificationFeedbackType.Success);
    case 'error':
      return notificationAsync(NotificationFeedbackType.Error);
    default: {
      const patternMs = VIBRATION_PATTERNS_MS[pattern];
      // iOS ignores a pattern while another is playing.
      Vibration.cancel();
      Vibration.vibrate(Platform.OS === 'ios' ? convertToIosPattern(patternMs) : patternMs);
    }
  }
}

export function createDeviceHaptics(): Haptics {
  return {
    play(pattern) {
      playPattern(pattern).catch((error) =>
        console.warn(`Haptic feedback failed: pattern=${pattern}`, error),
      );
    },
  };
}
