import { useCallback, useState } from 'react';

import type { ParsedInvoice } from '../../domain/invoice/parsedInvoice';
import { createReviewRows, isCompleteRow, type ReviewRow } from '../../domain/invoice/reviewRows';
import { useNavigation } from '../../navigation/useNavigation';

type ReviewRowState = {
  rows: ReviewRow[];
  hasChanges: boolean;
  /** Opens the editor instead for a row that lacks a description or an amount. */
  toggleRow: (row: ReviewRow) => void;
  editRow: (row: ReviewRow) => void;
};

export function useReviewRows(invoice: ParsedInvoice, currency: string): ReviewRowState {
  const navigation = useNavigation();
  const [initialRows] = useState(() => createReviewRows(invoice));
  const [rows, setRows] = useState(initialRows);

  const replaceRow = useCallback((nextRow: ReviewRow) => {
    setRows((currentRows) =>
      currentRows.map((row) => (row.rowIndex === nextRow.rowIndex ? nextRow : row)),
    );
  }, []);

  const editRow = useCallback(
    (row: ReviewRow) =>
      navigation.openRoute({
        name: 'pastedLineEditor',
        row,
        currency,
        onSave: (line) => replaceRow({ ...row, ...line, isSelected: true, isUncertain: false }),
      }),
    [navigation, currency, replaceRow],
  );

  const toggleRow = useCallback(
    (row: ReviewRow) =>
      isCompleteRow(row) ? replaceRow({ ...row, isSelected: !row.isSelected }) : editRow(row),
    [replaceRow, editRow],
  );

  return { rows, hasChanges: rows !== initialRows, toggleRow, editRow };
}
