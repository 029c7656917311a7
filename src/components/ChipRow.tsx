import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';

type ChipRowProps = {
  children: ReactNode;
  /** Scrolls on one line, out to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
};

export function ChipRow({ children, isScrollable }: ChipRowProps): ReactElement {
  if (!isScrollable) return <View style={styles.wrappingRow}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
