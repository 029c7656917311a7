import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { FieldMessage } from '../../components/form/FieldMessage';
import { useIsStackedLayout } from '../../components/hooks/useIsStackedLayout';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { formatCount } from '../../domain/format/formatCount';
import type { ParsedInvoice } from '../../domain/invoice/parsedInvoice';
import { listSelectedRows } from '../../domain/invoice/reviewRows';
import { sumBilledCents } from '../../domain/lines/sumBilledCents';
import { validateLineCount } from '../../domain/lines/validateLine';
import { useDismissGuard } from '../../navigation/dismissGuard';
import { useNavigation } from '../../navigation/useNavigation';
import { addLines } from '../../state/lines/addLines';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useRecordId } from '../common/useRecordId';
import { ReviewList } from './ReviewList';
import { ReviewRowItem } from './ReviewRowItem';
import { TotalComparison } from './TotalComparison';
import { useReviewRows } from './useReviewRows';

type InvoiceReviewProps = {
  claimId: string;
  currency: string;
  existingLineCount: number;
  invoice: ParsedInvoice;
  onEditText: () => void;
};

export function InvoiceReview(props: InvoiceReviewProps): ReactElement {
  const { claimId, currency, invoice } = props;
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  const lineIdPrefix = useRecordId();
  // The count must not include this invoice's own lines while the screen closes after a save.
  const [existingLineCount] = useState(props.existingLineCount);
  const { rows, hasChanges, toggleRow, editRow } = useReviewRows(invoice, currency);
  useDismissGuard(() => true);

  const selectedRows = listSelectedRows(rows);
  const countText = formatCount(selectedRows.length, 'line');
  const countMessage = validateLineCount(existingLineCount, selectedRows.length);

  function saveLines(): void {
    const lines = selectedRows.map(({ rowIndex, description, billedCents }) => ({
      id: `${lineIdPrefix}-${rowIndex}`,
      description,
      billedCents,
    }));
    const result = addLines(context, { claimId, lines });
    if (!result.ok) return feedback.reportFailure(result);
    feedback.reportSuccess(`${countText} added`);
    navigation.closeRoute();
  }

  async function returnToText(): Promise<void> {
    const isConfirmed =
      !hasChanges ||
      (await context.services.dialogs.requestConfirmation({
        title: 'Go back to the text?',
        message: 'The lines will be read again, without the changes you made here.',
        confirmLabel: 'Go back',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isConfirmed) props.onEditText();
  }

  const comparison = selectedRows.length > 0 && (
    <TotalComparison
      sumCents={sumBilledCents(selectedRows)}
      printedTotalCents={invoice.printedTotalCents}
      currency={currency}
    />
  );

  return (
    <ScreenFrame
      footer={
        <>
          {!isStacked && comparison}
          <FieldMessage error={countMessage} />
          <Button
            label={selectedRows.length === 0 ? 'Add lines' : `Add ${countText}`}
            isDisabled={selectedRows.length === 0 || countMessage !== undefined}
            onPress={saveLines}
          />
        </>
      }
    >
      <ReviewList
        rows={rows}
        renderRow={(row) => (
          <ReviewRowItem row={row} currency={currency} onToggle={toggleRow} onEdit={editRow} />
        )}
        header={
          <>
            {isStacked && comparison}
            {invoice.lines.length === 0 && (
              <Notice
                tone="warning"
                title="No lines were found"
                message="Tick the amounts that are charges, or edit the text."
              />
            )}
            {existingLineCount > 0 && (
              <Notice
                message={`This claim already has ${formatCount(existingLineCount, 'line')}. These are added to it.`}
              />
            )}
          </>
        }
        footer={<Button variant="plain" label="Edit the text" onPress={returnToText} />}
      />
    </ScreenFrame>
  );
}
