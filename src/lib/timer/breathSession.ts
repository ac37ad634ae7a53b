import { z } from 'zod';

import { getElapsedS, isSessionComplete, type ActiveSession } from './activeSession';
import {
  createParameterSchema,
  getLongestHoldS,
  getTotalHoldS,
  TABLE_KINDS,
  TABLE_RANGES,
} from './breathTable';
import { countCompletedRounds } from './timeline';

const MAX_ID_LENGTH = 64;

export const breathSessionSchema = z.object({
  id: z
    .string()
    .regex(/^[\w-]+$/)
    .max(MAX_ID_LENGTH),
  startedAt: z.iso.datetime({ precision: 3 }),
  kind: z.enum(TABLE_KINDS),
  rounds: createParameterSchema('roundCount'),
  /** `holdS` and `recoveryS` describe the last round, which is the hardest of a CO2 or O2 table. */
  holdS: createParameterSchema('holdS'),
  recoveryS: createParameterSchema('recoveryS'),
  completedRounds: z.int().min(0).max(TABLE_RANGES.roundCount.max),
  /** `longestHoldS` and `totalHoldS` count completed holds only. */
  longestHoldS: z.int().min(0).max(TABLE_RANGES.holdS.max),
  totalHoldS: z.int().min(0),
  state: z.enum(['done', 'aborted']),
});

/** A session that has ended. A running or paused one is an `ActiveSession`. */
export type BreathSession = z.infer<typeof breathSessionSchema>;

/** The history record of `session` if it ends at `nowMs`. */
export function toBreathSession(session: ActiveSession, nowMs: number): BreathSession {
  const { kind, rounds } = session.table;
  const completedRounds = rounds.slice(0, countCompletedRounds(rounds, getElapsedS(session, nowMs)));
  return {
    id: session.id,
    startedAt: new Date(session.startedAtMs).toISOString(),
    kind,
    rounds: rounds.length,
    ...rounds[rounds.length - 1],
    completedRounds: completedRounds.length,
    longestHoldS: getLongestHoldS(completedRounds),
    totalHoldS: getTotalHoldS(completedRounds),
    state: isSessionComplete(session, nowMs) ? 'done' : 'aborted',
  };
}
