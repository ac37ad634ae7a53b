import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Translate } from '../../i18n/translate';
import {
  createActiveSession,
  getElapsedS,
  isSessionComplete,
  toPausedSession,
  toResumedSession,
  type ActiveSession,
} from '../../lib/timer/activeSession';
import { toBreathSession, type BreathSession } from '../../lib/timer/breathSession';
import { buildBreathTable, type TableConfig } from '../../lib/timer/breathTable';
import type { Services } from '../../services/Services';
import { createBreathSessionRepository, type BreathHistory } from '../../storage/breathSessionRepository';
import { createDocumentRepository } from '../../storage/documentRepository';
import { TIMER_SNAPSHOT_DOCUMENT, type TimerSnapshot } from '../../storage/timerDocuments';
import { createCueScheduler } from './cueScheduler';

export interface TimerState extends TimerSnapshot {
  isLoaded: boolean;
  elapsedS: number;
  /** The session whose summary the user has not dismissed yet. */
  endedSession: BreathSession | null;
  hasSaveFailed: boolean;
  hasSchedulingFailed: boolean;
  /** Restores a session that was active when the app was killed, or ends it if its time has passed. */
  load(): Promise<void>;
  startSession(tableConfig: TableConfig): Promise<void>;
  pauseSession(): Promise<void>;
  resumeSession(): Promise<void>;
  /** Saves the session as aborted, or as done when its timeline is complete. */
  endSession(): Promise<void>;
  /** Derives `elapsedS` from the clock, and ends a session whose timeline is complete. */
  syncWithClock(): Promise<void>;
  dismissSummary(): void;
  /** Writes ended sessions to the history, then the snapshot. A failure sets `hasSaveFailed`. */
  saveSessions(): Promise<void>;
  loadHistory(): Promise<BreathHistory>;
  addToHistory(sessions: readonly BreathSession[]): Promise<number>;
  deleteFromHistory(session: BreathSession): Promise<void>;
}

export type TimerStore = StoreApi<TimerState>;

export function createTimerStore(services: Services, getTranslate: () => Translate): TimerStore {
  const { clock, notifier, storage } = services;
  const snapshotRepository = createDocumentRepository(storage, TIMER_SNAPSHOT_DOCUMENT);
  const historyRepository = createBreathSessionRepository(storage);
  const cueScheduler = createCueScheduler(services, getTranslate);
  const saveMutex = new Mutex();

  return createStore<TimerState>((set, get) => {
    async function setActiveSession(activeSession: ActiveSession | null): Promise<void> {
      set({ activeSession, elapsedS: activeSession ? getElapsedS(activeSession, clock.getNowMs()) : 0 });
      await Promise.all([
        cueScheduler
          .replaceCues(activeSession)
          .then((isScheduled) => set({ hasSchedulingFailed: !isScheduled })),
        get().saveSessions(),
      ]);
    }

    async function transformActiveSession(transform: typeof toPausedSession): Promise<void> {
      const { activeSession } = get();
      if (activeSession) await setActiveSession(transform(activeSession, clock.getNowMs()));
    }

    async function writeHistory(): Promise<void> {
      const sessions = get().unsavedSessions;
      await historyRepository.addSessions(sessions);
      set({
        unsavedSessions: get().unsavedSessions.filter((session) => !sessions.includes(session)),
        hasSaveFailed: false,
      });
    }

    async function writeSnapshot(): Promise<void> {
      const { activeSession, unsavedSessions, isNotificationDenied } = get();
      // Without a snapshot the timer still runs; it only cannot be restored after a kill.
      await snapshotRepository
        .update(() => ({ activeSession, unsavedSessions, isNotificationDenied }))
        .catch(() => undefined);
    }

    return {
      ...TIMER_SNAPSHOT_DOCUMENT.defaultValue,
      isLoaded: false,
      elapsedS: 0,
      endedSession: null,
      hasSaveFailed: false,
      hasSchedulingFailed: false,
      async load() {
        if (get().isLoaded) return;
        const { value: snapshot } = await snapshotRepository.load();
        const { activeSession, unsavedSessions } = snapshot;
        set({ ...snapshot, isLoaded: true });
        if (activeSession && isSessionComplete(activeSession, clock.getNowMs())) await get().endSession();
        else if (activeSession || unsavedSessions.length > 0) await setActiveSession(activeSession);
        else await cueScheduler.replaceCues(null);
      },
      async startSession(tableConfig) {
        // The countdown starts after the answer, so the system prompt never covers the first hold.
        const isPermitted = await notifier.requestPermission().catch(() => false);
        if (get().activeSession) return;
        set({ isNotificationDenied: !isPermitted, endedSession: null });
        const table = buildBreathTable(tableConfig);
        await setActiveSession(createActiveSession(services.createId(), table, clock.getNowMs()));
      },
      pauseSession: () => transformActiveSession(toPausedSession),
      resumeSession: () => transformActiveSession(toResumedSession),
      async endSession() {
        const { activeSession, unsavedSessions } = get();
        if (!activeSession) return;
        const endedSession = toBreathSession(activeSession, clock.getNowMs());
        set({ endedSession, unsavedSessions: [...unsavedSessions, endedSession] });
        await setActiveSession(null);
      },
      async syncWithClock() {
        const { activeSession } = get();
        if (!activeSession) return;
        if (isSessionComplete(activeSession, clock.getNowMs())) await get().endSession();
        else set({ elapsedS: getElapsedS(activeSession, clock.getNowMs()) });
      },
      dismissSummary: () => set({ endedSession: null }),
      saveSessions: () =>
        saveMutex.runExclusive(async () => {
          await writeHistory().catch(() => set({ hasSaveFailed: true }));
          await writeSnapshot();
        }),
      loadHistory: historyRepository.loadHistory,
      addToHistory: historyRepository.addSessions,
      deleteFromHistory: historyRepository.deleteSession,
    };
  });
}
