import type { Catch } from '../../src/lib/catches/catch';
import { compareCatches } from '../../src/lib/catches/catchList';

/** 08:00 in Cyprus on 10 July 2027, one hour before the default time of the fake clock. */
export const FIXTURE_TIME_MS = Date.parse('2027-07-10T05:00:00Z');

export function buildCatchFixture(overrides: Partial<Catch> = {}): Catch {
  return {
    id: 'catch-1',
    speciesId: 'diplodus-sargus',
    lengthMm: 300,
    weightGrams: 500,
    isWeightEstimated: false,
    sizeVerdict: 'ok',
    minSizeMm: 230,
    spotId: null,
    spotName: null,
    position: null,
    note: '',
    caughtAtMs: FIXTURE_TIME_MS,
    createdAtMs: FIXTURE_TIME_MS,
    updatedAtMs: FIXTURE_TIME_MS,
    ...overrides,
  };
}

/** A sorted list with the ids `catch-1`, `catch-2` and so on, by default caught one second apart in that order. */
export function buildCatchListFixture(overridesList: readonly Partial<Catch>[]): Catch[] {
  return overridesList
    .map((overrides, index) =>
      buildCatchFixture({
        id: `catch-${index + 1}`,
        caughtAtMs: FIXTURE_TIME_MS + index * 1000,
        ...overrides,
      }),
    )
    .sort(compareCatches);
}
