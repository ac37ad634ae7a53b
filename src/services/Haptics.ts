import type { TimerCue } from '../lib/timer/timerCue';

/** `alarm` is a long vibration that is noticeable in a pocket. Each timer cue has a distinct pattern. */
export type HapticPattern = 'selection' | 'success' | 'error' | 'alarm' | TimerCue;

export interface Haptics {
  /** Never throws. */
  play(pattern: HapticPattern): void;
}
