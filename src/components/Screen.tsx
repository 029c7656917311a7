import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { FieldScrollContext, useFieldScroll } from './form/fieldScroll';
import { ScreenFrame } from './ScreenFrame';

type ScreenProps = { children: ReactNode; footer?: ReactNode };

/** A scrolling screen that keeps its focused field above the keyboard. */
export function Screen({ children, footer }: ScreenProps): ReactElement {
  const { scrollViewProps, contentRef, revealField } = useFieldScroll();
  return (
    <ScreenFrame footer={footer}>
      <ScrollView
        testID="screen.scrollView"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
        {...scrollViewProps}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <FieldScrollContext value={revealField}>{children}</FieldScrollContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
