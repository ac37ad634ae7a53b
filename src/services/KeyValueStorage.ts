export type StorageEntry = readonly [key: string, value: string];

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** On Android this rejects for a value above about 2 MB. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** One transaction on Android. On iOS the entries are written in order, and some can fail. */
  multiSet(entries: readonly StorageEntry[]): Promise<void>;
  removeItem(key: string): Promise<void>;
}
