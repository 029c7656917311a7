import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useEntranceProgress } from '../../../components/hooks/useEntranceProgress';
import type { BillPart, BillPartKind } from '../../../domain/reconciliation/getBillBreakdown';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/useTheme';

export const BILL_PART_COLORS: Record<BillPartKind, ColorName> = {
  expected: 'chartPaid',
  paid: 'chartPaid',
  difference: 'chartDifference',
  deductible: 'chartDeductible',
  ownerShare: 'chartOwnerShare',
  overLimit: 'chartOverLimit',
  notAllowed: 'chartNotAllowed',
  pending: 'chartPending',
};

/** Hidden from screen readers, because the legend under it gives the same amounts. */
export function BillBreakdownBar({ parts }: { parts: BillPart[] }): ReactElement {
  const { colors } = useTheme();
  const entranceProgress = useEntranceProgress();
  return (
    <Animated.View aria-hidden style={[styles.bar, { transform: [{ scaleX: entranceProgress }] }]}>
      {parts.map(({ kind, amountCents }) => (
        <View
          key={kind}
          style={[
            styles.segment,
            { flexGrow: amountCents, backgroundColor: colors[BILL_PART_COLORS[kind]] },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, transformOrigin: 'left' },
  segment: { flexBasis: 4, height: 12, borderRadius: 4 },
});
