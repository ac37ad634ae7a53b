import { Mutex } from 'async-mutex';

import type { ActiveSession } from '../lib/timer/activeSession';
import type { Round } from '../lib/timer/breathTable';
import { getCueTimeMs, listNotificationCues, type CueEvent } from '../lib/timer/cueSchedule';
import { isTimerCue } from '../lib/timer/timerCue';
import type { Services } from '../services/Services';

export type DescribeCue = (event: CueEvent, rounds: readonly Round[]) => { title: string; body: string };

export interface CueScheduler {
  /** Replaces the pending timer notifications with those of `session`. Resolves to false on any failure. */
  replaceCues(session: ActiveSession | null): Promise<boolean>;
}

async function areAllFulfilled(promises: readonly Promise<unknown>[]): Promise<boolean> {
  return (await Promise.allSettled(promises)).every(({ status }) => status === 'fulfilled');
}

/** Calls run in order and one at a time, so that a cancellation never misses a notification in flight. */
export function createCueScheduler({ clock, notifier }: Services, describeCue: DescribeCue): CueScheduler {
  const mutex = new Mutex();
  let latestSession: ActiveSession | null = null;

  async function cancelCues(): Promise<boolean> {
    const pendingCues = (await notifier.listPending()).filter(({ channel }) => isTimerCue(channel));
    return areAllFulfilled(pendingCues.map(({ id }) => notifier.cancel(id)));
  }

  function scheduleCues(session: ActiveSession): Promise<boolean> {
    return areAllFulfilled(
      listNotificationCues(session, clock.getNowMs()).map((event) => {
        const { title, body } = describeCue(event, session.table.rounds);
        return notifier.schedule(getCueTimeMs(session, event), title, { channel: event.cue, body });
      }),
    );
  }

  return {
    replaceCues(session) {
      latestSession = session;
      return mutex.runExclusive(async () => {
        // Scheduling after a failed cancellation would duplicate cues and could exceed the iOS limit.
        if (!(await cancelCues().catch(() => false))) return false;
        return session === null || session !== latestSession || scheduleCues(session);
      });
    },
  };
}
