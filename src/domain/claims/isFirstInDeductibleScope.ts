import { compareClaims } from '../reconciliation/compareClaims';
import { isSameDeductibleScope } from '../reconciliation/deductibleScope';
import { getTermsOn } from '../reconciliation/getTermsOn';
import type { Claim } from '../records/claim';
import type { Policy } from '../records/policy';

const LAST_INSTANT = '9999-12-31T23:59:59.999Z';

/**
 * True when `claim` has a deductible that none of the policy's other `claims` reaches before it.
 * `claim` can be unsaved, in which case it follows the other claims of its treatment date.
 */
export function isFirstInDeductibleScope(
  policy: Policy,
  claims: readonly Claim[],
  claim: Pick<Claim, 'id' | 'treatmentDate' | 'condition'>,
): boolean {
  if (getTermsOn(policy, claim.treatmentDate).deductibleCents === 0) return false;
  const createdAt = claims.find(({ id }) => id === claim.id)?.createdAt ?? LAST_INSTANT;
  const sortKey = { ...claim, createdAt };
  return !claims.some(
    (other) =>
      other.id !== claim.id &&
      other.isDeductibleWaived !== true &&
      compareClaims(other, sortKey) < 0 &&
      isSameDeductibleScope(policy, other, claim),
  );
}
