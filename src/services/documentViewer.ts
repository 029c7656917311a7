import type { LocalDocument } from './localDocument';

export type DocumentViewer = {
  /** Resolves when the viewer opens. The viewer reports no dismissal. */
  viewDocument: (document: LocalDocument) => Promise<'opened' | 'noViewerInstalled'>;
};
