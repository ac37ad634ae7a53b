import { Mutex } from 'async-mutex';

import { selectNewerRecords } from '../lib/backup/selectNewerRecords';
import { catchSchema, stampCatch, type Catch, type CatchInput } from '../lib/catches/catch';
import { compareCatches, upsertCatch, type CatchList } from '../lib/catches/catchList';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { readCatchPages, type CatchPages, type UnreadablePage } from './catchPages';

export interface CatchLog {
  catches: CatchList;
  unreadablePages: readonly UnreadablePage[];
}

/** Operations run one at a time, and read the log first if necessary. Each rejects on a storage error. */
export interface CatchRepository {
  /** What storage held after the last operation. `null` until it has been read. */
  getLog(): CatchLog | null;
  /** Reads storage, unless an earlier call read all of it without a storage error. */
  load(): Promise<void>;
  /** Inserts the catch, or replaces the one with its id. */
  save(input: CatchInput, nowMs: number): Promise<Catch>;
  remove(id: string): Promise<void>;
  /** Merges valid records by id and keeps their timestamps. The newer edit wins. */
  merge(records: readonly Catch[]): Promise<void>;
}

export function createCatchRepository(storage: KeyValueStorage): CatchRepository {
  const mutex = new Mutex();
  let loadedPages: CatchPages | null = null;
  let catches: CatchList = [];

  function rebuildList(pages: CatchPages): void {
    catches = pages.listCatches().sort(compareCatches);
  }

  async function loadPages(): Promise<CatchPages> {
    loadedPages = await readCatchPages(storage);
    rebuildList(loadedPages);
    return loadedPages;
  }

  function runWithPages<T>(operation: (pages: CatchPages) => Promise<T>): Promise<T> {
    return mutex.runExclusive(async () => operation(loadedPages ?? (await loadPages())));
  }

  return {
    getLog: () => loadedPages && { catches, unreadablePages: loadedPages.unreadablePages },
    load: () =>
      mutex.runExclusive(async () => {
        const hasFailedRead = loadedPages?.unreadablePages.some((page) => page.readFailure === 'read_failed');
        if (!loadedPages || hasFailedRead) await loadPages();
      }),
    save: (input, nowMs) =>
      runWithPages(async (pages) => {
        const previous = pages.findCatch(input.id);
        // Validation before the write keeps an invalid record from making its page unreadable.
        const record = catchSchema.parse(stampCatch(input, previous, nowMs));
        await pages.writeCatches([record]);
        catches = upsertCatch(catches, record, previous);
        return record;
      }),
    remove: (id) =>
      runWithPages(async (pages) => {
        await pages.removeCatch(id);
        catches = catches.filter((record) => record.id !== id);
      }),
    merge: (records) =>
      runWithPages(async (pages) => {
        const { added, updated } = selectNewerRecords(catches, records);
        try {
          await pages.writeCatches([...added, ...updated]);
        } finally {
          rebuildList(pages);
        }
      }),
  };
}
