import { MAX_LINES_PER_CLAIM } from '../../domain/inputLimits';
import { isWithinPolicyDates } from '../../domain/policies/policyDates';
import type { Claim } from '../../domain/records/claim';
import type { CollectionName, Collections } from '../../domain/records/collections';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import type { Policy } from '../../domain/records/policy';
import type { TimelineEvent } from '../../domain/records/timelineEvent';
import { describeRecord } from './describeRecord';
import { InvalidDataError } from './invalidDataError';

function checkRecords<StoredRecord extends { id: string }>(
  collectionName: CollectionName,
  recordsById: Record<string, StoredRecord>,
  findProblem: (record: StoredRecord) => string | undefined,
): void {
  Object.values(recordsById).forEach((record) => {
    const problem = findProblem(record);
    if (problem === undefined) return;
    throw new InvalidDataError(`${describeRecord(collectionName, record.id, record)} ${problem}.`);
  });
}

function checkReferences(collections: Collections): void {
  // `Object.hasOwn` excludes ids such as `constructor`, which every object inherits.
  checkRecords('policies', collections.policies, ({ petId }) =>
    Object.hasOwn(collections.pets, petId) ? undefined : 'belongs to a pet that is missing',
  );
  checkRecords('claims', collections.claims, ({ policyId }) =>
    Object.hasOwn(collections.policies, policyId)
      ? undefined
      : 'belongs to a policy that is missing',
  );
  for (const name of [
    'invoiceLines',
    'timelineEvents',
    'evidenceItems',
    'discrepancies',
  ] as const) {
    checkRecords<{ id: string; claimId: string }>(name, collections[name], ({ claimId }) =>
      Object.hasOwn(collections.claims, claimId) ? undefined : 'belongs to a claim that is missing',
    );
  }
}

function findPolicyProblem({ startDate, endDate, termChanges }: Policy): string | undefined {
  if (endDate !== undefined && endDate < startDate) return 'ends before it starts';
  const effectiveDates = new Set(termChanges.map(({ effectiveDate }) => effectiveDate));
  if (effectiveDates.size < termChanges.length) return 'has two sets of terms for the same date';
  return undefined;
}

function findClaimProblem(claim: Claim, policy: Policy): string | undefined {
  if (!isWithinPolicyDates(policy, claim.treatmentDate)) {
    return 'has a treatment date outside the dates of its policy';
  }
  if (claim.status !== 'draft' && claim.submittedDate === undefined) {
    return 'was sent but has no submitted date';
  }
  return undefined;
}

function findLineProblem({ billedCents, allowedCents, decision }: InvoiceLine): string | undefined {
  if (allowedCents === undefined) {
    const isAllowedAmountRequired = decision === 'partial' && billedCents >= 0;
    return isAllowedAmountRequired ? 'is partly covered but has no allowed amount' : undefined;
  }
  if (allowedCents < Math.min(0, billedCents) || allowedCents > Math.max(0, billedCents)) {
    return 'has an allowed amount that is not between zero and its billed amount';
  }
  return undefined;
}

function findEventProblem(event: TimelineEvent): string | undefined {
  if (event.type === 'payment' && event.amountCents === undefined) {
    return 'is a payment without an amount';
  }
  const hasStatuses = event.previousStatus !== undefined && event.nextStatus !== undefined;
  if (event.type === 'statusChange' && !hasStatuses) return 'is a status change without a status';
  return undefined;
}

function checkLineCounts({ claims, invoiceLines }: Collections): void {
  const lineCountsByClaimId = new Map<string, number>();
  Object.values(invoiceLines).forEach(({ claimId }) => {
    lineCountsByClaimId.set(claimId, (lineCountsByClaimId.get(claimId) ?? 0) + 1);
  });
  checkRecords('claims', claims, ({ id }) =>
    (lineCountsByClaimId.get(id) ?? 0) > MAX_LINES_PER_CLAIM
      ? `has more than ${MAX_LINES_PER_CLAIM} lines`
      : undefined,
  );
}

/** Checks the rules that span fields or records. Throws `InvalidDataError` for the first violation. */
export function checkIntegrity(collections: Collections): void {
  checkReferences(collections);
  checkRecords('policies', collections.policies, findPolicyProblem);
  checkRecords('claims', collections.claims, (claim) => {
    const policy = collections.policies[claim.policyId];
    return policy && findClaimProblem(claim, policy);
  });
  checkRecords('invoiceLines', collections.invoiceLines, findLineProblem);
  checkRecords('timelineEvents', collections.timelineEvents, findEventProblem);
  checkRecords('discrepancies', collections.discrepancies, (row) =>
    row.diffCents === row.paidCents - row.expectedCents ? undefined : 'is not paid minus expected',
  );
  checkLineCounts(collections);
}
