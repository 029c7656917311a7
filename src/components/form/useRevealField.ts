import { type RefObject, useCallback, useContext, useRef } from 'react';
import type { View } from 'react-native';

import { FieldScrollContext } from './fieldScroll';

/** Returns the ref for a field's outer view, and the function that scrolls that view into sight. */
export function useRevealField(): { fieldRef: RefObject<View | null>; revealField: () => void } {
  const fieldRef = useRef<View>(null);
  const revealInScreen = useContext(FieldScrollContext);
  const revealField = useCallback(() => revealInScreen?.(fieldRef.current), [revealInScreen]);
  return { fieldRef, revealField };
}
