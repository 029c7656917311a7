import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { useIsStackedLayout } from './hooks/useIsStackedLayout';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  /** A string, or nested `Text` elements. */
  subtitle?: ReactNode;
  icon?: LucideIcon;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => unknown;
  /** Defaults to true for a row with `onPress` and no `trailing`. */
  hasChevron?: boolean;
  accessibilityLabel?: string;
  /** Truncates the title and the subtitle. */
  maxLineCount?: number;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone = 'accent',
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !trailing,
  accessibilityLabel,
  maxLineCount,
}: ListRowProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const content = (
    <>
      {icon && !isStacked && <IconTile icon={icon} tone={tone} />}
      <View style={styles.content}>
        <SplitRow trailing={trailing}>
          <Text variant="bodyMedium" color={titleColor} numberOfLines={maxLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="secondaryText" numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </SplitRow>
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="secondaryText" size={18} />
        </View>
      )}
    </>
  );

  if (onPress === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  content: { flex: 1 },
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
});
