import { millisecondsInDay } from 'date-fns/constants';

import { createActiveSession } from '../../src/lib/timer/activeSession';
import { toBreathSession } from '../../src/lib/timer/breathSession';
import { buildBreathTable, DEFAULT_TABLE_CONFIG } from '../../src/lib/timer/breathTable';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { createBreathSessionRepository } from '../../src/storage/breathSessionRepository';

const BEST_HOLDS_S = [100, 105, 105, 115, 110, 125, 130, 140];
const SESSION_INTERVAL_MS = 3 * millisecondsInDay;

/** Stores a few weeks of O2 tables. Repeating it duplicates nothing. */
export async function seedSampleBreathSessions(storage: KeyValueStorage, nowMs: number): Promise<void> {
  const sessions = BEST_HOLDS_S.map((bestHoldS, index) => {
    const table = buildBreathTable({ ...DEFAULT_TABLE_CONFIG, kind: 'o2', bestHoldS });
    const startedAtMs = nowMs - (BEST_HOLDS_S.length - index) * SESSION_INTERVAL_MS;
    return toBreathSession(createActiveSession(`sample-${index}`, table, startedAtMs), nowMs);
  });
  await createBreathSessionRepository(storage).addSessions(sessions);
}
