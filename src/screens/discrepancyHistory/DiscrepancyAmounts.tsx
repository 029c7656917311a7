import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/Divider';
import { useFormatter } from '../../components/hooks/useFormatter';
import { MoneyText } from '../../components/MoneyText';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import type { DiscrepancyEntry } from '../../state/discrepancies/discrepancyHistoryAtom';
import { SPACING } from '../../theme/metrics';

type AmountChangeRowProps = {
  label: string;
  amountCents: number;
  previousCents?: number;
  currency: string;
};

function AmountChangeRow({
  label,
  amountCents,
  previousCents,
  currency,
}: AmountChangeRowProps): ReactElement {
  const { formatMoney } = useFormatter();
  const isChanged = previousCents !== undefined && previousCents !== amountCents;
  return (
    <View accessible>
      <SplitRow
        alignItems="flex-start"
        trailing={
          <>
            <MoneyText variant="bodyMedium" amountCents={amountCents} currency={currency} />
            {isChanged && (
              <Text variant="secondary" color="secondaryText">
                was {formatMoney(previousCents, currency)}
              </Text>
            )}
          </>
        }
      >
        <Text>{label}</Text>
      </SplitRow>
    </View>
  );
}

/** The expected and paid amounts of a history row with their old values, and the difference. */
export function DiscrepancyAmounts({ entry }: { entry: DiscrepancyEntry }): ReactElement {
  const { row, state, currency } = entry;
  const color = state === 'open' && row.diffCents < 0 ? 'danger' : 'text';
  return (
    <View style={styles.amounts}>
      <AmountChangeRow
        label="Expected"
        amountCents={row.expectedCents}
        previousCents={row.previousExpectedCents}
        currency={currency}
      />
      <AmountChangeRow
        label="Paid"
        amountCents={row.paidCents}
        previousCents={row.previousPaidCents}
        currency={currency}
      />
      <Divider />
      <View accessible>
        <SplitRow
          trailing={
            <MoneyText color={color} amountCents={row.diffCents} currency={currency} hasPlusSign />
          }
        >
          <Text variant="bodyStrong" color={color}>
            Difference
          </Text>
        </SplitRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ amounts: { gap: SPACING.sm } });
