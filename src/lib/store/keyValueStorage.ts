export interface KeyValueStorage {
  getString(key: string): string | undefined;
  /** Durable once it returns. Throws, and keeps the previous value, when storage is full. */
  setString(key: string, value: string): void;
  removeKey(key: string): void;
  listKeys(): string[];
  /** Calls `listener` after another browser tab has changed any key. */
  addExternalChangeListener(listener: () => void): void;
}
