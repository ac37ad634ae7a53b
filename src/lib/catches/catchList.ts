import { getDayStartMs } from '../time/cyprusTime';
import type { Catch } from './catch';

/** Catches in `compareCatches` order, newest first. The order makes range queries a binary search. */
export type CatchList = readonly Catch[];

export function compareCatches(first: Catch, second: Catch): number {
  return (
    second.caughtAtMs - first.caughtAtMs ||
    second.createdAtMs - first.createdAtMs ||
    Number(second.id > first.id) - Number(second.id < first.id)
  );
}

/** The index of the first catch that satisfies `predicate`, which must hold for all later ones too. */
function findPartitionIndex(catches: CatchList, predicate: (record: Catch) => boolean): number {
  let lowIndex = 0;
  let highIndex = catches.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(catches[middleIndex])) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

function findSortedIndex(catches: CatchList, record: Catch): number {
  return findPartitionIndex(catches, (other) => compareCatches(other, record) >= 0);
}

/** A copy of `catches` with `record` inserted and `previous`, a member of `catches`, removed. */
export function upsertCatch(catches: CatchList, record: Catch, previous: Catch | undefined): CatchList {
  const updatedCatches = catches.slice();
  if (previous) updatedCatches.splice(findSortedIndex(updatedCatches, previous), 1);
  updatedCatches.splice(findSortedIndex(updatedCatches, record), 0, record);
  return updatedCatches;
}

/** The catches from `startMs`, inclusive, to `endMs`, exclusive. */
export function selectCatchesBetween(catches: CatchList, startMs: number, endMs: number): CatchList {
  return catches.slice(
    findPartitionIndex(catches, (record) => record.caughtAtMs < endMs),
    findPartitionIndex(catches, (record) => record.caughtAtMs < startMs),
  );
}

export function selectDayCatches(catches: CatchList, timeMs: number): CatchList {
  return selectCatchesBetween(catches, getDayStartMs(timeMs), getDayStartMs(timeMs, 1));
}

export function countCatchDays(catches: CatchList): number {
  let dayCount = 0;
  let dayStartMs = Infinity;
  for (const { caughtAtMs } of catches) {
    if (caughtAtMs < dayStartMs) {
      dayStartMs = getDayStartMs(caughtAtMs);
      dayCount += 1;
    }
  }
  return dayCount;
}

export function listRecentSpeciesIds(catches: CatchList, maxCount: number): string[] {
  const speciesIds = new Set<string>();
  for (const record of catches) {
    if (speciesIds.size === maxCount) break;
    speciesIds.add(record.speciesId);
  }
  return [...speciesIds];
}

export function sumWeightGrams(catches: readonly Catch[]): number {
  return catches.reduce((totalGrams, record) => totalGrams + record.weightGrams, 0);
}
