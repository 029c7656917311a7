import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { useFormatter } from '../../components/hooks/useFormatter';
import { SplitRow } from '../../components/SplitRow';
import { Text } from '../../components/Text';
import type { PolicyYearSummary } from '../../domain/policyYear/summarizePolicyYear';
import type { DeductibleBasis, Policy } from '../../domain/records/policy';
import { SPACING } from '../../theme/metrics';
import { BalanceRow } from './BalanceRow';

type BalancesCardProps = { summary: PolicyYearSummary; policy: Policy };

const BASIS_DESCRIPTIONS: Record<DeductibleBasis, string> = {
  policyYear: 'Each policy year',
  perCondition: 'Per condition, each policy year',
  perConditionLifetime: 'Per condition, for life',
};

export function BalancesCard({ summary, policy }: BalancesCardProps): ReactElement {
  const { formatMoney } = useFormatter();
  const { currency } = policy;
  const { deductible, deductibleCents, annualLimit, conditionLimit } = summary.balances;
  const notes: string[] = [];
  if (annualLimit || conditionLimit) notes.push('Limits count what is expected, not what is paid.');
  if (summary.hasDraftUsage) notes.push('Drafts count toward deductibles and limits.');

  return (
    <Card style={styles.card}>
      {deductible ? (
        <BalanceRow title="Deductible" kind="deductible" balance={deductible} currency={currency} />
      ) : (
        <TermRow
          title="Deductible"
          value={formatMoney(deductibleCents, currency)}
          basis={policy.deductibleBasis}
        />
      )}
      {annualLimit ? (
        <BalanceRow title="Annual limit" kind="limit" balance={annualLimit} currency={currency} />
      ) : (
        <TermRow title="Annual limit" value="None entered" />
      )}
      {conditionLimit && (
        <TermRow
          title="Condition limit"
          value={formatMoney(conditionLimit.amountCents, currency)}
          basis={conditionLimit.basis}
        />
      )}
      {notes.length > 0 && (
        <Text variant="caption" color="secondaryText">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}

type TermRowProps = { title: string; value: string; basis?: DeductibleBasis };

function TermRow({ title, value, basis }: TermRowProps): ReactElement {
  return (
    <SplitRow trailing={<Text variant="secondaryStrong">{value}</Text>}>
      <Text variant="bodyStrong">{title}</Text>
      {basis && (
        <Text variant="secondary" color="secondaryText">
          {BASIS_DESCRIPTIONS[basis]}
        </Text>
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, marginBottom: SPACING.xs },
});
