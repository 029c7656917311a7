import type { LocalDocument } from './localDocument';

export type ShareSheet = {
  /** Resolves when the sheet closes, whether the user shared or cancelled. */
  shareDocument: (document: LocalDocument) => Promise<void>;
};
