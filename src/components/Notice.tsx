import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useIsStackedLayout } from './hooks/useIsStackedLayout';
import { Icon } from './Icon';
import { Text } from './Text';

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Has the screen reader speak the notice, for the result of an action. */
  isAnnounced?: boolean;
  /** Buttons, shown under the message. */
  children?: ReactNode;
};

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  isAnnounced,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isStacked = useIsStackedLayout();
  const { foreground, fill } = TONE_COLORS[tone];
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      {icon && !isStacked && <Icon icon={icon} color={foreground} size={19} />}
      <View style={styles.content}>
        {title ? (
          <Text variant="secondaryStrong" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 14, borderRadius: RADIUS.field },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, marginBottom: -10 },
});
