import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { Button } from './Button';
import { useFontScale } from './hooks/useFontScale';
import { useIsNarrowLayout } from './hooks/useIsNarrowLayout';
import { useIsStackedLayout } from './hooks/useIsStackedLayout';
import { IconButton } from './IconButton';
import { Text } from './Text';

type ModalHeaderProps = { title: string; closeLabel: string; onClose: () => void };

const CLOSE_BUTTON_WIDTH = 56;

export function ModalHeader({ title, closeLabel, onClose }: ModalHeaderProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const isNarrow = useIsNarrowLayout();
  const sideStyle = [styles.side, { minWidth: CLOSE_BUTTON_WIDTH * useFontScale() }];
  const paddingTop = useSafeAreaInsets().top + SPACING.md;

  if (isStacked) {
    return (
      <View style={[styles.header, { paddingTop }]}>
        <Text variant="captionStrong" role="heading" style={styles.stackedTitle}>
          {title}
        </Text>
        <IconButton icon={X} label={closeLabel} onPress={onClose} />
      </View>
    );
  }
  return (
    <View style={[styles.header, { paddingTop }]}>
      <View style={sideStyle}>
        <Button variant="plain" label={closeLabel} onPress={onClose} />
      </View>
      <Text
        variant={isNarrow ? 'bodyStrong' : 'section'}
        role="heading"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <View style={sideStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  side: { flex: 1, alignItems: 'flex-start' },
  title: { flexShrink: 1 },
  stackedTitle: { flex: 1 },
});
