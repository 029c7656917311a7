import { useAtomValue } from 'jotai/react';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { Card } from '../../components/Card';
import { ClaimStatusCounts } from '../../components/ClaimStatusCounts';
import { ListScreen } from '../../components/ListScreen';
import { Text } from '../../components/Text';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { FIGURES_DISCLAIMER } from '../../domain/format/disclaimers';
import { getNearestYearIndex, getLastYearIndex } from '../../domain/policyYear/policyYearIndexes';
import { summarizePolicyYear } from '../../domain/policyYear/summarizePolicyYear';
import { getAnniversary } from '../../domain/reconciliation/policyYearRange';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { Policy } from '../../domain/records/policy';
import { policyClaimsAtom } from '../../state/records/recordAtoms';
import { todayAtom } from '../../state/today/todayAtom';
import { BalancesCard } from './BalancesCard';
import { ConditionCard } from './ConditionCard';
import { ReimbursementCard } from './ReimbursementCard';
import { YearPicker } from './YearPicker';

type PolicyYearReportProps = {
  policy: Policy;
  reconciliations: ReadonlyMap<string, Reconciliation>;
  policyPicker: ReactNode;
  /** A day of the year to show. Undefined selects the current year. */
  selectedDate: CalendarDate | undefined;
  onChangeDate: (date: CalendarDate) => void;
};

export function PolicyYearReport({
  policy,
  reconciliations,
  policyPicker,
  selectedDate,
  onChangeDate,
}: PolicyYearReportProps): ReactElement {
  const today = useAtomValue(todayAtom);
  const claims = useAtomValue(policyClaimsAtom(policy.id));
  const yearIndex = getNearestYearIndex(policy, selectedDate ?? today);
  const summary = useMemo(
    () => summarizePolicyYear(policy, reconciliations, yearIndex, today),
    [policy, reconciliations, yearIndex, today],
  );

  return (
    <ListScreen
      header={
        <>
          {policyPicker}
          <YearPicker
            range={summary.range}
            yearIndex={yearIndex}
            lastYearIndex={getLastYearIndex(policy, claims, today)}
            onChange={(index) => onChangeDate(getAnniversary(policy.startDate, index))}
          />
          <ReimbursementCard summary={summary} currency={policy.currency} />
          <BalancesCard summary={summary} policy={policy} />
        </>
      }
      items={summary.balances.conditions}
      itemLayout="separate"
      getItemKey={({ condition }) => condition}
      renderItem={(balances) => <ConditionCard balances={balances} currency={policy.currency} />}
      afterItems={
        <>
          {summary.claimCount > 0 && (
            <Card>
              <Text variant="bodyStrong" role="heading">
                Claims
              </Text>
              <ClaimStatusCounts countByStatus={summary.claimCountsByStatus} />
            </Card>
          )}
          <Text variant="caption" color="secondaryText" align="center">
            {FIGURES_DISCLAIMER}
          </Text>
        </>
      }
    />
  );
}
