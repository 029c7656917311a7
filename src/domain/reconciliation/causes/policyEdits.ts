import type { Claim } from '../../records/claim';
import type { CalculationOrder, Policy } from '../../records/policy';
import { findTermChangeOn } from '../getTermsOn';

/** Returns `policy` with `calculationOrder` in all of its terms. */
export function setCalculationOrder(policy: Policy, calculationOrder: CalculationOrder): Policy {
  const termChanges = policy.termChanges.map((change) => ({ ...change, calculationOrder }));
  return { ...policy, calculationOrder, termChanges };
}

/** Returns `policy` with `ratePct` in the terms that `claim` uses. */
export function setRate(policy: Policy, claim: Claim, ratePct: number): Policy {
  const currentChange = findTermChangeOn(policy, claim.treatmentDate);
  if (currentChange === undefined) return { ...policy, ratePct };
  const termChanges = policy.termChanges.map((change) =>
    change === currentChange ? { ...change, ratePct } : change,
  );
  return { ...policy, termChanges };
}
