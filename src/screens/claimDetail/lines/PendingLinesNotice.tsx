import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { formatCount } from '../../../domain/format/formatCount';
import { listPendingLines } from '../../../domain/lines/listPendingLines';
import { isDiscountLine } from '../../../domain/reconciliation/lineTotals';
import type { InvoiceLine } from '../../../domain/records/invoiceLine';
import { coverPendingLines } from '../../../state/lines/coverPendingLines';
import { decideLines } from '../../../state/lines/decideLines';
import { useCommandContext } from '../../common/useCommandContext';
import { useCommandFeedback } from '../../common/useCommandFeedback';
import { undoOfferAtom } from '../undoOfferAtom';

type PendingLinesNoticeProps = { claimId: string; lines: InvoiceLine[] };

export function PendingLinesNotice({
  claimId,
  lines,
}: PendingLinesNoticeProps): ReactElement | null {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const pendingCount = listPendingLines(lines).length;
  if (pendingCount === 0) return null;
  const hasDecidedLine = lines.some((line) => !isDiscountLine(line) && line.decision !== 'pending');

  function coverLines(): void {
    const result = coverPendingLines(context, claimId);
    if (!result.ok) return feedback.reportFailure(result);
    const lineIds = result.value;
    if (lineIds.length === 0) return;
    feedback.reportSuccess();
    context.store.set(undoOfferAtom, {
      message: `${formatCount(lineIds.length, 'line')} marked covered`,
      undoAction: () => decideLines(context, { claimId, lineIds, decision: 'pending' }),
    });
  }

  return (
    <Notice
      message={
        hasDecidedLine
          ? `${formatCount(pendingCount, 'line has', 'lines have')} no decision yet.`
          : 'When the insurer answers, tap any line that was denied or reduced.'
      }
    >
      <Button
        variant="plain"
        isCompact
        label={hasDecidedLine ? 'Mark the rest covered' : 'Mark all covered'}
        onPress={coverLines}
      />
    </Notice>
  );
}
