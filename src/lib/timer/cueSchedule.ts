import { millisecondsInSecond } from 'date-fns/constants';

import { isSessionRunning, type ActiveSession } from './activeSession';
import type { Round } from './breathTable';
import { buildPhases, getTimelineEndS } from './timeline';
import type { TimerCue } from './timerCue';

const WARNING_LEAD_S = 10;

/** Reserved for a trip's reminders and alerts. */
const TRIP_NOTIFICATION_COUNT = 4;
/** A notification that is due sooner can be in the past by the time the system receives it. */
const MIN_NOTIFICATION_LEAD_MS = 2 * millisecondsInSecond;

export interface CueEvent {
  cue: TimerCue;
  roundIndex: number;
  atS: number;
}

function buildCueEvents(rounds: readonly Round[]): CueEvent[] {
  const events: CueEvent[] = [];
  for (const { kind, roundIndex, startS, endS } of buildPhases(rounds)) {
    if (kind !== 'ready') events.push({ cue: kind, roundIndex, atS: startS });
    if (kind === 'hold' && endS - startS > WARNING_LEAD_S) {
      events.push({ cue: 'warning', roundIndex, atS: endS - WARNING_LEAD_S });
    }
  }
  return [...events, { cue: 'done', roundIndex: rounds.length - 1, atS: getTimelineEndS(rounds) }];
}

/** The latest cue after `previousElapsedS`, up to and including `elapsedS`. */
export function findDueCue(
  rounds: readonly Round[],
  previousElapsedS: number,
  elapsedS: number,
): TimerCue | null {
  return buildCueEvents(rounds).findLast(({ atS }) => atS > previousElapsedS && atS <= elapsedS)?.cue ?? null;
}

export function getCueTimeMs(session: ActiveSession, event: CueEvent): number {
  return session.originMs + event.atS * millisecondsInSecond;
}

/** The cues to schedule as notifications. To fit the notifier's `capacity`, the earliest warnings are omitted. */
export function listNotificationCues(session: ActiveSession, nowMs: number, capacity: number): CueEvent[] {
  if (!isSessionRunning(session)) return [];

  const events = buildCueEvents(session.table.rounds).filter(
    (event) => getCueTimeMs(session, event) >= nowMs + MIN_NOTIFICATION_LEAD_MS,
  );
  const excessCount = Math.max(0, events.length + TRIP_NOTIFICATION_COUNT - capacity);
  const omittedEvents = events.filter((event) => event.cue === 'warning').slice(0, excessCount);
  return events.filter((event) => !omittedEvents.includes(event));
}
