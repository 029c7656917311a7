import { listAttachments } from '../../domain/evidence/evidenceAttachments';
import { type EvidenceInput, evidenceInputSchema } from '../../domain/evidence/evidenceInput';
import type { EvidenceItem } from '../../domain/records/evidenceItem';
import type { CommandContext } from '../commandContext';
import {
  type CommandResult,
  RECORD_NOT_FOUND,
  rejectInput,
  requirePro,
  SUCCESS,
} from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';
import type { Transaction } from '../transaction/transaction';

export type SaveEvidenceItemInput = EvidenceInput & { id: string; claimId: string };

function hasNewAttachment(item: EvidenceItem, previousItem: EvidenceItem | undefined): boolean {
  const previousUris = previousItem ? listAttachments(previousItem).map(({ uri }) => uri) : [];
  return listAttachments(item).some(({ uri }) => !previousUris.includes(uri));
}

export function stageEvidenceItem(
  transaction: Transaction,
  input: SaveEvidenceItemInput,
): CommandResult {
  const { id, claimId } = input;
  if (transaction.getRecord('claims', claimId) === undefined) return RECORD_NOT_FOUND;
  const parsed = evidenceInputSchema.safeParse(input);
  if (!parsed.success) {
    const issue = parsed.error.issues[0];
    return rejectInput(issue?.message ?? 'Check this item', issue?.path[0]?.toString());
  }

  const previousItem = transaction.getRecord('evidenceItems', id);
  const lastItem = transaction.listChildren('evidenceItems', claimId).at(-1);
  const sortIndex = previousItem?.sortIndex ?? (lastItem?.sortIndex ?? -1) + 1;
  const item = { ...parsed.data, id, claimId, sortIndex };
  if (!transaction.isPro && hasNewAttachment(item, previousItem)) return requirePro('attachments');
  transaction.putRecord('evidenceItems', item);
  return SUCCESS;
}

/** Creates or updates an item. The files of attachments that `input` no longer lists are deleted. */
export function saveEvidenceItem(
  context: CommandContext,
  input: SaveEvidenceItemInput,
): CommandResult {
  return runTransaction(context, (transaction) => stageEvidenceItem(transaction, input));
}
