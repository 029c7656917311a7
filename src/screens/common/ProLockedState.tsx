import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ProFeature } from '../../domain/pro/proFeature';
import { useNavigation } from '../../navigation/useNavigation';
import { SPACING } from '../../theme/metrics';

type ProLockedStateProps = { icon: LucideIcon; title: string; message: string; benefits: string[] };

/** Shows a free user what a Pro screen would give. `UnlockProButton` goes in the screen's footer. */
export function ProLockedState({
  icon,
  title,
  message,
  benefits,
}: ProLockedStateProps): ReactElement {
  return (
    <View>
      <EmptyState icon={icon} title={title} message={message} />
      <Card>
        {benefits.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon icon={Check} color="accent" />
            <Text variant="secondary" style={styles.benefitText}>
              {benefit}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

export function UnlockProButton({ proFeature }: { proFeature: ProFeature }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      icon={Lock}
      label="Unlock with Pro"
      onPress={() => navigation.openRoute({ name: 'upgrade', proFeature })}
    />
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', gap: SPACING.md },
  benefitText: { flex: 1 },
});
