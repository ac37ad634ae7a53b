import { Mutex } from 'async-mutex';

import type { Translate } from '../../i18n/translate';
import type { ActiveSession } from '../../lib/timer/activeSession';
import { getCueTimeMs, listNotificationCues } from '../../lib/timer/cueSchedule';
import { formatTimerDuration } from '../../lib/timer/duration';
import { isTimerCue } from '../../lib/timer/timerCue';
import type { Services } from '../../services/Services';

export interface CueScheduler {
  /** Replaces the pending timer notifications with those of `session`. Resolves to false on any failure. */
  replaceCues(session: ActiveSession | null): Promise<boolean>;
}

async function areAllFulfilled(promises: readonly Promise<unknown>[]): Promise<boolean> {
  return (await Promise.allSettled(promises)).every(({ status }) => status === 'fulfilled');
}

/** Calls run in order and one at a time, so that a cancellation never misses a notification in flight. */
export function createCueScheduler(
  { clock, notifier }: Services,
  getTranslate: () => Translate,
): CueScheduler {
  const mutex = new Mutex();
  let latestSession: ActiveSession | null = null;

  async function cancelCues(): Promise<boolean> {
    const pendingCues = (await notifier.listPending()).filter(({ channel }) => isTimerCue(channel));
    return areAllFulfilled(pendingCues.map(({ id }) => notifier.cancel(id)));
  }

  function scheduleCues(session: ActiveSession): Promise<boolean> {
    const t = getTranslate();
    const { rounds } = session.table;
    return areAllFulfilled(
      listNotificationCues(session, clock.getNowMs(), notifier.capacity).map((event) => {
        const { cue, roundIndex } = event;
        const { holdS, recoveryS } = rounds[roundIndex];
        const duration = formatTimerDuration(cue === 'hold' ? holdS : recoveryS);
        return notifier.schedule(getCueTimeMs(session, event), t(`timer.cues.${cue}`, { duration }), {
          channel: cue,
          body: t('timer.roundOf', { round: roundIndex + 1, total: rounds.length }),
        });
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
