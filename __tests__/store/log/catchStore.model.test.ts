import { isDeepStrictEqual } from 'node:util';

import { randomLcg } from 'd3-random';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import type { Catch } from '../../../src/lib/catches/catch';
import { createCatchStore } from '../../../src/store/log/catchStore';
import { buildCatchFixture, FIXTURE_TIME_MS } from '../../support/buildCatchFixture';

const OPERATION_COUNT = Number(process.env.MODEL_OPERATION_COUNT ?? 500);
const WRITE_FAILURE_RATE = 0.2;
const READ_FAILURE_RATE = 0.3;
const CATCH_PERIOD_MS = 60 * millisecondsInDay;
const FOREIGN_ENTRIES = [
  ['catches/2027-06/0', '{"version":2,"data":"newer"}'],
  ['catches/2027-07/1', '{"version":1,"data":[{"id":"trunc'],
] as const;

/** Runs operations on a real store, and records in `expectedById` what the store has acknowledged. */
function createSimulation(seed: number) {
  const getRandom = randomLcg(seed);
  const getRandomInt = (limit: number) => Math.floor(getRandom() * limit);
  const pickRandom = <T>(items: readonly T[]): T | undefined => items[getRandomInt(items.length)];

  const storage = createFakeStorage();
  FOREIGN_ENTRIES.forEach(([key, value]) => storage.entries.set(key, value));
  storage.shouldFailWrite = () => getRandom() < WRITE_FAILURE_RATE;
  // The clock jumps in both directions.
  const clock = { getNowMs: () => FIXTURE_TIME_MS + getRandomInt(millisecondsInMinute) };

  const expectedById = new Map<string, Catch>();
  let store = createCatchStore({ storage, clock });
  let backup: Catch[] = [];
  let recordCount = 0;
  let rejectionCount = 0;

  function buildRecord(id = `catch-${recordCount}`): Catch {
    recordCount += 1;
    const caughtAtMs = FIXTURE_TIME_MS - getRandomInt(CATCH_PERIOD_MS);
    return buildCatchFixture({ id, caughtAtMs, note: `revision ${recordCount}` });
  }

  function countRejection(error: Error): void {
    if (!error.message.startsWith('Injected')) throw error;
    rejectionCount += 1;
  }

  async function saveRecord(input: Catch): Promise<void> {
    await store
      .getState()
      .saveCatch(input)
      .then(({ createdAtMs, updatedAtMs }) => {
        expectedById.set(input.id, { ...input, createdAtMs, updatedAtMs });
      }, countRejection);
  }

  const addCatch = () => saveRecord(buildRecord());
  const editCatch = () => saveRecord(buildRecord(pickRandom(store.getState().catches)?.id));

  async function overlapWrites(): Promise<void> {
    await Promise.all([addCatch(), editCatch(), deleteCatch(), editCatch()]);
  }

  async function deleteCatch(): Promise<void> {
    const id = pickRandom(store.getState().catches)?.id ?? 'absent';
    await store
      .getState()
      .deleteCatch(id)
      .then(() => expectedById.delete(id), countRejection);
  }

  async function createBackup(): Promise<void> {
    const editsFromAnotherPhone = [...expectedById.values()].map((record) =>
      getRandom() < 0.02 ? { ...buildRecord(record.id), updatedAtMs: record.updatedAtMs + 1 } : record,
    );
    backup = [...editsFromAnotherPhone, buildRecord()];
  }

  async function restoreBackup(): Promise<void> {
    const isAcknowledged = await store
      .getState()
      .mergeCatches(backup)
      .then(() => true, countRejection);
    // A rejected restore may apply any subset of its newer records.
    const listedRecords = new Set(store.getState().catches);
    for (const record of backup) {
      const isNewer = record.updatedAtMs > (expectedById.get(record.id)?.updatedAtMs ?? -1);
      if (isNewer && (isAcknowledged || listedRecords.has(record))) expectedById.set(record.id, record);
    }
  }

  async function restartApp(): Promise<void> {
    store = createCatchStore({ storage, clock });
    storage.shouldFailRead = () => getRandom() < READ_FAILURE_RATE;
    await addCatch();
    storage.shouldFailRead = () => false;
    await store.getState().load();
  }

  const writes = [addCatch, editCatch, deleteCatch];
  const operations = [...writes, ...writes, addCatch, overlapWrites, createBackup, restoreBackup, restartApp];

  return {
    storage,
    runRandomOperation: () => pickRandom(operations)!(),
    getRejectionCount: () => rejectionCount,
    findViolations() {
      const { catches } = store.getState();
      const listedIds = new Set(catches.map((record) => record.id));
      return {
        lost: [...expectedById.keys()].filter((id) => !listedIds.has(id)),
        unexpected: catches.filter((record) => !isDeepStrictEqual(record, expectedById.get(record.id))),
        duplicateCount: catches.length - listedIds.size,
        unsorted: catches.filter((record, index) => record.caughtAtMs < catches[index + 1]?.caughtAtMs),
      };
    },
  };
}

it.each([1, 2, 3])(
  `loses and duplicates no acknowledged catch in ${OPERATION_COUNT} operations with storage failures, seed %d`,
  async (seed) => {
    const simulation = createSimulation(seed);
    for (let operationIndex = 0; operationIndex < OPERATION_COUNT; operationIndex += 1) {
      await simulation.runRandomOperation();
      expect(simulation.findViolations()).toEqual({
        lost: [],
        unexpected: [],
        duplicateCount: 0,
        unsorted: [],
      });
    }
    expect(simulation.getRejectionCount()).toBeGreaterThan(OPERATION_COUNT / 10);
    FOREIGN_ENTRIES.forEach(([key, value]) => expect(simulation.storage.entries.get(key)).toBe(value));
  },
);
