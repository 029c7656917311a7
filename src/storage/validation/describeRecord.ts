import type { CollectionName } from '../../domain/records/collections';
import { isJsonObject } from './isJsonObject';
import { quoteText } from './quoteText';

const RECORD_LABELS: Record<CollectionName, { noun: string; titleField: string }> = {
  pets: { noun: 'pet', titleField: 'name' },
  policies: { noun: 'policy', titleField: 'insurer' },
  claims: { noun: 'claim', titleField: 'condition' },
  invoiceLines: { noun: 'invoice line', titleField: 'description' },
  timelineEvents: { noun: 'timeline event', titleField: 'summary' },
  evidenceItems: { noun: 'evidence item', titleField: 'title' },
  discrepancies: { noun: 'recorded difference', titleField: 'note' },
};

/** Returns the subject of a message, such as `The pet “Biscuit”`. `record` can be invalid. */
export function describeRecord(
  collectionName: CollectionName,
  id: string,
  record: unknown,
): string {
  const { noun, titleField } = RECORD_LABELS[collectionName];
  const title = isJsonObject(record) ? record[titleField] : undefined;
  return `The ${noun} ${quoteText(typeof title === 'string' && title !== '' ? title : id)}`;
}
