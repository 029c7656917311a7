import type { Claim } from '../records/claim';

export type OverrideKind = 'allowed' | 'deductible' | 'annualLimit';

/** The claim property that holds each kind of override. */
export const OVERRIDE_FIELD_NAMES = {
  allowed: 'allowedTotalOverrideCents',
  deductible: 'deductibleRemainingOverrideCents',
  annualLimit: 'annualLimitRemainingOverrideCents',
} as const satisfies Record<OverrideKind, keyof Claim>;
