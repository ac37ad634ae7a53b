import type { TimerCue } from '../../lib/timer/timerCue';

/**
 * Alternating pause and pulse durations, in Android's format. iOS cannot vary the duration of a pulse, so each
 * pattern also has its own pulse count.
 */
export const VIBRATION_PATTERNS_MS: Record<TimerCue | 'alarm', number[]> = {
  hold: [0, 700],
  recovery: [0, 350, 150, 350],
  warning: [0, 100, 100, 100, 100, 100],
  done: [0, 150, 100, 150, 100, 150, 100, 700],
  alarm: [0, 500, 150, 500, 150, 500, 150, 500, 150, 500],
};
