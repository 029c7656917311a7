import { createFormatter } from '../src/domain/format/formatter';
import type { Claim } from '../src/domain/records/claim';
import type { Discrepancy } from '../src/domain/records/discrepancy';
import type { EvidenceItem } from '../src/domain/records/evidenceItem';
import type { InvoiceLine } from '../src/domain/records/invoiceLine';
import type { Pet } from '../src/domain/records/pet';
import type { Policy, PolicyTerms, TermChange } from '../src/domain/records/policy';
import type { TimelineEvent } from '../src/domain/records/timelineEvent';
import { US_LOCALE } from './fakes/locales';

// The defaults reference each other: a 1,000.00 covered line under a 250.00 deductible at 80%.

const CREATED_AT = '2026-10-14T12:00:00.000Z';

const TERMS: PolicyTerms = {
  deductibleCents: 25_000,
  ratePct: 80,
  calculationOrder: 'deductibleFirst',
};

export const US_FORMATTER = createFormatter(US_LOCALE);

export function createPet(overrides: Partial<Pet> = {}): Pet {
  return { id: 'pet-1', name: 'Biscuit', createdAt: CREATED_AT, ...overrides };
}

export function createPolicy(overrides: Partial<Policy> = {}): Policy {
  return {
    id: 'policy-1',
    petId: 'pet-1',
    insurer: 'Harbor Pet Insurance',
    startDate: '2026-09-01',
    currency: 'USD',
    ...TERMS,
    deductibleBasis: 'policyYear',
    termChanges: [],
    ...overrides,
  };
}

export function createTermChange(overrides: Partial<TermChange> = {}): TermChange {
  return { effectiveDate: '2026-12-01', ...TERMS, ...overrides };
}

export function createClaim(overrides: Partial<Claim> = {}): Claim {
  const isSent = overrides.status !== undefined && overrides.status !== 'draft';
  const treatmentDate = overrides.treatmentDate ?? '2026-10-14';
  return {
    id: 'claim-1',
    policyId: 'policy-1',
    treatmentDate,
    ...(isSent && { submittedDate: treatmentDate }),
    condition: 'Upset stomach',
    status: 'draft',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createLine(overrides: Partial<InvoiceLine> = {}): InvoiceLine {
  return {
    id: 'line-1',
    claimId: 'claim-1',
    sortIndex: 0,
    description: 'Emergency treatment',
    billedCents: 100_000,
    decision: 'covered',
    ...overrides,
  };
}

export function createEvent(overrides: Partial<TimelineEvent> = {}): TimelineEvent {
  return {
    id: 'event-1',
    claimId: 'claim-1',
    type: 'note',
    at: '2026-10-28T12:00:00.000Z',
    summary: '',
    done: false,
    ...overrides,
  };
}

export function createPayment(
  amountCents: number,
  overrides: Partial<TimelineEvent> = {},
): TimelineEvent {
  return createEvent({ id: 'payment-1', type: 'payment', amountCents, ...overrides });
}

export function createEvidenceItem(overrides: Partial<EvidenceItem> = {}): EvidenceItem {
  return {
    id: 'evidence-1',
    claimId: 'claim-1',
    sortIndex: 0,
    title: 'Letter from the vet',
    owner: 'me',
    done: false,
    imageUris: [],
    pdfAttachments: [],
    ...overrides,
  };
}

export function createDiscrepancy(overrides: Partial<Discrepancy> = {}): Discrepancy {
  return {
    id: 'discrepancy-1',
    claimId: 'claim-1',
    recordedAt: '2026-10-28T12:00:00.000Z',
    expectedCents: 60_000,
    paidCents: 55_000,
    diffCents: -5000,
    resolved: false,
    ...overrides,
  };
}
