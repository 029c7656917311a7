import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';

const MAX_HEIGHT_FRACTION = 0.7;

/** The body of a `sheet` route. It is as tall as its content, and scrolls past most of the screen. */
export function SheetContent({ children }: { children: ReactNode }): ReactElement {
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <ScrollView
      testID="screen.scrollView"
      nestedScrollEnabled
      bounces={false}
      style={{ maxHeight }}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
