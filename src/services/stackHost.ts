import type { ReactNode } from 'react';

/**
 * `push` has the host's header. `modal` is for forms and cannot be dragged away.
 * `sheet` is a short menu that fits its content and can be dragged away.
 */
export type Presentation = 'push' | 'modal' | 'sheet';

export type StackEntry = {
  key: string;
  title: string;
  presentation: Presentation;
  headerActions?: ReactNode;
  content: ReactNode;
};

export type StackHostProps = {
  entries: StackEntry[];
  /** The host has removed the entry with `key` and every entry above it. */
  onDismiss: (key: string) => void;
  /** The user asked to leave the entry with `key`, and the host has not removed it. */
  onDismissRequest: (key: string) => void;
};
