/**
 * The app's private directories. `attachments` and `snapshots` are durable. `temporary` is in the
 * cache and holds generated packets, exports and every copy that a picker or printer returns.
 */
export type AppDirectory = 'attachments' | 'snapshots' | 'temporary';

export type FileReader = {
  sizeBytes: number;
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes: (offset: number, byteCount: number) => Uint8Array;
  close: () => void;
};

export type FileWriter = {
  appendBytes: (bytes: Uint8Array) => void;
  close: () => void;
};

/** Every `uri` is absolute and valid only until the app exits. Operations throw or reject on failure. */
export type FileStore = {
  getFileUri: (directory: AppDirectory, fileName: string) => string;
  listFileNames: (directory: AppDirectory) => string[];
  /** Returns undefined when the file does not exist. */
  getSizeBytes: (uri: string) => number | undefined;
  /** Returns the source for an `Image`, or undefined when the file does not exist. */
  getImageSource: (uri: string) => { uri: string } | undefined;
  /** Decodes the file as UTF-8. */
  readText: (uri: string) => string;
  readBytes: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  /** Creates or replaces the file. A string is encoded as UTF-8. */
  writeFile: (uri: string, content: string | Uint8Array) => void;
  /** Renames the file, replacing any file at `destinationUri`. */
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (uri: string) => void;
  /** Deletes every file in `directory`. */
  clearDirectory: (directory: AppDirectory) => void;
  openReader: (uri: string) => FileReader;
  /** Creates or truncates the file. */
  openWriter: (uri: string) => FileWriter;
};
