import { millisecondsInSecond } from 'date-fns/constants';

import { getElapsedS } from '../../lib/timer/activeSession';
import { findDueCue } from '../../lib/timer/cueSchedule';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { TimerStore } from './timerStore';

/**
 * Advances a running session on every whole second, plays its cues and keeps the screen awake.
 * It is idle in the background, where notifications deliver the cues.
 */
export function startTimerTicker(store: TimerStore, services: Services): Unsubscribe {
  const { clock, haptics, lifecycle, sounds, wakeLock } = services;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function playDueCue(): void {
    const { activeSession, elapsedS } = store.getState();
    if (!activeSession) return;
    const cue = findDueCue(
      activeSession.table.rounds,
      elapsedS,
      getElapsedS(activeSession, clock.getNowMs()),
    );
    if (!cue) return;
    sounds.play(cue);
    haptics.play(cue);
  }

  function advanceSession(): void {
    const delayMs = millisecondsInSecond - (clock.getNowMs() % millisecondsInSecond);
    timeoutId = setTimeout(() => {
      playDueCue();
      advanceSession();
    }, delayMs);
    void store.getState().syncWithClock();
  }

  function handleLifecycleChange(isForeground: boolean): void {
    clearTimeout(timeoutId);
    if (isForeground) advanceSession();
  }

  wakeLock.acquire();
  handleLifecycleChange(lifecycle.isForeground());
  const unsubscribe = lifecycle.subscribe(handleLifecycleChange);
  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
    wakeLock.release();
  };
}
