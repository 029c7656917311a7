import { updateDiscrepancyHistory } from '../../domain/discrepancies/updateDiscrepancyHistory';
import type { Discrepancy } from '../../domain/records/discrepancy';
import { type Dataset, getPolicyReconciliations, getReconciliation } from '../records/dataset';
import type { Transaction } from '../transaction/transaction';

/** Returns the new and changed history rows of a policy's claims, from `previous` to `next`. */
export function listDiscrepancyUpdates(
  transaction: Transaction,
  policyId: string,
  previous: Dataset,
  next: Dataset,
): Discrepancy[] {
  const updatedRows: Discrepancy[] = [];
  // One save can add a row to every claim, and generating an id for each costs more than the row.
  const idPrefix = transaction.createId();
  const options = { ...transaction, createId: () => `${idPrefix}-${updatedRows.length}` };
  getPolicyReconciliations(next, policyId)?.forEach((reconciliation, claimId) => {
    const rows = next.indexes.discrepancies.get(claimId);
    if (rows === undefined && !reconciliation.isFlagged) return;
    const latestRow = rows?.[rows.length - 1];
    const previousReconciliation = getReconciliation(previous, claimId);
    updateDiscrepancyHistory(latestRow, previousReconciliation, reconciliation, options).forEach(
      (row) => updatedRows.push(row),
    );
  });
  return updatedRows;
}
