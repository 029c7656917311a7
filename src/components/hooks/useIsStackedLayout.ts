import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFontScale } from './useFontScale';

const MIN_ROW_WIDTH_AT_DEFAULT_TEXT_SIZE = 290;

/** True when text is so large for the screen that side-by-side content must stack. */
export function useIsStackedLayout(): boolean {
  return useSafeAreaFrame().width / useFontScale() < MIN_ROW_WIDTH_AT_DEFAULT_TEXT_SIZE;
}
