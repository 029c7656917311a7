import type { OverrideKind } from './overrideKind';

export type MathStep = {
  kind:
    | 'billed'
    | 'allowed'
    | 'deductible'
    | 'rate'
    | 'annualLimit'
    | 'conditionLimit'
    | 'expected'
    | 'paid'
    | 'difference';
  label: string;
  formula: string;
  /** Negative for the deductible. Undefined for an absent limit and an undecided difference. */
  amountCents: number | undefined;
  /** The override that can replace this step's input. */
  overrideKind?: OverrideKind;
};

/** Follows an amount that comes from an override. */
export const OVERRIDE_SUFFIX = ', as entered';
