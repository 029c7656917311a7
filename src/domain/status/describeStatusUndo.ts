import { formatCount } from '../format/formatCount';
import type { Formatter } from '../format/formatter';
import { CLAIM_STATUS_LABELS } from '../format/labels';
import type { Claim } from '../records/claim';
import type { StatusUndoPlan } from './planStatusUndo';

/** Describes the changes to `claim` that `plan` reverts. */
export function describeStatusUndo(
  plan: StatusUndoPlan,
  claim: Claim,
  formatter: Formatter,
  currency: string,
): string {
  const { revertedClaim, revertedLines, removedEvents } = plan;
  const sentences = [`The claim goes back to ${CLAIM_STATUS_LABELS[revertedClaim.status]}.`];
  for (const { amountCents } of removedEvents) {
    if (amountCents === undefined) continue;
    const amount = formatter.formatMoney(amountCents, currency);
    sentences.push(`The ${amount} payment entered with this change is removed.`);
  }
  if (revertedLines.length > 0) {
    const lines = formatCount(revertedLines.length, 'invoice line');
    sentences.push(`The decision and reason it gave ${lines} are taken back.`);
  }
  if (claim.appealDueDate !== undefined && claim.appealDueDate !== revertedClaim.appealDueDate) {
    const date = formatter.formatDate(claim.appealDueDate);
    sentences.push(`The appeal deadline of ${date} is removed.`);
  }
  return sentences.join(' ');
}
