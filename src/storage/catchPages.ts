import { z } from 'zod';

import { catchSchema, type Catch } from '../lib/catches/catch';
import { getMonthKey } from '../lib/catches/monthKey';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { readStoredValue, serializeStoredValue, type ReadFailure, type StoredFormat } from './storedValue';

/** A catch serialises to less than 11 KB, so a full page stays below Android's 2 MB read limit. */
const MAX_CATCHES_PER_PAGE = 100;
const KEY_PREFIX = 'catches/';
const PAGE_KEY_PATTERN = /^catches\/\d{4}-\d{2}\/\d+$/;
const PAGE_FORMAT: StoredFormat<Catch[]> = { version: 1, schema: z.array(catchSchema) };

/** The catches under one storage key, by id. */
type Page = Map<string, Catch>;

export interface UnreadablePage {
  monthKey: string;
  readFailure: ReadFailure;
}

/** The stored catches, one page a month and further pages for a full month. Calls must not overlap. */
export interface CatchPages {
  unreadablePages: readonly UnreadablePage[];
  findCatch(id: string): Catch | undefined;
  listCatches(): Catch[];
  /** Ids must be distinct. On rejection, the pages written so far stay written. */
  writeCatches(records: readonly Catch[]): Promise<void>;
  removeCatch(id: string): Promise<void>;
}

function getPageMonthKey(pageKey: string): string {
  return pageKey.split('/')[1];
}

/**
 * Reads every page. A page that cannot be read is never written: its month continues on another page.
 *
 * Writes to two keys are not atomic on iOS, so a move between months writes the new copy before it removes
 * the old one. An interruption leaves two copies, of which the one with the greater `updatedAtMs` counts.
 */
export async function readCatchPages(storage: KeyValueStorage): Promise<CatchPages> {
  const pagesByKey = new Map<string, Page>();
  const failuresByKey = new Map<string, ReadFailure>();
  /** The stored copies of each catch, oldest edit first. */
  const copiesById = new Map<string, { pageKey: string; record: Catch }[]>();

  function indexCopy(pageKey: string, record: Catch): void {
    const copies = copiesById.get(record.id)?.filter((copy) => copy.pageKey !== pageKey) ?? [];
    copies.push({ pageKey, record });
    copies.sort((first, second) => first.record.updatedAtMs - second.record.updatedAtMs);
    copiesById.set(record.id, copies);
  }

  async function writePage(pageKey: string, page: Page): Promise<void> {
    if (page.size === 0) await storage.removeItem(pageKey);
    else await storage.setItem(pageKey, serializeStoredValue(PAGE_FORMAT, [...page.values()]));
    pagesByKey.set(pageKey, page);
  }

  /** Removes the oldest copy first, so that a failure never makes an outdated copy the current one. */
  async function removeCopies(id: string, retainedCount: number): Promise<void> {
    const copies = copiesById.get(id) ?? [];
    while (copies.length > retainedCount) {
      const page = new Map(pagesByKey.get(copies[0].pageKey));
      page.delete(id);
      await writePage(copies[0].pageKey, page);
      copies.shift();
    }
  }

  /** Assigns each record to the page of its month that already holds it, or else to the first with room. */
  function assignPages(records: readonly Catch[]): Map<string, Page> {
    const changedPages = new Map<string, Page>();
    const pageIndexByMonth = new Map<string, number>();

    function findWritableKey(monthKey: string): string {
      for (let pageIndex = pageIndexByMonth.get(monthKey) ?? 0; ; pageIndex += 1) {
        const pageKey = `${KEY_PREFIX}${monthKey}/${pageIndex}`;
        const catchCount = (changedPages.get(pageKey) ?? pagesByKey.get(pageKey))?.size ?? 0;
        if (catchCount < MAX_CATCHES_PER_PAGE && !failuresByKey.has(pageKey)) {
          pageIndexByMonth.set(monthKey, pageIndex);
          return pageKey;
        }
      }
    }

    for (const record of records) {
      const monthKey = getMonthKey(record.caughtAtMs);
      const storedCopy = copiesById
        .get(record.id)
        ?.find((copy) => getPageMonthKey(copy.pageKey) === monthKey);
      const pageKey = storedCopy?.pageKey ?? findWritableKey(monthKey);
      const page = changedPages.get(pageKey) ?? new Map(pagesByKey.get(pageKey));
      changedPages.set(pageKey, page.set(record.id, record));
    }
    return changedPages;
  }

  const pageKeys = (await storage.getAllKeys()).filter((key) => PAGE_KEY_PATTERN.test(key));
  await Promise.all(
    pageKeys.map(async (pageKey) => {
      const result = await readStoredValue(storage, pageKey, PAGE_FORMAT);
      if (result.status === 'ok') {
        pagesByKey.set(pageKey, new Map(result.value.map((record) => [record.id, record])));
        result.value.forEach((record) => indexCopy(pageKey, record));
      } else if (result.status !== 'missing') {
        failuresByKey.set(pageKey, result.status);
      }
    }),
  );

  return {
    unreadablePages: [...failuresByKey].map(([pageKey, readFailure]) => ({
      monthKey: getPageMonthKey(pageKey),
      readFailure,
    })),
    findCatch: (id) => copiesById.get(id)?.at(-1)?.record,
    listCatches: () => [...copiesById.values()].flatMap((copies) => copies.at(-1)?.record ?? []),
    async writeCatches(records) {
      for (const [pageKey, page] of assignPages(records)) {
        const previousPage = pagesByKey.get(pageKey);
        await writePage(pageKey, page);
        page.forEach((record, id) => {
          if (record !== previousPage?.get(id)) indexCopy(pageKey, record);
        });
      }
      try {
        for (const record of records) await removeCopies(record.id, 1);
      } catch {
        // The records are saved. An outdated copy is ignored on read and removed by the next write of its id.
      }
    },
    removeCatch: (id) => removeCopies(id, 0),
  };
}
