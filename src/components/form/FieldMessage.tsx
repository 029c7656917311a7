import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsStackedLayout } from '../hooks/useIsStackedLayout';
import { Icon } from '../Icon';
import { Text } from '../Text';

type FieldMessageProps = { error?: string; hint?: string; isCentered?: boolean };

/** The line under a field: its error when it has one, otherwise its hint. */
export function FieldMessage({ error, hint, isCentered }: FieldMessageProps): ReactElement | null {
  const isStacked = useIsStackedLayout();
  useAnnouncement(error);
  const message = error ?? hint;
  if (message === undefined) return null;
  return (
    <View style={[styles.message, isCentered && styles.centered]}>
      {error !== undefined && !isStacked && (
        <View style={styles.icon}>
          <Icon icon={TriangleAlert} color="danger" size={16} />
        </View>
      )}
      <Text
        variant="secondary"
        color={error === undefined ? 'secondaryText' : 'danger'}
        align={isCentered ? 'center' : undefined}
        style={styles.text}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 6, paddingHorizontal: SPACING.xs, paddingTop: 6 },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1 },
  centered: { justifyContent: 'center' },
});
