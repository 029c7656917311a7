import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoneyText } from '../../components/MoneyText';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { LINE_DECISION_LABELS } from '../../domain/format/labels';
import { describeLineReason } from '../../domain/lines/describeLineReason';
import { getChargeAllowedCents } from '../../domain/reconciliation/lineTotals';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import { SPACING } from '../../theme/metrics';
import { useFigureFormat } from '../common/useFigureFormat';

export function DisputedLineRow({
  line,
  currency,
}: {
  line: InvoiceLine;
  currency: string;
}): ReactElement {
  const { formatCents } = useFigureFormat(currency);
  const decision =
    line.decision === 'partial'
      ? `${formatCents(getChargeAllowedCents(line))} allowed`
      : LINE_DECISION_LABELS[line.decision];
  return (
    <View accessible style={styles.row}>
      <SplitRow
        alignItems="flex-start"
        trailing={<MoneyText amountCents={line.billedCents} currency={currency} />}
      >
        <Text variant="bodyMedium">{line.description}</Text>
      </SplitRow>
      <Text
        variant="secondary"
        color="secondaryText"
      >{`${decision} · ${describeLineReason(line) || 'No reason entered'}`}</Text>
      {line.disputeNote ? (
        <Text variant="secondary" color="appeal">{`Your note: ${line.disputeNote}`}</Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
