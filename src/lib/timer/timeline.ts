import { getTotalDurationS, type Round } from './breathTable';

const GET_READY_S = 10;

export type PhaseKind = 'ready' | 'hold' | 'recovery';

/** `startS` is inclusive and `endS` exclusive. Both count running time from the start of the session. */
export interface Phase {
  kind: PhaseKind;
  roundIndex: number;
  startS: number;
  endS: number;
}

export function buildPhases(rounds: readonly Round[]): Phase[] {
  const phases: Phase[] = [{ kind: 'ready', roundIndex: 0, startS: 0, endS: GET_READY_S }];
  rounds.forEach(({ holdS, recoveryS }, roundIndex) => {
    const startS = phases[phases.length - 1].endS;
    const holdEndS = startS + holdS;
    phases.push(
      { kind: 'hold', roundIndex, startS, endS: holdEndS },
      { kind: 'recovery', roundIndex, startS: holdEndS, endS: holdEndS + recoveryS },
    );
  });
  return phases;
}

export function getTimelineEndS(rounds: readonly Round[]): number {
  return GET_READY_S + getTotalDurationS(rounds);
}

/** Returns the last index when `elapsedS` is past the end. */
export function findPhaseIndex(phases: readonly Phase[], elapsedS: number): number {
  return phases.findLastIndex((phase) => phase.startS <= elapsedS);
}

/** A round counts once its hold has ended. */
export function countCompletedRounds(rounds: readonly Round[], elapsedS: number): number {
  return buildPhases(rounds).filter((phase) => phase.kind === 'hold' && phase.endS <= elapsedS).length;
}
