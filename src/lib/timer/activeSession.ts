import { millisecondsInSecond } from 'date-fns/constants';
import { z } from 'zod';

import { breathTableSchema, type BreathTable } from './breathTable';
import { getTimelineEndS } from './timeline';

export const activeSessionSchema = z.object({
  id: z.string(),
  table: breathTableSchema,
  startedAtMs: z.number(),
  /** The instant of second 0 of the timeline. A pause moves it later by the length of the pause. */
  originMs: z.number(),
  pausedAtMs: z.number().nullable(),
});

export type ActiveSession = z.infer<typeof activeSessionSchema>;

/** iOS truncates notification times to whole seconds, so the timeline is aligned to them. */
function truncateToSecond(timeMs: number): number {
  return timeMs - (timeMs % millisecondsInSecond);
}

export function createActiveSession(id: string, table: BreathTable, nowMs: number): ActiveSession {
  return { id, table, startedAtMs: nowMs, originMs: truncateToSecond(nowMs), pausedAtMs: null };
}

/** Whole seconds of running time. Never negative, even when the phone's clock is set back. */
export function getElapsedS({ originMs, pausedAtMs }: ActiveSession, nowMs: number): number {
  return Math.max(0, Math.floor(((pausedAtMs ?? nowMs) - originMs) / millisecondsInSecond));
}

export function isSessionRunning(session: ActiveSession | null): boolean {
  return session?.pausedAtMs === null;
}

export function isSessionComplete(session: ActiveSession, nowMs: number): boolean {
  return getElapsedS(session, nowMs) >= getTimelineEndS(session.table.rounds);
}

export function toPausedSession(session: ActiveSession, nowMs: number): ActiveSession {
  return { ...session, pausedAtMs: session.pausedAtMs ?? nowMs };
}

export function toResumedSession(session: ActiveSession, nowMs: number): ActiveSession {
  const originMs = truncateToSecond(nowMs) - getElapsedS(session, nowMs) * millisecondsInSecond;
  return { ...session, originMs, pausedAtMs: null };
}
