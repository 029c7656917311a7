import { type RefObject, useRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  SectionList,
} from 'react-native';

type RetainedHeaderScroll<Item> = {
  listRef: RefObject<SectionList<Item> | null>;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/**
 * Keeps in `headerOffsetRef` how far a list's header is scrolled away, and restores that at mount.
 * Lists that replace each other under one header then leave the header where it was.
 */
export function useRetainedHeaderScroll<Item>(
  headerOffsetRef: RefObject<number> | undefined,
): RetainedHeaderScroll<Item> {
  const listRef = useRef<SectionList<Item>>(null);
  const headerHeightRef = useRef<number>(undefined);

  return {
    listRef,
    onHeaderLayout: (event) => {
      const isFirstLayout = headerHeightRef.current === undefined;
      headerHeightRef.current = event.nativeEvent.layout.height;
      if (isFirstLayout && headerOffsetRef?.current) {
        listRef.current
          ?.getScrollResponder()
          ?.scrollTo({ y: headerOffsetRef.current, animated: false });
      }
    },
    onScroll: (event) => {
      if (headerOffsetRef === undefined) return;
      headerOffsetRef.current = Math.min(
        Math.max(event.nativeEvent.contentOffset.y, 0),
        headerHeightRef.current ?? 0,
      );
    },
  };
}
