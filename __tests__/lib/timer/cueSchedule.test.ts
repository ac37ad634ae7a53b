import fc from 'fast-check';

import { createActiveSession, toPausedSession } from '../../../src/lib/timer/activeSession';
import { buildBreathTable, type TableConfig } from '../../../src/lib/timer/breathTable';
import { findDueCue, getCueTimeMs, listNotificationCues } from '../../../src/lib/timer/cueSchedule';
import { buildTableConfigFixture } from '../../support/timerFixtures';

const START_MS = Date.parse('2027-07-10T06:00:00Z');
const IOS_CAPACITY = 64;

function buildSession(overrides: Partial<TableConfig> = {}, startMs = START_MS) {
  return createActiveSession('session-1', buildBreathTable(buildTableConfigFixture(overrides)), startMs);
}

describe('listNotificationCues', () => {
  it('keeps every phase change and drops every warning at a low capacity', () => {
    const cues = listNotificationCues(buildSession({ roundCount: 10 }), START_MS, 25).map(({ cue }) => cue);
    expect(cues).toHaveLength(21);
    expect(cues).not.toContain('warning');
  });

  it('lists each phase change, and a warning 10 s before each hold ends', () => {
    expect(
      listNotificationCues(buildSession(), START_MS, IOS_CAPACITY).map(({ cue, atS }) => `${atS} ${cue}`),
    ).toEqual(['10 hold', '30 warning', '40 recovery', '70 hold', '90 warning', '100 recovery', '130 done']);
  });

  it('has no warning for a 10 s hold', () => {
    const cues = listNotificationCues(buildSession({ roundCount: 1, holdS: 10 }), START_MS, IOS_CAPACITY);

    expect(cues.map(({ cue }) => cue)).toEqual(['hold', 'recovery', 'done']);
  });

  it('omits only the first warning of 20 rounds', () => {
    const cues = listNotificationCues(buildSession({ roundCount: 20 }), START_MS, IOS_CAPACITY).map(
      ({ cue }) => cue,
    );

    expect(cues).toHaveLength(60);
    expect(cues.slice(0, 5)).toEqual(['hold', 'recovery', 'hold', 'warning', 'recovery']);
  });

  it('omits a cue that is due in less than 2 s', () => {
    expect(listNotificationCues(buildSession(), START_MS + 38_001, IOS_CAPACITY)[0].atS).toBe(70);
  });

  it('is empty for a paused session', () => {
    expect(listNotificationCues(toPausedSession(buildSession(), START_MS), START_MS, IOS_CAPACITY)).toEqual(
      [],
    );
  });

  it('keeps every phase change of any table, on whole seconds, within 60 cues', () => {
    const durationS = fc.integer({ min: 10, max: 600 });
    const config = fc.record({
      roundCount: fc.integer({ min: 1, max: 20 }),
      holdS: durationS,
      recoveryS: durationS,
    });
    fc.assert(
      fc.property(config, fc.nat(999), (overrides, offsetMs) => {
        const session = buildSession(overrides, START_MS + offsetMs);
        const cues = listNotificationCues(session, START_MS + offsetMs, IOS_CAPACITY);

        expect(cues.length).toBeLessThanOrEqual(60);
        expect(cues.filter(({ cue }) => cue !== 'warning')).toHaveLength(2 * overrides.roundCount + 1);
        expect(cues.filter((event) => getCueTimeMs(session, event) % 1000 !== 0)).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('findDueCue', () => {
  it.each([
    [9, 10, 'hold'],
    [10, 11, null],
    [10, 10, null],
    [29, 41, 'recovery'],
    [129, 130, 'done'],
  ])('from second %d to second %d returns %s', (previousElapsedS, elapsedS, expectedCue) => {
    expect(findDueCue(buildSession().table.rounds, previousElapsedS, elapsedS)).toBe(expectedCue);
  });
});
