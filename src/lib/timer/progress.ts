import type { BreathSession } from './breathSession';

const CHART_SESSION_COUNT = 8;

export interface TrainingProgress {
  doneCount: number;
  longestHoldS: number;
  totalHoldS: number;
  /** The latest sessions with a completed hold, oldest first. */
  chartSessions: BreathSession[];
}

/** `sessions` must be newest first. */
export function summarizeProgress(sessions: readonly BreathSession[]): TrainingProgress {
  return {
    doneCount: sessions.filter(({ state }) => state === 'done').length,
    longestHoldS: sessions.reduce((longestS, session) => Math.max(longestS, session.longestHoldS), 0),
    totalHoldS: sessions.reduce((totalS, session) => totalS + session.totalHoldS, 0),
    chartSessions: sessions
      .filter(({ completedRounds }) => completedRounds > 0)
      .slice(0, CHART_SESSION_COUNT)
      .reverse(),
  };
}
