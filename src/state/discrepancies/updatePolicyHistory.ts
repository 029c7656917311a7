import { updateDiscrepancyHistory } from '../../domain/discrepancies/updateDiscrepancyHistory';
import type { Discrepancy } from '../../domain/records/discrepancy';
import { type Dataset, getPolicyReconciliations, getReconciliation } from '../records/dataset';
import type { Transaction } from '../transaction/transaction';

/** Calls `putRow` with each new or changed history row of a policy's claims, from `previous` to `next`. */
export function updatePolicyHistory(
  { isPro, now, createId }: Transaction,
  policyId: string,
  { previous, next }: { previous: Dataset; next: Dataset },
  putRow: (row: Discrepancy) => void,
): void {
  // One save can add a row to every claim, and generating an id for each costs more than the row.
  const idPrefix = createId();
  let idCount = 0;
  const options = { isPro, now, putRow, createId: () => `${idPrefix}-${idCount++}` };
  const previousReconciliations = getPolicyReconciliations(previous, policyId);
  getPolicyReconciliations(next, policyId)?.forEach((reconciliation, claimId) => {
    const rows = next.indexes.discrepancies.get(claimId);
    if (rows === undefined && !reconciliation.isFlagged) return;
    const latestRow = rows?.[rows.length - 1];
    // The second lookup finds a claim that came from another policy.
    const previousReconciliation =
      previousReconciliations?.get(claimId) ?? getReconciliation(previous, claimId);
    updateDiscrepancyHistory(latestRow, previousReconciliation, reconciliation, options);
  });
}
