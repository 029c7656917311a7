import type { Formatter } from '../format/formatter';
import { getAllowedCents } from './lineTotals';
import { isDecidedStatus, type Reconciliation } from './reconciliation';

export type BillPartKind =
  | 'expected'
  | 'paid'
  | 'difference'
  | 'deductible'
  | 'ownerShare'
  | 'overLimit'
  | 'notAllowed'
  | 'pending';

export type BillPart = { kind: BillPartKind; label: string; amountCents: number };

export type BillBreakdown = {
  /** The parts above 0. They sum to the bill, and there are none when it is not above 0. */
  parts: BillPart[];
  /** What a decided claim paid beyond the expected amount. It is in no part. */
  overpaymentCents: number;
};

/** Splits the part of the bill that is not allowed into the undecided and the decided amount. */
export function splitUnallowedCents(reconciliation: Reconciliation): {
  pendingCents: number;
  notAllowedCents: number;
} {
  const { claim, lineTotals, billedCents, allowedCents } = reconciliation;
  const pendingCents =
    claim.allowedTotalOverrideCents === undefined
      ? getAllowedCents(lineTotals, undefined, lineTotals.pendingChargeCents) - allowedCents
      : 0;
  return { pendingCents, notAllowedCents: billedCents - allowedCents - pendingCents };
}

export function getBillBreakdown(
  reconciliation: Reconciliation,
  formatter: Pick<Formatter, 'formatRate'>,
): BillBreakdown {
  const { claim, terms, allowedCents, deductibleAppliedCents } = reconciliation;
  const { reimbursableCents, expectedCents, paidCents, diffCents } = reconciliation;
  const { pendingCents, notAllowedCents } = splitUnallowedCents(reconciliation);
  const isDecided = isDecidedStatus(claim.status);

  const reimbursementParts: BillPart[] = isDecided
    ? [
        {
          kind: 'paid',
          label: diffCents > 0 ? 'Paid as expected' : 'Paid',
          amountCents: Math.min(paidCents, expectedCents),
        },
        { kind: 'difference', label: 'Difference', amountCents: -diffCents },
      ]
    : [{ kind: 'expected', label: 'Expected', amountCents: expectedCents }];
  const parts: BillPart[] = [
    ...reimbursementParts,
    { kind: 'deductible', label: 'Deductible', amountCents: deductibleAppliedCents },
    {
      kind: 'ownerShare',
      label: `Your ${formatter.formatRate(100 - terms.ratePct)}`,
      amountCents: allowedCents - deductibleAppliedCents - reimbursableCents,
    },
    { kind: 'overLimit', label: 'Over the limit', amountCents: reimbursableCents - expectedCents },
    { kind: 'notAllowed', label: 'Not allowed', amountCents: notAllowedCents },
    { kind: 'pending', label: 'Pending', amountCents: pendingCents },
  ];
  return {
    parts: parts.filter((part) => part.amountCents > 0),
    overpaymentCents: isDecided ? Math.max(0, diffCents) : 0,
  };
}
