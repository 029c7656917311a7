import { useSetAtom } from 'jotai/react';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../components/hooks/useFormatter';
import { MoneyText } from '../../../components/MoneyText';
import { SelectionMark } from '../../../components/SelectionMark';
import { SplitRow } from '../../../components/SplitRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { describeLineReason } from '../../../domain/lines/describeLineReason';
import { isDiscountLine } from '../../../domain/reconciliation/lineTotals';
import type { InvoiceLine } from '../../../domain/records/invoiceLine';
import { useNavigation } from '../../../navigation/useNavigation';
import { SPACING } from '../../../theme/metrics';
import { LineBadges } from './LineBadges';
import { toggleLineAtom } from './lineSelectionAtom';

type LineRowProps = {
  line: InvoiceLine;
  allowedCents: number;
  currency: string;
  hasAllowedTotalOverride: boolean;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
};

function describeAllowedAmount(props: LineRowProps, amountText: string): string | undefined {
  const { line, allowedCents, hasAllowedTotalOverride } = props;
  if (allowedCents === line.billedCents) return undefined;
  if (!isDiscountLine(line))
    return line.decision === 'pending' ? undefined : `Allowed ${amountText}`;
  return hasAllowedTotalOverride || allowedCents === 0 ? undefined : `Counted ${amountText}`;
}

export const LineRow = memo(function LineRow(props: LineRowProps): ReactElement {
  const { line, currency, hasAllowedTotalOverride, isSelected } = props;
  const { claimId, id: lineId } = line;
  const navigation = useNavigation();
  const toggleLine = useSetAtom(toggleLineAtom);
  const allowedAmount = useFormatter().formatMoney(props.allowedCents, currency);
  const allowedText = describeAllowedAmount(props, allowedAmount);
  const reason = describeLineReason(line);
  const isSelectionMode = isSelected !== undefined;

  return (
    <Touchable
      role={isSelectionMode ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() =>
        isSelectionMode
          ? toggleLine(claimId, lineId)
          : navigation.openRoute({ name: 'lineEditor', claimId, lineId })
      }
      onLongPress={() => toggleLine(claimId, lineId)}
      style={styles.row}
    >
      {isSelectionMode && <SelectionMark isSelected={isSelected} />}
      <View style={styles.content}>
        <SplitRow
          alignItems="flex-start"
          trailing={<MoneyText amountCents={line.billedCents} currency={currency} />}
        >
          <Text variant="bodyMedium" numberOfLines={4}>
            {line.description}
          </Text>
        </SplitRow>
        <View style={styles.decision}>
          <View style={styles.badges}>
            <LineBadges line={line} hasAllowedTotalOverride={hasAllowedTotalOverride} />
          </View>
          {!isSelectionMode && allowedText !== undefined && (
            <Text variant="secondary" color="secondaryText">
              {allowedText}
            </Text>
          )}
        </View>
        {reason !== '' && (
          <Text variant="secondary" color="secondaryText" numberOfLines={3}>
            {reason}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  content: { flex: 1, gap: SPACING.xs },
  badges: { flexShrink: 1 },
  decision: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
