import { useAtomValue } from 'jotai/react';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { useFormatter } from '../../components/hooks/useFormatter';
import { ProgressBar } from '../../components/ProgressBar';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import { joinDetails } from '../../domain/format/joinDetails';
import type { Balance } from '../../domain/policyYear/balance';
import { todayAtom } from '../../state/today/todayAtom';

type BalanceRowProps = {
  title: string;
  kind: 'deductible' | 'limit';
  balance: Balance;
  currency: string;
  /** For a row under a condition's name. */
  isNested?: boolean;
};

export function BalanceRow({
  title,
  kind,
  balance,
  currency,
  isNested,
}: BalanceRowProps): ReactElement {
  const { formatMoney, formatShortDate } = useFormatter();
  const today = useAtomValue(todayAtom);
  const { amountCents, usedCents, remainingCents, isAdjusted, metDate } = balance;
  const usageText = `${formatMoney(usedCents, currency)} of ${formatMoney(amountCents, currency)} used`;

  const remainder =
    kind === 'deductible' && remainingCents === 0 ? (
      <Badge
        icon={CircleCheck}
        tone="accent"
        label={metDate ? `Met ${formatShortDate(metDate, today)}` : 'Met'}
      />
    ) : (
      <Text variant={isNested ? 'secondaryStrong' : 'bodyStrong'} style={styles.tabular}>
        {`${formatMoney(remainingCents, currency)} left`}
      </Text>
    );

  return (
    <View style={styles.row}>
      <SplitRow trailing={remainder}>
        <Text variant={isNested ? 'secondary' : 'bodyStrong'}>{title}</Text>
      </SplitRow>
      <ProgressBar
        label={`${title} used`}
        color={kind === 'limit' && remainingCents === 0 ? 'chartOverLimit' : 'accent'}
        fraction={remainingCents === 0 ? 1 : usedCents / (usedCents + remainingCents)}
      />
      <Text variant="secondary" color="secondaryText">
        {joinDetails(usageText, isAdjusted ? 'adjusted by you' : undefined)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  tabular: { fontVariant: ['tabular-nums'] },
});
