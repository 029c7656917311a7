import type { Policy } from '../records/policy';

/** True when the policy has a per-condition deductible, or a per-condition limit in any of its terms. */
export function isConditionRequired(policy: Policy): boolean {
  return (
    policy.deductibleBasis !== 'policyYear' ||
    [policy, ...policy.termChanges].some((terms) => terms.conditionLimit !== undefined)
  );
}
