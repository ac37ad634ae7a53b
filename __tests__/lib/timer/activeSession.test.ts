import fc from 'fast-check';

import {
  createActiveSession,
  getElapsedS,
  toPausedSession,
  toResumedSession,
} from '../../../src/lib/timer/activeSession';
import { toBreathSession } from '../../../src/lib/timer/breathSession';
import { buildBreathTable } from '../../../src/lib/timer/breathTable';
import { buildTableConfigFixture } from '../../support/timerFixtures';

const START_MS = Date.parse('2027-07-10T06:00:00Z');
const SESSION = createActiveSession('session-1', buildBreathTable(buildTableConfigFixture()), START_MS);

describe('getElapsedS', () => {
  it('excludes the time spent paused', () => {
    const resumedSession = toResumedSession(toPausedSession(SESSION, START_MS + 25_000), START_MS + 600_000);

    expect(getElapsedS(resumedSession, START_MS + 603_000)).toBe(28);
  });

  it('is 0 when the clock is set back before the start', () => {
    expect(getElapsedS(SESSION, START_MS - 60_000)).toBe(0);
  });

  it('resumes at the second of the pause, aligned to a whole second', () => {
    fc.assert(
      fc.property(fc.nat(129_999), fc.nat(10_000_000), (runningMs, pauseMs) => {
        const resumeMs = START_MS + runningMs + pauseMs;
        const resumedSession = toResumedSession(toPausedSession(SESSION, START_MS + runningMs), resumeMs);

        expect(getElapsedS(resumedSession, resumeMs)).toBe(Math.floor(runningMs / 1000));
        expect(resumedSession.originMs % 1000).toBe(0);
      }),
      { seed: 1 },
    );
  });
});

describe('toBreathSession', () => {
  it('records a complete timeline as done', () => {
    expect(toBreathSession(SESSION, START_MS + 130_000)).toEqual({
      id: 'session-1',
      startedAt: '2027-07-10T06:00:00.000Z',
      kind: 'custom',
      rounds: 2,
      holdS: 30,
      recoveryS: 30,
      completedRounds: 2,
      longestHoldS: 30,
      totalHoldS: 60,
      state: 'done',
    });
  });

  it('counts only the completed holds of an aborted session', () => {
    const table = buildBreathTable(buildTableConfigFixture({ kind: 'o2', bestHoldS: 200 }));

    expect(toBreathSession({ ...SESSION, table }, START_MS + 450_000)).toMatchObject({
      completedRounds: 2,
      longestHoldS: 100,
      totalHoldS: 190,
      state: 'aborted',
    });
  });
});
