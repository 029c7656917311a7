import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { type Tone, TONE_COLORS } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { useRevealField } from './form/useRevealField';
import { useAnnouncement } from './hooks/useAnnouncement';
import { useIsStackedLayout } from './hooks/useIsStackedLayout';
import { Icon } from './Icon';
import { Text } from './Text';

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** For the result of an action: the notice scrolls into view and the screen reader speaks it. */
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
  const { fieldRef, revealField } = useRevealField();
  const { foreground, fill } = TONE_COLORS[tone];
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);
  const revealedMessageRef = useRef<string>(undefined);

  // Later layouts come from edits elsewhere on the screen, which must not scroll it.
  function revealNewMessage(): void {
    if (revealedMessageRef.current !== message) revealField();
    revealedMessageRef.current = message;
  }

  return (
    <View
      ref={fieldRef}
      onLayout={isAnnounced ? revealNewMessage : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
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
