import type { TimerCue } from '../lib/timer/timerCue';

export interface SoundPlayer {
  /** Audible in silent mode. Never throws. */
  play(cue: TimerCue): void;
}
