import { reconcileTotals } from '../../domain/reconciliation/reconcileClaims';
import type { RecordChanges } from '../../storage/recordChanges';
import { type Dataset, listChildren, sumStoredClaim } from './dataset';

/** Recalculates, in `next`, the policies that `changes` affect. Only a changed claim is summed again. */
export function updateReconciliations(
  previous: Dataset,
  next: Dataset,
  changes: RecordChanges,
): void {
  const changedClaimIds = findChangedClaimIds([previous, next], changes);
  for (const policyId of findChangedPolicyIds(previous, next, changes, changedClaimIds)) {
    const policy = next.policyRules.get(policyId);
    if (policy === undefined) {
      next.reconciliations.delete(policyId);
      continue;
    }
    const previousReconciliations = previous.reconciliations.get(policyId);
    const totals = listChildren(next, 'claims', policyId).map((claim) => {
      const previousTotals = changedClaimIds.has(claim.id)
        ? undefined
        : previousReconciliations?.get(claim.id);
      return previousTotals ?? sumStoredClaim(next, claim);
    });
    next.reconciliations.set(policyId, reconcileTotals(policy, totals));
  }
}

/** Includes each claim that has a changed line or event in any of `datasets`. */
function findChangedClaimIds(datasets: Dataset[], changes: RecordChanges): Set<string> {
  const claimIds = new Set(changes.claims.keys());
  for (const { collections } of datasets) {
    for (const name of ['invoiceLines', 'timelineEvents'] as const) {
      changes[name].forEach((_record, id) => {
        const claimId = collections[name][id]?.claimId;
        if (claimId !== undefined) claimIds.add(claimId);
      });
    }
  }
  return claimIds;
}

function findChangedPolicyIds(
  previous: Dataset,
  next: Dataset,
  changes: RecordChanges,
  changedClaimIds: Set<string>,
): Set<string> {
  const policyIds = new Set(
    [...changes.policies.keys()].filter(
      (id) => next.policyRules.get(id) !== previous.policyRules.get(id),
    ),
  );
  for (const { collections } of [previous, next]) {
    changedClaimIds.forEach((claimId) => {
      const policyId = collections.claims[claimId]?.policyId;
      if (policyId !== undefined) policyIds.add(policyId);
    });
  }
  return policyIds;
}
