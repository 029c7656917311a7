import type { Claim } from '../../records/claim';
import type { InvoiceLine } from '../../records/invoiceLine';
import type { CalculationOrder } from '../../records/policy';
import type { PolicyRecords } from '../../records/policyRecords';
import { setCalculationOrder, setRate } from './policyEdits';

/** An edit of the user's own entries that adopts the assumptions of a cause. */
export type Correction = {
  /** Replaces the order in all terms of the policy. */
  calculationOrder?: CalculationOrder;
  /** Replaces the rate in the terms that the claim uses. */
  ratePct?: number;
  /** Becomes the claim's deductible override. */
  deductibleRemainingCents?: number;
  waivedClaimIds?: string[];
  lineDecision?: { lineIds: string[]; decision: 'covered' | 'denied' };
};

/** Returns `records` with `correction` applied for `claim`. Unchanged records keep their identity. */
export function correctRecords(
  records: PolicyRecords,
  claim: Claim,
  correction: Correction,
): PolicyRecords {
  const { calculationOrder, ratePct, deductibleRemainingCents, lineDecision } = correction;
  let { policy } = records;
  if (calculationOrder !== undefined) policy = setCalculationOrder(policy, calculationOrder);
  if (ratePct !== undefined) policy = setRate(policy, claim, ratePct);

  const waivedClaimIds = new Set(correction.waivedClaimIds);
  const correctClaim = (other: Claim): Claim => {
    if (waivedClaimIds.has(other.id)) return { ...other, isDeductibleWaived: true };
    if (other.id !== claim.id || deductibleRemainingCents === undefined) return other;
    return { ...other, deductibleRemainingOverrideCents: deductibleRemainingCents };
  };

  const lineIds = new Set(lineDecision?.lineIds);
  const correctLine = (line: InvoiceLine): InvoiceLine =>
    lineDecision !== undefined && lineIds.has(line.id)
      ? { ...line, decision: lineDecision.decision, allowedCents: undefined }
      : line;

  return {
    policy,
    claims: records.claims.map(correctClaim),
    lines: records.lines.map(correctLine),
    events: records.events,
  };
}
