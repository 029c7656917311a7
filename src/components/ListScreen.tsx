import type { ReactElement, ReactNode, RefObject } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { CardListItem } from './CardListItem';
import { useRetainedHeaderScroll } from './hooks/useRetainedHeaderScroll';
import { ScreenFrame } from './ScreenFrame';
import { IsInStickyHeaderContext } from './Touchable';

export type ListScreenProps<Item> = {
  items: readonly Item[];
  getItemKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** `dividedCard` and `plainCard` join the items into one card; `separate` spaces them apart. */
  itemLayout?: 'dividedCard' | 'plainCard' | 'separate';
  /** Scrolls away above `stickyHeader`. */
  header?: ReactNode;
  /** Shared by lists that replace each other under the same `header`. */
  headerOffsetRef?: RefObject<number>;
  stickyHeader?: ReactNode;
  beforeItems?: ReactNode;
  /** Also the position of an empty state. */
  afterItems?: ReactNode;
  footer?: ReactNode;
};

/** A screen around one virtualized list. */
export function ListScreen<Item>({
  items,
  getItemKey,
  renderItem,
  itemLayout = 'dividedCard',
  header,
  headerOffsetRef,
  stickyHeader,
  beforeItems,
  afterItems,
  footer,
}: ListScreenProps<Item>): ReactElement {
  const { colors } = useTheme();
  const { listRef, onHeaderLayout, onScroll } = useRetainedHeaderScroll<Item>(headerOffsetRef);

  function renderRow(item: Item, index: number): ReactElement {
    if (itemLayout === 'separate')
      return <View style={index > 0 && styles.separateItem}>{renderItem(item, index)}</View>;
    return (
      <CardListItem
        index={index}
        itemCount={items.length}
        hasDivider={itemLayout === 'dividedCard'}
      >
        {renderItem(item, index)}
      </CardListItem>
    );
  }

  const leadingContent = beforeItems ? (
    <View style={styles.leadingGroup}>{beforeItems}</View>
  ) : null;
  return (
    <ScreenFrame footer={footer}>
      <SectionList
        ref={listRef}
        onScroll={onScroll}
        testID="screen.scrollView"
        sections={[{ key: 'items', data: items }]}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) => (
          <>
            {index === 0 && leadingContent}
            {renderRow(item, index)}
          </>
        )}
        stickySectionHeadersEnabled={stickyHeader !== undefined}
        renderSectionHeader={() =>
          stickyHeader ? (
            <View style={[styles.stickyHeader, { backgroundColor: colors.background }]}>
              <IsInStickyHeaderContext value>{stickyHeader}</IsInStickyHeaderContext>
            </View>
          ) : null
        }
        ListHeaderComponent={
          header ? (
            <View onLayout={onHeaderLayout} style={styles.leadingGroup}>
              {header}
            </View>
          ) : null
        }
        ListFooterComponent={
          <View style={[styles.trailingGroup, items.length > 0 && styles.separateItem]}>
            {items.length === 0 && beforeItems}
            {afterItems}
          </View>
        }
        ListFooterComponentStyle={styles.growing}
        contentContainerStyle={styles.content}
        initialNumToRender={16}
        // Three screen heights on each side. The default of ten would keep 250 rows subscribed.
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: 0 },
  growing: { flexGrow: 1 },
  leadingGroup: { gap: SPACING.md, paddingBottom: SPACING.sm },
  trailingGroup: { flexGrow: 1, gap: SPACING.md },
  stickyHeader: { paddingBottom: SPACING.md },
  separateItem: { paddingTop: SPACING.md },
});
