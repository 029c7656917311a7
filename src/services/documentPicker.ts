export type DocumentKind = 'pdf' | 'backup';

export type PickDocumentResult =
  /** `uri` is a temporary copy that the caller moves or deletes. */
  | { status: 'picked'; uri: string; name: string }
  | { status: 'tooLarge'; name: string }
  | { status: 'cancelled' };

export type DocumentPicker = {
  /** A file above `maxSizeBytes` is refused before it is copied. Rejects when the copy fails. */
  pickDocument: (kind: DocumentKind, maxSizeBytes: number) => Promise<PickDocumentResult>;
};
