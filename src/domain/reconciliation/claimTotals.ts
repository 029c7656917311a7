import type { Claim } from '../records/claim';
import type { InvoiceLine } from '../records/invoiceLine';
import type { PolicyRecords } from '../records/policyRecords';
import type { TimelineEvent } from '../records/timelineEvent';
import { sortInPlace } from '../sortInPlace';
import type { ClaimInput } from './calculatePayout';
import { compareClaims } from './compareClaims';
import { getConditionKey } from './getConditionKey';
import { getAllowedCents, getBilledCents, type LineTotals, sumLines } from './lineTotals';

/** A claim with the sums of its lines and payments: all that no other claim and no terms affect. */
export type ClaimTotals = ClaimInput & {
  claim: Claim;
  conditionKey: string;
  lineTotals: LineTotals;
  billedCents: number;
  paidCents: number;
  paymentCount: number;
};

/** `lines` and `events` are those of `claim`. */
export function sumClaim(
  claim: Claim,
  lines: readonly InvoiceLine[] = [],
  events: readonly TimelineEvent[] = [],
): ClaimTotals {
  const lineTotals = sumLines(lines);
  const totals = {
    claim,
    conditionKey: getConditionKey(claim.condition),
    lineTotals,
    billedCents: getBilledCents(lineTotals),
    allowedCents: getAllowedCents(lineTotals, claim.allowedTotalOverrideCents),
    isDeductibleWaived: claim.isDeductibleWaived === true,
    paidCents: 0,
    paymentCount: 0,
  };
  events.forEach((event) => {
    if (event.type !== 'payment') return;
    totals.paidCents += event.amountCents ?? 0;
    totals.paymentCount += 1;
  });
  return totals;
}

function groupByClaimId<Child extends { claimId: string }>(
  children: readonly Child[],
): Map<string, Child[]> {
  const childrenByClaimId = new Map<string, Child[]>();
  children.forEach((child) => {
    const siblings = childrenByClaimId.get(child.claimId);
    if (siblings === undefined) childrenByClaimId.set(child.claimId, [child]);
    else siblings.push(child);
  });
  return childrenByClaimId;
}

/** Returns the totals of every claim, in `compareClaims` order. */
export function sumClaims({ claims, lines, events }: PolicyRecords): ClaimTotals[] {
  const linesByClaimId = groupByClaimId(lines);
  const eventsByClaimId = groupByClaimId(events);
  return sortInPlace([...claims], compareClaims).map((claim) =>
    sumClaim(claim, linesByClaimId.get(claim.id), eventsByClaimId.get(claim.id)),
  );
}
