/** Synchronous string storage. */
export type KeyValueStore = {
  getString: (key: string) => string | undefined;
  /** Throws when the write fails. */
  setString: (key: string, value: string) => void;
  /** Can fail without an error, so a caller that depends on the removal reads `key` again. */
  removeKey: (key: string) => void;
  /** Removes every key and erases the old values from the underlying file. Throws on failure. */
  eraseAll: () => void;
};
