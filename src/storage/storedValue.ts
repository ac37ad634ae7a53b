import { z } from 'zod';

import type { KeyValueStorage } from '../services/KeyValueStorage';

/** Every key holds `{ "version": n, "data": ... }`, where `data` matches `schema`. */
export interface StoredFormat<T> {
  version: number;
  schema: z.ZodType<T>;
}

export type ReadFailure = 'corrupt' | 'newer_version' | 'read_failed';

export type ReadResult<T> = { status: 'ok'; value: T } | { status: 'missing' } | { status: ReadFailure };

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

export function serializeStoredValue<T>(format: StoredFormat<T>, value: T): string {
  return JSON.stringify({ version: format.version, data: value });
}

function parseStoredValue<T>(format: StoredFormat<T>, text: string): ReadResult<T> {
  try {
    const envelope = envelopeSchema.parse(JSON.parse(text));
    if (envelope.version > format.version) return { status: 'newer_version' };
    return { status: 'ok', value: format.schema.parse(envelope.data) };
  } catch {
    return { status: 'corrupt' };
  }
}

/** Never rejects: a storage error is the `read_failed` status. */
export async function readStoredValue<T>(
  storage: KeyValueStorage,
  key: string,
  format: StoredFormat<T>,
): Promise<ReadResult<T>> {
  try {
    const text = await storage.getItem(key);
    return text === null ? { status: 'missing' } : parseStoredValue(format, text);
  } catch {
    return { status: 'read_failed' };
  }
}
