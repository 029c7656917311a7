import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { ConditionBalances } from '../../domain/policyYear/getYearBalances';
import { BalanceRow } from './BalanceRow';

type ConditionCardProps = { balances: ConditionBalances; currency: string };

export function ConditionCard({ balances, currency }: ConditionCardProps): ReactElement {
  const { condition, deductible, limit } = balances;
  return (
    <Card>
      <Text variant="bodyStrong" role="heading">
        {condition || 'No condition entered'}
      </Text>
      {deductible && (
        <BalanceRow
          isNested
          title="Deductible"
          kind="deductible"
          balance={deductible}
          currency={currency}
        />
      )}
      {limit && (
        <BalanceRow isNested title="Limit" kind="limit" balance={limit} currency={currency} />
      )}
    </Card>
  );
}
