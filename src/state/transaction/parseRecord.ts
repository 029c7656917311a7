import { claimSchema } from '../../domain/records/claim';
import type { CollectionName, RecordTypes } from '../../domain/records/collections';
import { discrepancySchema } from '../../domain/records/discrepancy';
import { evidenceItemSchema } from '../../domain/records/evidenceItem';
import { invoiceLineSchema } from '../../domain/records/invoiceLine';
import { petSchema } from '../../domain/records/pet';
import { policySchema } from '../../domain/records/policy';
import { timelineEventSchema } from '../../domain/records/timelineEvent';
import type { z } from '../../domain/zod';
import { type CommandResult, createSuccess, rejectInput } from '../commandResult';

const RECORD_SCHEMAS: { [Name in CollectionName]: z.ZodType<RecordTypes[Name]> } = {
  pets: petSchema,
  policies: policySchema,
  claims: claimSchema,
  invoiceLines: invoiceLineSchema,
  timelineEvents: timelineEventSchema,
  evidenceItems: evidenceItemSchema,
  discrepancies: discrepancySchema,
};

/**
 * Returns `record` with only the schema's keys, in the schema's order. A restore applies the same
 * schemas, so this keeps every stored record restorable.
 */
export function parseRecord<Name extends CollectionName>(
  name: Name,
  record: RecordTypes[Name],
): CommandResult<RecordTypes[Name]> {
  const result = RECORD_SCHEMAS[name].safeParse(record);
  if (result.success) return createSuccess(result.data);
  const [issue] = result.error.issues;
  return rejectInput(describeIssue(issue), issue?.path[0]?.toString());
}

/** Compares by value. Parsing gives both records the same key order. */
export function isSameRecord<Name extends CollectionName>(
  name: Name,
  first: RecordTypes[Name] | undefined,
  second: RecordTypes[Name] | undefined,
): boolean {
  if (first === undefined || second === undefined) return first === second;
  const [firstText, secondText] = [first, second].map((record) =>
    JSON.stringify(RECORD_SCHEMAS[name].safeParse(record).data ?? record),
  );
  return firstText === secondText;
}

function describeIssue(issue: z.core.$ZodIssue | undefined): string {
  if (issue?.code === 'too_big' && issue.origin === 'string') {
    return `Use ${issue.maximum} characters or fewer`;
  }
  if (issue?.code === 'too_big') return 'Enter a smaller number';
  if (issue?.code === 'too_small') {
    return issue.origin === 'string' ? 'Fill in this field' : 'Enter a larger number';
  }
  if (issue?.code === 'invalid_format' && issue.format === 'date') return 'Enter a valid date';
  return 'Check this entry';
}
