import type { HapticPattern, Haptics } from '../../src/services/Haptics';

export interface FakeHaptics extends Haptics {
  playedPatterns: HapticPattern[];
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    playedPatterns: [],
    play: (pattern) => void haptics.playedPatterns.push(pattern),
  };
  return haptics;
}
