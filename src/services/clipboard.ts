export type Clipboard = {
  /** Resolves to an empty string when the clipboard holds no text or access is denied. */
  readText: () => Promise<string>;
  writeText: (text: string) => Promise<void>;
};
