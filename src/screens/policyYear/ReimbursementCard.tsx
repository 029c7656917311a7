import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { useFormatter } from '../../components/hooks/useFormatter';
import { MoneyText } from '../../components/MoneyText';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/format/formatCount';
import type { PolicyYearSummary } from '../../domain/policyYear/summarizePolicyYear';
import { MonthlyChart } from './MonthlyChart';

type ReimbursementCardProps = { summary: PolicyYearSummary; currency: string };

export function ReimbursementCard({ summary, currency }: ReimbursementCardProps): ReactElement {
  const { formatMoney } = useFormatter();
  const billedText = formatMoney(summary.billedCents, currency);

  return (
    <Card>
      <View>
        <Text variant="secondary" color="secondaryText">
          Reimbursed
        </Text>
        <MoneyText variant="figure" amountCents={summary.paidCents} currency={currency} />
        <Text variant="secondary" color="secondaryText">
          {summary.sentClaimCount === 0
            ? 'No sent claims in this policy year'
            : `of ${billedText} billed on ${formatCount(summary.sentClaimCount, 'sent claim')}`}
        </Text>
      </View>
      <MonthlyChart monthlyPayments={summary.monthlyPayments} currency={currency} />
    </Card>
  );
}
