import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { Text } from './Text';

export function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.header, !action && styles.withoutAction]}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  withoutAction: { paddingTop: SPACING.sm },
  title: { flexShrink: 1 },
});
