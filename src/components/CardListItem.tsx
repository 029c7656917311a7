import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Divider } from './Divider';

type CardListItemProps = {
  index: number;
  itemCount: number;
  hasDivider?: boolean;
  children: ReactNode;
};

/** One slice of a card, so that the rows of a virtualized list look like a single card. */
export function CardListItem({
  index,
  itemCount,
  hasDivider = true,
  children,
}: CardListItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface },
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {hasDivider && index > 0 && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.lg },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, paddingTop: 2 },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: 2,
  },
});
