import type { CalendarDate } from '../dates/calendarDate';
import { createRemainderLookup } from '../reconciliation/createRemainderLookup';
import { getTermsOn } from '../reconciliation/getTermsOn';
import type { Reconciliation } from '../reconciliation/reconciliation';
import type { ConditionLimit, Policy } from '../records/policy';
import { type Balance, createBalance, createDeductibleBalance } from './balance';

export type ConditionBalances = { condition: string; deductible?: Balance; limit?: Balance };

export type YearBalances = {
  /** Absent when the deductible is per condition or 0. */
  deductible?: Balance;
  annualLimit?: Balance;
  /** The deductible in the terms, whatever its basis. */
  deductibleCents: number;
  conditionLimit?: ConditionLimit;
  /** The most recently treated condition comes first. Empty without per-condition terms. */
  conditions: ConditionBalances[];
};

type BalanceInput = {
  policy: Policy;
  reconciliations: ReadonlyMap<string, Reconciliation>;
  yearReconciliations: readonly Reconciliation[];
  yearStartDate: CalendarDate;
  /** The balances are those at the end of this date. */
  balanceDate: CalendarDate;
};

/** Groups the claims up to `endDate`. The most recently treated condition comes first. */
function groupByCondition(
  reconciliations: ReadonlyMap<string, Reconciliation>,
  endDate: CalendarDate,
): Reconciliation[][] {
  const groupsByKey = new Map<string, Reconciliation[]>();
  reconciliations.forEach((reconciliation) => {
    if (reconciliation.claim.treatmentDate > endDate) return;
    const { conditionKey } = reconciliation;
    const group = groupsByKey.get(conditionKey) ?? [];
    group.push(reconciliation);
    // Inserting the key again moves it to the end of the map.
    groupsByKey.delete(conditionKey);
    groupsByKey.set(conditionKey, group);
  });
  return Array.from(groupsByKey.values()).reverse();
}

/** Every remainder comes from the reconciliation's own ledger, so it agrees with the Math tab. */
export function getYearBalances(input: BalanceInput): YearBalances {
  const { policy, reconciliations, yearReconciliations, yearStartDate, balanceDate } = input;
  const { deductibleBasis } = policy;
  const { deductibleCents, annualLimitCents, conditionLimit } = getTermsOn(policy, balanceDate);
  const getRemainders = createRemainderLookup(policy, reconciliations, balanceDate);
  const balances: YearBalances = { deductibleCents, conditionLimit, conditions: [] };

  const { deductibleRemainingCents, annualLimitRemainingCents } = getRemainders();
  if (deductibleBasis === 'policyYear') {
    balances.deductible = createDeductibleBalance(
      deductibleCents,
      deductibleRemainingCents,
      yearReconciliations,
    );
  }
  if (annualLimitCents !== undefined && annualLimitRemainingCents !== undefined) {
    const isAdjusted = yearReconciliations.some(
      ({ claim }) => claim.annualLimitRemainingOverrideCents !== undefined,
    );
    balances.annualLimit = createBalance(annualLimitCents, annualLimitRemainingCents, isAdjusted);
  }
  if (deductibleBasis === 'policyYear' && conditionLimit === undefined) return balances;

  const hasLifetimeDeductible = deductibleBasis === 'perConditionLifetime';
  const hasLifetimeTerm = hasLifetimeDeductible || conditionLimit?.basis === 'perConditionLifetime';
  groupByCondition(reconciliations, balanceDate).forEach((group) => {
    const yearGroup = group.filter(({ claim }) => claim.treatmentDate >= yearStartDate);
    if (yearGroup.length === 0 && !hasLifetimeTerm) return;

    const condition = group[0]?.claim.condition ?? '';
    const remainders = getRemainders(condition);
    const conditionBalances: ConditionBalances = { condition };
    if (deductibleBasis !== 'policyYear') {
      conditionBalances.deductible = createDeductibleBalance(
        deductibleCents,
        remainders.deductibleRemainingCents,
        hasLifetimeDeductible ? group : yearGroup,
      );
    }
    const limitRemainingCents = remainders.conditionLimitRemainingCents;
    if (conditionLimit !== undefined && limitRemainingCents !== undefined) {
      conditionBalances.limit = createBalance(
        conditionLimit.amountCents,
        limitRemainingCents,
        false,
      );
    }
    if (conditionBalances.deductible || conditionBalances.limit) {
      balances.conditions.push(conditionBalances);
    }
  });
  return balances;
}
