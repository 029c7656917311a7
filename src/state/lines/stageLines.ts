import type { Formatter } from '../../domain/format/formatter';
import {
  describeDecisionChanges,
  type LineChange,
} from '../../domain/lines/describeDecisionChanges';
import type { LineInput } from '../../domain/lines/lineInput';
import { normalizeLine } from '../../domain/lines/normalizeLine';
import { validateLine, validateLineCount } from '../../domain/lines/validateLine';
import { wasAppealed } from '../../domain/lines/wasAppealed';
import { createFigureFormat } from '../../domain/reconciliation/figureFormat';
import { type CommandResult, RECORD_NOT_FOUND, rejectInput, SUCCESS } from '../commandResult';
import type { Transaction } from '../transaction/transaction';

/**
 * Validates and stages `inputs` as lines of `claimId`. A line that the claim lacks goes to its end.
 * On a claim that was appealed, each replaced decision is recorded on the timeline.
 */
export function stageLines(
  transaction: Transaction,
  formatter: Formatter,
  claimId: string,
  inputs: Omit<LineInput, 'claimId'>[],
): CommandResult {
  const claim = transaction.getRecord('claims', claimId);
  const policy = claim && transaction.getRecord('policies', claim.policyId);
  if (claim === undefined || policy === undefined) return RECORD_NOT_FOUND;
  const { formatCents } = createFigureFormat(formatter, policy.currency);

  const currentLines = transaction.listChildren('invoiceLines', claimId);
  const currentLinesById = new Map(currentLines.map((line) => [line.id, line]));
  const addedCount = inputs.filter(({ id }) => !currentLinesById.has(id)).length;
  const countMessage = validateLineCount(currentLines.length, addedCount);
  if (countMessage !== undefined) return rejectInput(countMessage);

  let nextSortIndex = (currentLines.at(-1)?.sortIndex ?? -1) + 1;
  const changes: LineChange[] = [];
  for (const input of inputs) {
    const line = normalizeLine({ ...input, claimId });
    const error = validateLine(line, formatCents);
    if (error !== undefined) return rejectInput(error.message, error.fieldName);

    const previousLine = currentLinesById.get(line.id);
    const sortIndex = previousLine?.sortIndex ?? nextSortIndex++;
    transaction.putRecord('invoiceLines', { ...line, sortIndex });
    if (previousLine !== undefined) changes.push({ previousLine, line });
  }

  if (wasAppealed(claim, transaction.listChildren('timelineEvents', claimId))) {
    for (const summary of describeDecisionChanges(changes, formatCents)) {
      transaction.putRecord('timelineEvents', {
        id: transaction.createId(),
        claimId,
        type: 'decision',
        at: transaction.now,
        summary,
        done: false,
      });
    }
  }
  return SUCCESS;
}
