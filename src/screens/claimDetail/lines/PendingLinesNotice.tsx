import type { ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { formatCount } from '../../../domain/format/formatCount';
import { hasDecisionDetails } from '../../../domain/lines/hasDecisionDetails';
import { listPendingLines } from '../../../domain/lines/listPendingLines';
import { isDiscountLine } from '../../../domain/reconciliation/lineTotals';
import type { InvoiceLine } from '../../../domain/records/invoiceLine';
import type { CommandResult } from '../../../state/commandResult';
import { coverPendingLines } from '../../../state/lines/coverPendingLines';
import { decideLines } from '../../../state/lines/decideLines';
import { claimLinesAtom } from '../../../state/records/recordAtoms';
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

  /** A line that the user has moved, deleted or decided again since then stays as it is. */
  function revertLines(coveredIds: Set<string>): CommandResult {
    const lineIds = context.store
      .get(claimLinesAtom(claimId))
      .filter(
        (line) =>
          coveredIds.has(line.id) && line.decision === 'covered' && !hasDecisionDetails(line),
      )
      .map((line) => line.id);
    return decideLines(context, { claimId, lineIds, decision: 'pending' });
  }

  function coverLines(): void {
    const result = coverPendingLines(context, claimId);
    if (!result.ok) return feedback.reportFailure(result);
    const lineIds = result.value;
    if (lineIds.length === 0) return;
    feedback.reportSuccess();
    context.store.set(undoOfferAtom, {
      message: `${formatCount(lineIds.length, 'line')} marked covered`,
      undoAction: () => revertLines(new Set(lineIds)),
    });
  }

  return (
    <Notice
      message={
        hasDecidedLine
          ? `${formatCount(pendingCount, 'line has', 'lines have')} no decision yet.`
          : 'Tap any line that the insurer denies or reduces.'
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
