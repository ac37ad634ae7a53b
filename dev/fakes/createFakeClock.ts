import type { Clock } from '../../src/services/Clock';

export interface FakeClock extends Clock {
  /** Moves the clock without firing timers, like time that passes while the app is suspended. */
  setNowMs(timeMs: number): void;
}

/** Runs on from `startMs` at the rate of `Date.now()`, so Jest's fake timers advance it. */
export function createFakeClock(startMs: number): FakeClock {
  let offsetMs = startMs - Date.now();
  return {
    getNowMs: () => Date.now() + offsetMs,
    setNowMs(timeMs) {
      offsetMs = timeMs - Date.now();
    },
  };
}
