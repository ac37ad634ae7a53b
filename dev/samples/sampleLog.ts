import { randomLcg } from 'd3-random';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { findSpecies } from '../../src/data/species/speciesCatalog';
import { SPOTS } from '../../src/data/spots';
import type { Catch } from '../../src/lib/catches/catch';
import { getSpotLocation } from '../../src/lib/catches/catchLocation';
import { getUsualExpiryDate } from '../../src/lib/catches/licence';
import { checkSize } from '../../src/lib/catches/sizeVerdict';
import { estimateWeightGrams } from '../../src/lib/catches/weightEstimate';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { createCatchRepository } from '../../src/storage/catchRepository';
import { createDocumentRepository } from '../../src/storage/documentRepository';
import { LICENCE_DOCUMENT } from '../../src/storage/licenceDocument';

type SampleFish = readonly [speciesId: string, lengthCm: number];

const PREVIEW_CATCH_COUNT = 120;
const CATCH_INTERVAL_MS = 35 * millisecondsInMinute;
const MAX_CATCHES_PER_DIVE = 5;
const NOTES = [
  'Under a ledge at 14 m',
  'Καρτέρι στα 9 μέτρα, θολό νερό',
  'In the white water, "first light"',
];

/** Newest first. They show the extra fish and an undersize one. */
const LATEST_DIVES: readonly (readonly SampleFish[])[] = [
  [
    ['epinephelus-marginatus', 61],
    ['diplodus-sargus', 38],
    ['pterois-miles', 34],
  ],
  [
    ['diplodus-sargus', 21],
    ['sparisoma-cretense', 31],
  ],
];

const TYPICAL_FISH: readonly SampleFish[] = [
  ['diplodus-sargus', 25],
  ['pterois-miles', 24],
  ['sparisoma-cretense', 24],
  ['siganus-rivulatus', 17],
  ['mugil-cephalus', 35],
  ['sphyraena-viridensis', 62],
  ['seriola-dumerili', 58],
  ['epinephelus-costae', 46],
];

/** A seeded log, newest first, whose latest dive ended shortly before `nowMs`. */
export function buildSampleCatches(nowMs: number, catchCount: number, maxDaysBetweenDives = 12): Catch[] {
  const getRandom = randomLcg(7);
  const getRandomInt = (limit: number): number => Math.floor(getRandom() * limit);
  const catches: Catch[] = [];

  function buildRandomDive(): SampleFish[] {
    return Array.from({ length: 1 + getRandomInt(MAX_CATCHES_PER_DIVE) }, () => {
      const [speciesId, lengthCm] = TYPICAL_FISH[getRandomInt(TYPICAL_FISH.length)];
      return [speciesId, lengthCm + getRandomInt(10)];
    });
  }

  for (let diveIndex = 0, diveEndMs = nowMs; catches.length < catchCount; diveIndex += 1) {
    const location = getSpotLocation(SPOTS[getRandomInt(SPOTS.length)]);
    for (const [fishIndex, [speciesId, lengthCm]] of (
      LATEST_DIVES[diveIndex] ?? buildRandomDive()
    ).entries()) {
      const species = findSpecies(speciesId)!;
      const lengthMm = lengthCm * 10;
      const caughtAtMs = diveEndMs - (fishIndex + 1) * CATCH_INTERVAL_MS;
      catches.push({
        id: `sample-${catches.length}`,
        speciesId,
        lengthMm,
        weightGrams: estimateWeightGrams(species, lengthMm)!,
        isWeightEstimated: diveIndex > 0 && getRandom() < 0.2,
        ...checkSize(species, lengthMm),
        ...location,
        note: NOTES[getRandomInt(4 * NOTES.length)] ?? '',
        caughtAtMs,
        createdAtMs: caughtAtMs,
        updatedAtMs: caughtAtMs,
      });
    }
    diveEndMs -= (1 + getRandomInt(maxDaysBetweenDives)) * millisecondsInDay;
  }
  return catches.slice(0, catchCount);
}

/** Stores several months of catches and a licence. Repeating it duplicates nothing. */
export async function seedSampleLog(storage: KeyValueStorage, nowMs: number): Promise<void> {
  await createCatchRepository(storage).merge(buildSampleCatches(nowMs, PREVIEW_CATCH_COUNT));
  await createDocumentRepository(storage, LICENCE_DOCUMENT).update((licence) =>
    licence.updatedAtMs > 0
      ? licence
      : { number: 'SAMPLE-0427', expiresOn: getUsualExpiryDate(nowMs), updatedAtMs: nowMs },
  );
}
