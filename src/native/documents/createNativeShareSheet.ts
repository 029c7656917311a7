import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '../../services/shareSheet';

export function createNativeShareSheet(): ShareSheet {
  let pendingShare: Promise<void> | undefined;

  return {
    shareDocument: ({ uri, mimeType, title }) => {
      // Android rejects a call while its sheet is open, which a double tap would cause.
      pendingShare ??= shareAsync(uri, { mimeType, dialogTitle: title }).finally(() => {
        pendingShare = undefined;
      });
      return pendingShare;
    },
  };
}
