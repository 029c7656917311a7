import type { Policy } from '../../domain/records/policy';
import { isSameRecord } from '../transaction/parseRecord';

/** Returns `policy` with fixed values for its descriptive text, which no figure, deadline or claim rule reads. */
export function toPolicyRules(policy: Policy): Policy {
  return {
    ...policy,
    insurer: 'Insurer',
    policyNumber: undefined,
    notes: undefined,
    exclusions: undefined,
    claimsPhoneNumber: undefined,
  };
}

export function hasSameRules(first: Policy | undefined, second: Policy | undefined): boolean {
  return isSameRecord('policies', first && toPolicyRules(first), second && toPolicyRules(second));
}
