import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { useBottomInset } from './hooks/useBottomInset';
import { ScrollEdgeFade } from './ScrollEdgeFade';

type ScreenFrameProps = {
  /** One scrolling view. */
  children: ReactNode;
  /** The main actions, fixed above the home indicator and the keyboard. */
  footer?: ReactNode;
};

const MAX_CONTENT_WIDTH = 640;

export function ScreenFrame({ children, footer }: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <View
      style={[styles.frame, { backgroundColor: colors.background, paddingBottom: bottomInset }]}
    >
      <View style={styles.column}>
        <View style={styles.scrollArea}>
          {children}
          <ScrollEdgeFade />
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  scrollArea: { flex: 1 },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
