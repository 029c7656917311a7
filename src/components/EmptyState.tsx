import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import { ReceiptIllustration } from './ReceiptIllustration';
import { Text } from './Text';

type EmptyStateProps = {
  icon: LucideIcon;
  title: string;
  message: string;
  /** A button, when the screen has none at the bottom. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.container, isNarrow && styles.narrowContainer]}>
      <ReceiptIllustration icon={icon} size={isNarrow ? 64 : 124} />
      <Text variant="section" role="heading" align="center" style={styles.spaced}>
        {title}
      </Text>
      <Text variant="secondary" color="secondaryText" align="center">
        {message}
      </Text>
      {children ? <View style={styles.spaced}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: SPACING.xl,
  },
  narrowContainer: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  spaced: { marginTop: SPACING.md, maxWidth: '100%' },
});
