import type { Claim } from '../records/claim';
import type { Policy } from '../records/policy';
import { getConditionKey } from './getConditionKey';
import { getPolicyYearIndex } from './policyYearRange';

type ScopedClaim = Pick<Claim, 'treatmentDate' | 'condition'>;

/** Whether the two claims count toward the same deductible of `policy`. */
export function isSameDeductibleScope(
  policy: Policy,
  first: ScopedClaim,
  second: ScopedClaim,
): boolean {
  const { deductibleBasis, startDate } = policy;
  const isSameCondition = getConditionKey(first.condition) === getConditionKey(second.condition);
  if (deductibleBasis !== 'policyYear' && !isSameCondition) return false;
  return (
    deductibleBasis === 'perConditionLifetime' ||
    getPolicyYearIndex(startDate, first.treatmentDate) ===
      getPolicyYearIndex(startDate, second.treatmentDate)
  );
}
