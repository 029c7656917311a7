import { createContext, type Ref, type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

import { SPACING } from '../../theme/metrics';

/** Scrolls `field` into view and keeps it there when the keyboard resizes the screen. */
type RevealField = (field: View | null) => void;

type FieldScroll = {
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  contentRef: RefObject<View | null>;
  revealField: RevealField;
};

export const FieldScrollContext = createContext<RevealField | undefined>(undefined);

export function useFieldScroll(): FieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const activeFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealField = useCallback<RevealField>((field) => {
    activeFieldRef.current = field;
    if (field === null || contentRef.current === null || viewportRef.current.height === 0) return;
    field.measureLayout(contentRef.current, (_left, fieldTop, _width, fieldHeight) => {
      const viewport = viewportRef.current;
      const minOffset = fieldTop + fieldHeight + SPACING.lg - viewport.height;
      const maxOffset = fieldTop - SPACING.lg;
      const offset = Math.min(Math.max(viewport.top, minOffset), maxOffset);
      if (offset !== viewport.top) scrollViewRef.current?.scrollTo({ y: Math.max(offset, 0) });
    });
  }, []);

  return {
    contentRef,
    revealField,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 32,
      onScroll: (event) => {
        viewportRef.current.top = event.nativeEvent.contentOffset.y;
      },
      onLayout: (event) => {
        const { height } = event.nativeEvent.layout;
        const previousHeight = viewportRef.current.height;
        viewportRef.current.height = height;
        if (previousHeight === 0 || height < previousHeight) revealField(activeFieldRef.current);
      },
    },
  };
}
