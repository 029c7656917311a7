import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsStackedLayout } from '../../../components/hooks/useIsStackedLayout';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNavigation } from '../../../navigation/useNavigation';
import { SPACING } from '../../../theme/metrics';

export function HistoryLink({ claimId }: { claimId: string }): ReactElement {
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  return (
    <Touchable
      accessibilityHint="Opens the discrepancy history"
      onPress={() => navigation.openRoute({ name: 'discrepancyHistory', claimId })}
      style={[styles.link, !isStacked && styles.inlineLink]}
    >
      <Text variant="secondaryStrong" color="accent">
        History
      </Text>
      <Icon icon={ChevronRight} color="accent" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center' },
  // The target is taller than the line of text beside it.
  inlineLink: { marginVertical: -SPACING.md },
});
