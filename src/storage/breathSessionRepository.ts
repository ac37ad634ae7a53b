import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { breathSessionSchema, type BreathSession } from '../lib/timer/breathSession';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { createDocumentRepository, type DocumentRepository } from './documentRepository';

const KEY_PREFIX = 'timer/history/';
const MONTH_KEY_LENGTH = `${KEY_PREFIX}YYYY-MM`.length;
/** A session takes at most 260 bytes, so a full month stays below the 2 MB that Android can read. */
const MAX_SESSIONS_PER_MONTH = 5000;

const monthSchema = z.array(breathSessionSchema).max(MAX_SESSIONS_PER_MONTH);

export interface BreathHistory {
  /** Newest first. */
  sessions: BreathSession[];
  /** False when some stored sessions could not be read. */
  isComplete: boolean;
}

export interface BreathSessionRepository {
  /** Never rejects. */
  loadHistory(): Promise<BreathHistory>;
  /** Skips sessions that are already stored. Resolves to the number added; rejects when a write fails. */
  addSessions(sessions: readonly BreathSession[]): Promise<number>;
  deleteSession(session: BreathSession): Promise<void>;
}

function getMonthKey(session: BreathSession): string {
  return `${KEY_PREFIX}${session.startedAt}`.slice(0, MONTH_KEY_LENGTH);
}

function groupByMonthKey(sessions: readonly BreathSession[]): Map<string, BreathSession[]> {
  const sessionsByKey = new Map<string, BreathSession[]>();
  for (const session of sessions) {
    const key = getMonthKey(session);
    const monthSessions = sessionsByKey.get(key) ?? [];
    monthSessions.push(session);
    sessionsByKey.set(key, monthSessions);
  }
  return sessionsByKey;
}

/** Stores one document per UTC month of `startedAt`. */
export function createBreathSessionRepository(storage: KeyValueStorage): BreathSessionRepository {
  const mutex = new Mutex();

  function openMonth(key: string): DocumentRepository<BreathSession[]> {
    return createDocumentRepository(storage, { key, version: 1, schema: monthSchema, defaultValue: [] });
  }

  async function readAllMonths(): Promise<BreathHistory> {
    const historyKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const monthKeys = [...new Set(historyKeys.map((key) => key.slice(0, MONTH_KEY_LENGTH)))];
    const months = await Promise.all(monthKeys.map((key) => openMonth(key).load()));
    // A month has a second key only when it continues after a corrupt value.
    const hasCorruptValue = historyKeys.length > monthKeys.length;
    return {
      sessions: months
        .flatMap((month) => month.value)
        .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt)),
      isComplete: !hasCorruptValue && months.every((month) => month.readFailure === null),
    };
  }

  async function mergeSessions(sessions: readonly BreathSession[]): Promise<number> {
    let addedCount = 0;
    for (const [key, newSessions] of groupByMonthKey(sessions)) {
      await openMonth(key).update((storedSessions) => {
        const sessionsById = new Map(
          [...newSessions, ...storedSessions].map((session) => [session.id, session]),
        );
        addedCount += sessionsById.size - storedSessions.length;
        return [...sessionsById.values()];
      });
    }
    return addedCount;
  }

  return {
    loadHistory: () => mutex.runExclusive(readAllMonths).catch(() => ({ sessions: [], isComplete: false })),
    addSessions: (sessions) => mutex.runExclusive(() => mergeSessions(sessions)),
    deleteSession: (session) =>
      mutex.runExclusive(async () => {
        await openMonth(getMonthKey(session)).update((sessions) =>
          sessions.filter(({ id }) => id !== session.id),
        );
      }),
  };
}
