import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useFontScale } from './useFontScale';

const MIN_REGULAR_WIDTH_AT_DEFAULT_TEXT_SIZE = 340;

/** True on a small phone or with large text, where decoration must give way to content. */
export function useIsNarrowLayout(): boolean {
  return useSafeAreaFrame().width / useFontScale() < MIN_REGULAR_WIDTH_AT_DEFAULT_TEXT_SIZE;
}
