import { updateDiscrepancyHistory } from '../../domain/discrepancies/updateDiscrepancyHistory';
import type { Discrepancy } from '../../domain/records/discrepancy';
import { type Dataset, getReconciliation, listChildren } from '../records/dataset';
import type { Transaction } from '../transaction/transaction';

/** Returns the new and changed history rows of a policy's claims, from `previous` to `next`. */
export function listDiscrepancyUpdates(
  transaction: Transaction,
  policyId: string,
  previous: Dataset,
  next: Dataset,
): Discrepancy[] {
  return listChildren(next, 'claims', policyId).flatMap(({ id }) => {
    const rows = listChildren(next, 'discrepancies', id);
    if (!transaction.isPro && rows.length === 0) return [];
    const reconciliation = getReconciliation(next, id);
    if (reconciliation === undefined) return [];
    const previousReconciliation = getReconciliation(previous, id);
    return updateDiscrepancyHistory(
      rows[rows.length - 1],
      previousReconciliation,
      reconciliation,
      transaction,
    );
  });
}
