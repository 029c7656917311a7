import type { CalendarDate } from '../dates/calendarDate';
import type { Claim } from '../records/claim';
import type { DeductibleBasis, Policy, PolicyTerms } from '../records/policy';
import type { PayoutSteps, Remainders } from './calculatePayout';
import { getAnniversary, getPolicyYearIndex } from './policyYearRange';

/** What the claims of one scope used. An override above the policy's amount makes it negative. */
type Usage = { deductibleCents: number; isDeductibleMet: boolean; limitCents: number };

/** The usage of each scope that a claim belongs to. `deductible` is the one that the policy names. */
export type Scopes = Record<DeductibleBasis | 'deductible', Usage>;

/** Returns the scopes of a claim. Successive calls must not decrease `date`. */
export type ScopeLookup = (date: CalendarDate, conditionKey: string) => Scopes;

function createUsage(): Usage {
  return { deductibleCents: 0, isDeductibleMet: false, limitCents: 0 };
}

export function createScopeLookup(policy: Policy): ScopeLookup {
  const scopesByCondition = new Map<string, Scopes>();
  let policyYear = createUsage();
  let nextAnniversary = '';

  return (date, conditionKey) => {
    if (date >= nextAnniversary) {
      const yearIndex = getPolicyYearIndex(policy.startDate, date);
      nextAnniversary = getAnniversary(policy.startDate, yearIndex + 1);
      policyYear = createUsage();
    }
    const previousScopes = scopesByCondition.get(conditionKey);
    if (previousScopes?.policyYear === policyYear) return previousScopes;

    const perConditionLifetime = previousScopes?.perConditionLifetime ?? createUsage();
    const usages = { policyYear, perCondition: createUsage(), perConditionLifetime };
    const scopes = { ...usages, deductible: usages[policy.deductibleBasis] };
    scopesByCondition.set(conditionKey, scopes);
    return scopes;
  };
}

export function getRemainders(terms: PolicyTerms, scopes: Scopes): Remainders {
  const { annualLimitCents, conditionLimit } = terms;
  const deductibleUsage = scopes.deductible;
  return {
    deductibleRemainingCents: deductibleUsage.isDeductibleMet
      ? 0
      : Math.max(0, terms.deductibleCents - deductibleUsage.deductibleCents),
    annualLimitRemainingCents:
      annualLimitCents === undefined
        ? undefined
        : Math.max(0, annualLimitCents - scopes.policyYear.limitCents),
    conditionLimitRemainingCents:
      conditionLimit === undefined
        ? undefined
        : Math.max(0, conditionLimit.amountCents - scopes[conditionLimit.basis].limitCents),
  };
}

/** Sets the usage of `scopes` so that their remainders equal the overrides of `claim`. */
export function recordOverrides(terms: PolicyTerms, scopes: Scopes, claim: Claim): void {
  if (claim.deductibleRemainingOverrideCents !== undefined) {
    const usage = scopes.deductible;
    usage.deductibleCents = terms.deductibleCents - claim.deductibleRemainingOverrideCents;
    usage.isDeductibleMet = false;
  }
  const limitOverrideCents = claim.annualLimitRemainingOverrideCents;
  if (limitOverrideCents !== undefined && terms.annualLimitCents !== undefined) {
    scopes.policyYear.limitCents = terms.annualLimitCents - limitOverrideCents;
  }
}

export function recordPayout(
  policy: Policy,
  scopes: Scopes,
  remainders: Remainders,
  payout: PayoutSteps,
): void {
  const deductibleUsage = scopes.deductible;
  deductibleUsage.deductibleCents += payout.deductibleAppliedCents;
  // A lifetime deductible stays met when later terms raise it.
  if (policy.deductibleBasis === 'perConditionLifetime') {
    deductibleUsage.isDeductibleMet =
      payout.deductibleAppliedCents === remainders.deductibleRemainingCents;
  }
  scopes.policyYear.limitCents += payout.expectedCents;
  scopes.perCondition.limitCents += payout.expectedCents;
  scopes.perConditionLifetime.limitCents += payout.expectedCents;
}
