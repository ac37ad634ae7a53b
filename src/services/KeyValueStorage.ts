export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** On Android this rejects for a value above about 2 MB. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
