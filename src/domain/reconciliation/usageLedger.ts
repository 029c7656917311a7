import type { CalendarDate } from '../dates/calendarDate';
import type { Claim } from '../records/claim';
import type { Policy, PolicyTerms } from '../records/policy';
import type { Payout, Remainders } from './calculatePayout';
import { getConditionKey } from './getConditionKey';
import { getAnniversary, getPolicyYearIndex } from './policyYearRange';

/** What the claims of one scope used. An override above the policy's amount makes it negative. */
type Usage = { deductibleCents: number; isDeductibleMet: boolean; limitCents: number };

/** The usage of each scope that a claim belongs to. */
export type Scopes = { policyYear: Usage; perCondition: Usage; perConditionLifetime: Usage };

/** Returns the scopes of a claim. Successive calls must not decrease `date`. */
export type ScopeLookup = (date: CalendarDate, condition: string | undefined) => Scopes;

function createUsage(): Usage {
  return { deductibleCents: 0, isDeductibleMet: false, limitCents: 0 };
}

export function createScopeLookup(policy: Policy): ScopeLookup {
  const scopesByCondition = new Map<string, Scopes>();
  let policyYear = createUsage();
  let nextAnniversary = '';

  return (date, condition) => {
    if (date >= nextAnniversary) {
      const yearIndex = getPolicyYearIndex(policy.startDate, date);
      nextAnniversary = getAnniversary(policy.startDate, yearIndex + 1);
      policyYear = createUsage();
    }
    const conditionKey = getConditionKey(condition);
    const previousScopes = scopesByCondition.get(conditionKey);
    if (previousScopes?.policyYear === policyYear) return previousScopes;

    const perConditionLifetime = previousScopes?.perConditionLifetime ?? createUsage();
    const scopes = { policyYear, perCondition: createUsage(), perConditionLifetime };
    scopesByCondition.set(conditionKey, scopes);
    return scopes;
  };
}

export function getRemainders(policy: Policy, terms: PolicyTerms, scopes: Scopes): Remainders {
  const { annualLimitCents, conditionLimit } = terms;
  const deductibleUsage = scopes[policy.deductibleBasis];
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
export function recordOverrides(
  policy: Policy,
  terms: PolicyTerms,
  scopes: Scopes,
  claim: Claim,
): void {
  if (claim.deductibleRemainingOverrideCents !== undefined) {
    const usage = scopes[policy.deductibleBasis];
    usage.deductibleCents = terms.deductibleCents - claim.deductibleRemainingOverrideCents;
    usage.isDeductibleMet = false;
  }
  const limitOverrideCents = claim.annualLimitRemainingOverrideCents;
  if (limitOverrideCents !== undefined && terms.annualLimitCents !== undefined) {
    scopes.policyYear.limitCents = terms.annualLimitCents - limitOverrideCents;
  }
}

export function recordPayout(policy: Policy, scopes: Scopes, payout: Payout): void {
  const deductibleUsage = scopes[policy.deductibleBasis];
  deductibleUsage.deductibleCents += payout.deductibleAppliedCents;
  // A lifetime deductible stays met when later terms raise it.
  if (policy.deductibleBasis === 'perConditionLifetime') {
    deductibleUsage.isDeductibleMet =
      payout.deductibleAppliedCents === payout.deductibleRemainingCents;
  }
  scopes.policyYear.limitCents += payout.expectedCents;
  scopes.perCondition.limitCents += payout.expectedCents;
  scopes.perConditionLifetime.limitCents += payout.expectedCents;
}
