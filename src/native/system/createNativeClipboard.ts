import { getStringAsync, setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '../../services/clipboard';

export function createNativeClipboard(): Clipboard {
  return {
    readText: () => getStringAsync(),
    writeText: async (text) => {
      await setStringAsync(text);
    },
  };
}
