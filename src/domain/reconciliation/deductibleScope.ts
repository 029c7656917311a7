import type { Claim } from '../records/claim';
import type { Policy } from '../records/policy';
import { compareClaims } from './compareClaims';
import { getConditionKey } from './getConditionKey';
import { getPolicyYearIndex } from './policyYearRange';
import type { Reconciliation } from './reconciliation';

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

/** Whether `other` comes before `claim` and used or overrode its deductible. */
function isEarlierDeductibleUse(policy: Policy, other: Reconciliation, claim: Claim): boolean {
  return (
    (other.deductibleAppliedCents > 0 ||
      other.claim.deductibleRemainingOverrideCents !== undefined) &&
    compareClaims(other.claim, claim) < 0 &&
    isSameDeductibleScope(policy, other.claim, claim)
  );
}

/** The result is in calculation order. */
export function listEarlierDeductibleUses(
  policy: Policy,
  reconciliations: ReadonlyMap<string, Reconciliation>,
  claim: Claim,
): Reconciliation[] {
  const earlierUses: Reconciliation[] = [];
  reconciliations.forEach((other) => {
    if (isEarlierDeductibleUse(policy, other, claim)) earlierUses.push(other);
  });
  return earlierUses;
}
