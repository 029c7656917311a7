import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useIsStackedLayout } from './hooks/useIsStackedLayout';

type SplitRowProps = {
  children: ReactNode;
  /** Keeps its full width at the end of the row, or moves below `children` with large text. */
  trailing: ReactNode;
  alignItems?: 'center' | 'flex-start';
};

export function SplitRow({
  children,
  trailing,
  alignItems = 'center',
}: SplitRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <View style={isStacked ? styles.stack : [styles.row, { alignItems }]}>
      <View style={[styles.group, !isStacked && styles.leading]}>{children}</View>
      {trailing ? (
        <View style={[styles.group, { alignItems: isStacked ? 'flex-start' : 'flex-end' }]}>
          {trailing}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  stack: { gap: SPACING.xs },
  group: { gap: 2 },
  // A long trailing amount wraps to the next line instead of narrowing this further.
  leading: { flex: 1, minWidth: 84 },
});
