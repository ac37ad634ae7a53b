interface VersionedRecord {
  id: string;
  updatedAtMs: number;
}

export interface NewerRecords<T> {
  added: T[];
  updated: T[];
}

/** The incoming records that a merge by id applies. The newer edit wins; on a tie the local record stays. */
export function selectNewerRecords<T extends VersionedRecord>(
  localRecords: readonly T[],
  incomingRecords: readonly T[],
): NewerRecords<T> {
  const localById = new Map(localRecords.map((record) => [record.id, record]));
  const newerById = new Map<string, T>();
  for (const record of incomingRecords) {
    const current = newerById.get(record.id) ?? localById.get(record.id);
    if (!current || record.updatedAtMs > current.updatedAtMs) newerById.set(record.id, record);
  }
  const newerRecords = [...newerById.values()];
  return {
    added: newerRecords.filter((record) => !localById.has(record.id)),
    updated: newerRecords.filter((record) => localById.has(record.id)),
  };
}
