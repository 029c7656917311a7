import { describeCause } from '../reconciliation/causes/describeCause';
import { describeNoMatch } from '../reconciliation/causes/describeNoMatch';
import type { DifferenceCause } from '../reconciliation/causes/differenceCause';
import type { FigureFormat } from '../reconciliation/figureFormat';
import type { Reconciliation } from '../reconciliation/reconciliation';
import type { ClaimStatus } from '../records/claim';
import type { InvoiceLine } from '../records/invoiceLine';

const STATUS_QUESTIONS: Record<ClaimStatus, string[]> = {
  draft: ['Which documents do you need with this claim?'],
  submitted: ['Has my claim arrived, and is anything missing?', 'When will it be decided?'],
  pending: ['Is anything missing from my claim?', 'When will it be decided?'],
  paid: [],
  denied: [
    'Which part of my policy is the denial based on?',
    'How can it be reviewed, and by when?',
  ],
  appealed: ['Is anything missing from my appeal, and when will it be decided?'],
};

const REFERENCE_QUESTION = 'Can I have your name and a reference for this call?';

function listDifferenceQuestions(
  reconciliation: Reconciliation,
  causes: readonly DifferenceCause[],
  format: FigureFormat,
): string[] {
  if (!reconciliation.isFlagged) return [];
  if (causes.length === 0) return [describeNoMatch(reconciliation, format).question];
  return causes.map((cause) => describeCause(cause, reconciliation, format).question);
}

function listDisputeQuestions(disputedLines: readonly InvoiceLine[]): string[] {
  const [firstLine] = disputedLines;
  if (firstLine === undefined) return [];
  const subject =
    disputedLines.length === 1 ? `“${firstLine.description}”` : 'each line I question';
  return [`Which part of my policy applies to ${subject}?`];
}

/** Returns the questions for a call about one claim, the most specific first. */
export function listCallQuestions(
  reconciliation: Reconciliation,
  causes: readonly DifferenceCause[],
  disputedLines: readonly InvoiceLine[],
  format: FigureFormat,
): string[] {
  return [
    ...new Set([
      ...listDifferenceQuestions(reconciliation, causes, format),
      ...listDisputeQuestions(disputedLines),
      ...STATUS_QUESTIONS[reconciliation.claim.status],
      REFERENCE_QUESTION,
    ]),
  ];
}
