import { formatCount } from '../../domain/format/formatCount';
import type { CommandContext } from '../commandContext';
import { listChildren } from './dataset';
import { datasetAtom } from './datasetAtom';
import { findDescendantIds } from './findDescendantIds';

type ParentCollectionName = 'pets' | 'policies' | 'claims';

export type DeletionCounts = {
  policyCount: number;
  claimCount: number;
  lineCount: number;
  eventCount: number;
  evidenceItemCount: number;
  attachmentCount: number;
};

/** Counts the descendants of record `id`, which its deletion also removes. */
function countDeletedRecords(
  { store }: CommandContext,
  name: ParentCollectionName,
  id: string,
): DeletionCounts {
  const dataset = store.get(datasetAtom);
  const { pets, evidenceItems } = dataset.collections;
  const idsByName = findDescendantIds(
    (childName, parentId) => listChildren(dataset, childName, parentId),
    name,
    id,
  );
  const items = (idsByName.get('evidenceItems') ?? []).flatMap(
    (itemId) => evidenceItems[itemId] ?? [],
  );
  let attachmentCount = name === 'pets' && pets[id]?.photoUri !== undefined ? 1 : 0;
  for (const item of items) attachmentCount += item.imageUris.length + item.pdfAttachments.length;

  return {
    policyCount: idsByName.get('policies')?.length ?? 0,
    claimCount: idsByName.get('claims')?.length ?? 0,
    lineCount: idsByName.get('invoiceLines')?.length ?? 0,
    eventCount: idsByName.get('timelineEvents')?.length ?? 0,
    evidenceItemCount: items.length,
    attachmentCount,
  };
}

/** Returns the message of the confirmation that precedes the deletion of record `id`. */
export function describeDeletion(
  context: CommandContext,
  name: ParentCollectionName,
  id: string,
): string {
  const counts = countDeletedRecords(context, name, id);
  const nounCounts: [number, string, string?][] = [
    [counts.policyCount, 'policy', 'policies'],
    [counts.claimCount, 'claim'],
    [counts.lineCount, 'invoice line'],
    [counts.eventCount, 'timeline entry', 'timeline entries'],
    [counts.evidenceItemCount, 'evidence item'],
    [counts.attachmentCount, 'attachment'],
  ];
  const phrases = nounCounts.filter(([count]) => count > 0).map((entry) => formatCount(...entry));
  const lastPhrase = phrases.pop();
  if (lastPhrase === undefined) return 'This can’t be undone.';
  const list = phrases.length === 0 ? lastPhrase : `${phrases.join(', ')} and ${lastPhrase}`;
  return `This also deletes ${list}. It can’t be undone.`;
}
