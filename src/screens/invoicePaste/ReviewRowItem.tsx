import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { Icon } from '../../components/Icon';
import { MoneyText } from '../../components/MoneyText';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { SkipReason } from '../../domain/invoice/parsedInvoice';
import type { ReviewRow } from '../../domain/invoice/reviewRows';
import { SPACING } from '../../theme/metrics';

type ReviewRowItemProps = {
  row: ReviewRow;
  currency: string;
  onToggle: (row: ReviewRow) => void;
  onEdit: (row: ReviewRow) => void;
};

const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  total: 'Read as a total',
  payment: 'Read as a payment',
  balance: 'Read as a balance',
  alreadyIncluded: 'Already in the other lines',
  outsideTotal: 'Not part of the invoice total',
  information: 'Does not look like a charge',
  missingDescription: 'Tap to say what it is for',
  unreadableAmount: 'The amount could not be read',
};

export const ReviewRowItem = memo(function ReviewRowItem({
  row,
  currency,
  onToggle,
  onEdit,
}: ReviewRowItemProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const { billedCents, isSelected, reason } = row;
  const title = row.description || 'No description';
  const color = isSelected ? 'text' : 'secondaryText';

  return (
    <View style={styles.row}>
      <Checkbox label={`Include ${title}`} isChecked={isSelected} onChange={() => onToggle(row)} />
      <Touchable
        accessibilityHint="Edits the line"
        onPress={() => onEdit(row)}
        style={styles.editTarget}
      >
        <View style={styles.content}>
          <SplitRow
            trailing={
              billedCents !== undefined && (
                <MoneyText amountCents={billedCents} currency={currency} color={color} />
              )
            }
          >
            <Text variant="bodyMedium" color={color} numberOfLines={4}>
              {title}
            </Text>
            {row.isUncertain && (
              <Text variant="secondaryStrong" color="warning">
                Check this amount
              </Text>
            )}
            {reason !== undefined && !isSelected && (
              <Text
                variant="secondary"
                color={reason === 'unreadableAmount' ? 'warning' : 'secondaryText'}
              >
                {SKIP_REASON_LABELS[reason]}
              </Text>
            )}
          </SplitRow>
        </View>
        {!isStacked && <Icon icon={ChevronRight} color="secondaryText" size={18} />}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: -10 },
  editTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1 },
});
