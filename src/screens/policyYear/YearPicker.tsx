import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { useFormatter } from '../../components/hooks/useFormatter';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { PolicyYearRange } from '../../domain/reconciliation/policyYearRange';
import { SPACING } from '../../theme/metrics';

type YearPickerProps = {
  range: PolicyYearRange;
  yearIndex: number;
  lastYearIndex: number;
  onChange: (yearIndex: number) => void;
};

export function YearPicker({
  range,
  yearIndex,
  lastYearIndex,
  onChange,
}: YearPickerProps): ReactElement {
  const { formatDate } = useFormatter();
  const isStacked = useIsStackedLayout();
  const rangeText = `${formatDate(range.startDate)} – ${formatDate(range.endDate)}`;
  useAnnouncement(rangeText);
  return (
    <Card style={styles.card}>
      <IconButton
        icon={ChevronLeft}
        size={20}
        label="Previous policy year"
        isDisabled={yearIndex === 0}
        onPress={() => onChange(yearIndex - 1)}
      />
      <Text variant="secondaryStrong" align="center" style={styles.range}>
        {isStacked ? rangeText.replace(' – ', ' –\n') : rangeText}
      </Text>
      <IconButton
        icon={ChevronRight}
        size={20}
        label="Next policy year"
        isDisabled={yearIndex === lastYearIndex}
        onPress={() => onChange(yearIndex + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  range: { flex: 1, paddingVertical: SPACING.sm },
});
