import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { FORECAST_FIELDS, type ForecastColumn, type SpotForecast } from '../lib/forecast/spotForecast';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { readStoredValue, serializeStoredValue, type StoredFormat } from './storedValue';

const KEY_PREFIX = 'forecast/';

/** The cache holds about 150,000 numbers, and `z.array` would allocate a result for each at start-up. */
function isForecastColumn(column: unknown): boolean {
  if (!Array.isArray(column)) return false;
  const hourCount = column.length;
  for (let hourIndex = 0; hourIndex < hourCount; hourIndex++) {
    const value: unknown = column[hourIndex];
    if (typeof value !== 'number' && value !== null) return false;
  }
  return true;
}

const FORECAST_FORMAT: StoredFormat<SpotForecast> = {
  version: 1,
  schema: z.object({
    spotId: z.string(),
    requestPosition: z.object({ lat: z.number(), lon: z.number() }),
    fetchedAtMs: z.number(),
    startMs: z.int(),
    columns: z.record(z.enum(FORECAST_FIELDS), z.custom<ForecastColumn>(isForecastColumn)),
  }),
};

const VERSION_ONLY_FORMAT: StoredFormat<unknown> = { version: FORECAST_FORMAT.version, schema: z.unknown() };

export interface ForecastRepository {
  /** Every readable forecast. Never rejects: what cannot be read is fetched again. */
  loadAll(): Promise<SpotForecast[]>;
  /** Replaces a corrupt entry, but rejects when the entry has, or may have, a newer format version. */
  save(forecast: SpotForecast): Promise<void>;
  remove(spotId: string): Promise<void>;
}

/** One key per spot, which keeps each value far below Android's 2 MB read limit. */
export function createForecastRepository(storage: KeyValueStorage): ForecastRepository {
  const writeMutex = new Mutex();

  return {
    async loadAll() {
      const allKeys = await storage.getAllKeys().catch(() => []);
      const keys = allKeys.filter((key) => key.startsWith(KEY_PREFIX));
      const results = await Promise.all(keys.map((key) => readStoredValue(storage, key, FORECAST_FORMAT)));
      return results.flatMap((result) => (result.status === 'ok' ? result.value : []));
    },
    save: (forecast) =>
      writeMutex.runExclusive(async () => {
        const key = KEY_PREFIX + forecast.spotId;
        const { status } = await readStoredValue(storage, key, VERSION_ONLY_FORMAT);
        if (status === 'newer_version' || status === 'read_failed') {
          throw new Error(`Forecast entry is not writable: key=${key}, status=${status}`);
        }
        await storage.setItem(key, serializeStoredValue(FORECAST_FORMAT, forecast));
      }),
    remove: (spotId) => writeMutex.runExclusive(() => storage.removeItem(KEY_PREFIX + spotId)),
  };
}
