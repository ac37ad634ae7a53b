import type { BreathSession } from '../../src/lib/timer/breathSession';
import type { TableConfig } from '../../src/lib/timer/breathTable';

export function buildTableConfigFixture(overrides: Partial<TableConfig> = {}): TableConfig {
  return { kind: 'custom', roundCount: 2, holdS: 30, recoveryS: 30, bestHoldS: null, ...overrides };
}

export function buildBreathSessionFixture(overrides: Partial<BreathSession> = {}): BreathSession {
  return {
    id: 'session-1',
    startedAt: '2027-07-08T16:00:00.000Z',
    kind: 'custom',
    rounds: 2,
    holdS: 30,
    recoveryS: 30,
    completedRounds: 2,
    longestHoldS: 30,
    totalHoldS: 60,
    state: 'done',
    ...overrides,
  };
}
