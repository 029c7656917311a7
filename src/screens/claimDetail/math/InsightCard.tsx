import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { useIsStackedLayout } from '../../../components/hooks/useIsStackedLayout';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/metrics';
import type { Tone } from '../../../theme/tones';

type InsightCardProps = {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle?: string;
  children?: ReactNode;
};

/** A card that states one conclusion about the claim's figures. */
export function InsightCard({
  icon,
  tone,
  title,
  subtitle,
  children,
}: InsightCardProps): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <Card>
      <View style={styles.header}>
        {!isStacked && <IconTile icon={icon} tone={tone} />}
        <View style={styles.titleGroup}>
          <Text variant="bodyStrong" role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="secondaryText">
              {subtitle}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  titleGroup: { flex: 1, justifyContent: 'center', gap: 2 },
});
