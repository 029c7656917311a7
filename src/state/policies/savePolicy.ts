import { createFormatter } from '../../domain/format/formatter';
import {
  applyTermsEdit,
  getLatestTerms,
  hasSameTerms,
  pickTerms,
  TERMS_EDIT_REQUIRED_MESSAGE,
  type TermsEdit,
} from '../../domain/policies/termsEdit';
import {
  hasSameClaimRequirements,
  validateEffectiveDate,
  validatePolicy,
} from '../../domain/policies/validatePolicy';
import type { Policy } from '../../domain/records/policy';
import { trimToUndefined } from '../../domain/text/trimToUndefined';
import type { CommandContext } from '../commandContext';
import { type CommandResult, RECORD_NOT_FOUND, rejectInput, SUCCESS } from '../commandResult';
import { checkFreeLimit } from '../entitlement/checkFreeLimit';
import { runTransaction } from '../transaction/runTransaction';

export type PolicyInput = Omit<Policy, 'termChanges'>;

// A term change has no `deductibleBasis`, so another one would recalculate the earlier claims.
const DATED_BASIS_MESSAGE =
  'This choice cannot start on a date. Change it back, or give this policy an end date and add the new terms as another policy.';

/**
 * Creates or replaces the policy with `input.id`. `termsEdit` says which terms those of `input` are.
 * It is required when the policy has claims and they differ from its latest terms.
 */
export function savePolicy(
  context: CommandContext,
  input: PolicyInput,
  termsEdit?: TermsEdit,
): CommandResult {
  const formatter = createFormatter(context.services.locale);
  return runTransaction(context, (transaction) => {
    if (transaction.getRecord('pets', input.petId) === undefined) return RECORD_NOT_FOUND;
    const storedPolicy = transaction.getRecord('policies', input.id);
    const claims = transaction.listChildren('claims', input.id);

    const policy = applyInput(storedPolicy, input, termsEdit ?? { kind: 'correction' });
    // Each claim was checked against the stored policy when it or the policy was last saved.
    const claimsToCheck =
      storedPolicy && hasSameClaimRequirements(storedPolicy, policy) ? [] : claims;
    const effectiveDate = termsEdit?.effectiveDate;
    const error =
      (effectiveDate === undefined
        ? undefined
        : validateEffectiveDate(policy, effectiveDate, formatter)) ??
      validatePolicy(policy, claimsToCheck, formatter);
    if (error !== undefined) return rejectInput(error.message, error.fieldName);

    const hasEditedTerms =
      storedPolicy !== undefined && !hasSameTerms(getLatestTerms(storedPolicy), input);
    if (hasEditedTerms && claims.length > 0 && termsEdit === undefined) {
      return rejectInput(TERMS_EDIT_REQUIRED_MESSAGE, 'termsEdit');
    }
    const hasEditedBasis = storedPolicy && storedPolicy.deductibleBasis !== input.deductibleBasis;
    if (hasEditedBasis && termsEdit?.kind === 'newTerms') {
      return rejectInput(DATED_BASIS_MESSAGE, 'deductibleBasis');
    }
    const limitFailure = storedPolicy ? undefined : checkFreeLimit(transaction, 'additionalPolicy');
    if (limitFailure !== undefined) return limitFailure;

    transaction.putRecord('policies', policy);
    return SUCCESS;
  });
}

function applyInput(
  storedPolicy: Policy | undefined,
  input: PolicyInput,
  termsEdit: TermsEdit,
): Policy {
  const policy: Policy = {
    ...input,
    ...pickTerms(storedPolicy ?? input),
    termChanges: storedPolicy?.termChanges ?? [],
    insurer: input.insurer.trim(),
    policyNumber: trimToUndefined(input.policyNumber),
    notes: trimToUndefined(input.notes),
    exclusions: trimToUndefined(input.exclusions),
    claimsPhoneNumber: trimToUndefined(input.claimsPhoneNumber),
  };
  return applyTermsEdit(policy, input, termsEdit);
}
