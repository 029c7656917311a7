import type { Policy } from '../records/policy';
import type { PolicyRecords } from '../records/policyRecords';
import { calculatePayout } from './calculatePayout';
import { compareClaims } from './compareClaims';
import { getTermsOn } from './getTermsOn';
import {
  addLine,
  createLineTotals,
  getAllowedCents,
  getBilledCents,
  type LineTotals,
} from './lineTotals';
import { isDecidedStatus, type Reconciliation } from './reconciliation';
import { createScopeLookup, getRemainders, recordOverrides, recordPayout } from './usageLedger';

/** A claim with the sums of its lines and payments. */
export type ClaimTotals = Pick<
  Reconciliation,
  'claim' | 'lineTotals' | 'paidCents' | 'paymentCount'
>;

function sumClaims({ claims, lines, events }: PolicyRecords): ClaimTotals[] {
  const totalsByClaimId = new Map<string, ClaimTotals>();
  const sortedTotals = [...claims].sort(compareClaims).map((claim) => {
    const totals = { claim, lineTotals: createLineTotals(), paidCents: 0, paymentCount: 0 };
    totalsByClaimId.set(claim.id, totals);
    return totals;
  });

  // A claim's lines are usually adjacent, so one lookup serves all of them.
  let claimId: string | undefined;
  let lineTotals: LineTotals | undefined;
  lines.forEach((line) => {
    if (line.claimId !== claimId) {
      claimId = line.claimId;
      lineTotals = totalsByClaimId.get(claimId)?.lineTotals;
    }
    if (lineTotals !== undefined) addLine(lineTotals, line);
  });

  events.forEach((event) => {
    const totals = event.type === 'payment' ? totalsByClaimId.get(event.claimId) : undefined;
    if (totals === undefined) return;
    totals.paidCents += event.amountCents ?? 0;
    totals.paymentCount += 1;
  });
  return sortedTotals;
}

/** Runs the formula over `sortedTotals`, which are in `compareClaims` order. */
export function reconcileTotals(
  policy: Policy,
  sortedTotals: readonly ClaimTotals[],
): Map<string, Reconciliation> {
  const reconciliations = new Map<string, Reconciliation>();
  const getScopes = createScopeLookup(policy);

  sortedTotals.forEach(({ claim, lineTotals, paidCents, paymentCount }) => {
    const terms = getTermsOn(policy, claim.treatmentDate);
    const scopes = getScopes(claim.treatmentDate, claim.condition);
    recordOverrides(policy, terms, scopes, claim);
    const remainders = getRemainders(policy, terms, scopes);
    const payout = calculatePayout({
      terms,
      allowedCents: getAllowedCents(lineTotals, claim.allowedTotalOverrideCents),
      isDeductibleWaived: claim.isDeductibleWaived === true,
      deductibleRemainingCents: remainders.deductibleRemainingCents,
      annualLimitRemainingCents: remainders.annualLimitRemainingCents,
      conditionLimitRemainingCents: remainders.conditionLimitRemainingCents,
    });
    recordPayout(policy, scopes, payout);

    const diffCents = paidCents - payout.expectedCents;
    const reconciliation = Object.assign(payout, {
      claim,
      lineTotals,
      billedCents: getBilledCents(lineTotals),
      paidCents,
      paymentCount,
      diffCents,
      isFlagged: diffCents !== 0 && isDecidedStatus(claim.status),
    });
    reconciliations.set(claim.id, reconciliation);
  });
  return reconciliations;
}

/** Returns the figures of every claim by claim id. The map iterates in `compareClaims` order. */
export function reconcileClaims(records: PolicyRecords): Map<string, Reconciliation> {
  return reconcileTotals(records.policy, sumClaims(records));
}
