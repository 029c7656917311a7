import type { Formatter } from '../format/formatter';
import { getClaimTitle } from '../format/labels';
import type { FieldError } from '../input/fieldError';
import type { Claim } from '../records/claim';
import type { Policy } from '../records/policy';
import { isConditionRequired } from './isConditionRequired';
import { describePolicyDates, isWithinPolicyDates } from './policyDates';

/** Returns the first rule that `policy` breaks, by itself or for one of its `claims`. */
export function validatePolicy(
  policy: Policy,
  claims: readonly Claim[],
  formatter: Formatter,
): FieldError | undefined {
  if (policy.insurer === '') return { fieldName: 'insurer', message: 'Enter the insurer’s name' };
  if ([policy, ...policy.termChanges].some(({ ratePct }) => ratePct < 0 || ratePct > 100)) {
    return { fieldName: 'ratePct', message: 'Enter a rate from 0 to 100' };
  }
  if (policy.endDate !== undefined && policy.endDate < policy.startDate) {
    return { fieldName: 'endDate', message: 'Enter the start date or a later one' };
  }
  return (
    validateTermChangeDates(policy, formatter) ??
    validateTreatmentDates(policy, claims, formatter) ??
    validateConditions(policy, claims, formatter)
  );
}

/** Whether `validatePolicy` accepts the same claims for both policies. */
export function hasSameClaimRequirements(first: Policy, second: Policy): boolean {
  return (
    first.startDate === second.startDate &&
    first.endDate === second.endDate &&
    isConditionRequired(first) === isConditionRequired(second)
  );
}

/** Returns the error for a term change that cannot start on `effectiveDate`. */
export function validateEffectiveDate(
  policy: Policy,
  effectiveDate: string,
  formatter: Formatter,
): FieldError | undefined {
  const fieldName = 'effectiveDate';
  if (effectiveDate === policy.startDate) {
    const message = `Enter a date after ${formatter.formatDate(policy.startDate)}, when the policy starts`;
    return { fieldName, message };
  }
  if (!isWithinPolicyDates(policy, effectiveDate)) {
    const message = `Enter a date within this policy, which ${describePolicyDates(policy, formatter)}`;
    return { fieldName, message };
  }
  if (policy.termChanges.filter((change) => change.effectiveDate === effectiveDate).length > 1) {
    const message = `Other terms already start on ${formatter.formatDate(effectiveDate)}. Enter another date.`;
    return { fieldName, message };
  }
  return undefined;
}

function validateTermChangeDates(
  policy: Policy,
  { formatDate }: Formatter,
): FieldError | undefined {
  for (const { effectiveDate } of policy.termChanges) {
    if (effectiveDate <= policy.startDate) {
      const message = `Enter a date before ${formatDate(effectiveDate)}, when new terms start`;
      return { fieldName: 'startDate', message };
    }
    if (!isWithinPolicyDates(policy, effectiveDate)) {
      const message = `New terms start on ${formatDate(effectiveDate)}. Enter that date or a later one.`;
      return { fieldName: 'endDate', message };
    }
  }
  return undefined;
}

function validateTreatmentDates(
  policy: Policy,
  claims: readonly Claim[],
  formatter: Formatter,
): FieldError | undefined {
  const outsideClaims = claims.filter((claim) => !isWithinPolicyDates(policy, claim.treatmentDate));
  outsideClaims.sort((first, second) => (first.treatmentDate < second.treatmentDate ? -1 : 1));
  const isBeforeStart = outsideClaims.some((claim) => claim.treatmentDate < policy.startDate);
  // The message names the farthest claim, so that its date fixes the field for every claim.
  const claim = isBeforeStart ? outsideClaims[0] : outsideClaims[outsideClaims.length - 1];
  if (claim === undefined) return undefined;

  const fact = `The claim “${getClaimTitle(claim)}” is for treatment on ${formatter.formatDate(claim.treatmentDate)}.`;
  return isBeforeStart
    ? { fieldName: 'startDate', message: `${fact} Enter that date or an earlier one.` }
    : { fieldName: 'endDate', message: `${fact} Enter that date or a later one.` };
}

function validateConditions(
  policy: Policy,
  claims: readonly Claim[],
  { formatDate }: Formatter,
): FieldError | undefined {
  const claim = claims.find(({ condition }) => condition === undefined);
  if (claim === undefined || !isConditionRequired(policy)) return undefined;
  return {
    fieldName: policy.deductibleBasis === 'policyYear' ? 'conditionLimit' : 'deductibleBasis',
    message: `This needs a condition on every claim. Add one to the claim from ${formatDate(claim.treatmentDate)} first.`,
  };
}
