import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { getBillBreakdown } from '../../../domain/reconciliation/getBillBreakdown';
import { isDecidedStatus } from '../../../domain/reconciliation/reconciliation';
import { AmountRow } from '../../common/AmountRow';
import { useFigureFormat } from '../../common/useFigureFormat';
import { BILL_PART_COLORS, BillBreakdownBar } from './BillBreakdownBar';
import type { FigureProps } from './figureProps';

export function BillBreakdownCard({ reconciliation, currency }: FigureProps): ReactElement | null {
  const format = useFigureFormat(currency);
  const { parts, overpaymentCents } = getBillBreakdown(reconciliation, format);
  if (parts.length === 0) return null;

  const verb = isDecidedStatus(reconciliation.claim.status) ? 'went' : 'goes';
  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        {`Where ${format.formatCents(reconciliation.billedCents)} ${verb}`}
      </Text>
      <BillBreakdownBar parts={parts} />
      <View style={styles.legend}>
        {parts.map(({ kind, label, amountCents }) => (
          <AmountRow
            key={kind}
            label={label}
            amountCents={amountCents}
            currency={currency}
            markerColor={BILL_PART_COLORS[kind]}
          />
        ))}
      </View>
      {overpaymentCents > 0 && (
        <Text variant="secondary" color="secondaryText">
          {`${format.formatCents(reconciliation.paidCents)} was paid in all, ${format.formatCents(overpaymentCents)} more than expected.`}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { gap: 6 },
});
