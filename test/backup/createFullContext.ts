import { writeAttachment } from '../attachmentFixtures';
import { createTestContext, type TestContext } from '../createTestContext';
import {
  createClaim,
  createDiscrepancy,
  createEvent,
  createEvidenceItem,
  createLine,
  createPayment,
  createPet,
  createPolicy,
} from '../builders';
import type { FakeServices } from '../fakes/createFakeServices';
import type { SeedRecords } from '../seedRecords';

/** One or more records in every collection, with optional fields in use. */
export const FULL_RECORDS = {
  pets: [
    createPet({
      name: 'Crème Brûlée 🐶',
      species: 'Dog',
      breed: 'Beagle',
      birthDate: '2020-02-29',
      photoUri: 'photo.jpg',
    }),
  ],
  policies: [
    createPolicy({
      policyNumber: 'HP-20419',
      endDate: '2028-08-31',
      annualLimitCents: 1_000_000,
      conditionLimit: { amountCents: 400_000, basis: 'perCondition' },
      termChanges: [
        {
          effectiveDate: '2027-09-01',
          deductibleCents: 30_000,
          ratePct: 87.5,
          calculationOrder: 'rateFirst',
          annualLimitCents: 800_000,
        },
      ],
      notes: 'First line\nSecond "quoted" line',
      exclusions: 'Exam fees',
      claimsPhoneNumber: '555 0100',
      filingWindowDays: 90,
      appealWindowDays: 60,
    }),
  ],
  claims: [
    createClaim({
      status: 'paid',
      insurerClaimNo: 'C-88',
      clinic: 'Maple Vet',
      decisionDate: '2026-10-26',
      filingDueDate: '2027-01-12',
      appealDueDate: '2026-12-25',
      packetOptions: {
        coverNote: 'Please review.',
        sections: ['summary', 'lines', 'images'],
        excludedEventIds: ['call-1'],
        excludedAttachmentUris: ['invoice.jpg'],
      },
    }),
    createClaim({
      id: 'claim-2',
      treatmentDate: '2026-12-01',
      condition: 'Vaccination',
      isDeductibleWaived: true,
      deductibleRemainingOverrideCents: 0,
      annualLimitRemainingOverrideCents: 900_000,
      allowedTotalOverrideCents: 4000,
    }),
  ],
  invoiceLines: [
    createLine(),
    createLine({
      id: 'line-2',
      sortIndex: 1,
      description: 'Exam',
      billedCents: 7200,
      decision: 'denied',
      reasonCode: 'E4',
      explanation: 'Exam fees are not part of this plan.',
      isDisputed: true,
      disputeNote: '診察料',
    }),
    createLine({
      id: 'line-3',
      claimId: 'claim-2',
      description: 'Booster',
      billedCents: 6000,
      decision: 'partial',
      allowedCents: 4500,
    }),
  ],
  timelineEvents: [
    createPayment(55_000, { payee: 'clinic' }),
    createEvent({ id: 'call-1', type: 'call', summary: 'Called claims', contactRef: '88-2041' }),
    createEvent({ id: 'task-1', type: 'followUp', summary: 'Call again', dueDate: '2027-01-20' }),
    createEvent({
      id: 'status-1',
      type: 'statusChange',
      previousStatus: 'pending',
      nextStatus: 'paid',
      statusIndex: 0,
      undoState: {
        previousClaimValues: { status: 'pending', submittedDate: '2026-10-14' },
        replacedLines: [
          { appliedDecision: 'covered', previousValues: { id: 'line-1', decision: 'pending' } },
        ],
        createdEventIds: ['payment-1'],
      },
    }),
  ],
  evidenceItems: [
    createEvidenceItem({
      dueDate: '2026-11-15',
      notes: 'Asked at the front desk',
      imageUris: ['invoice.jpg'],
      pdfAttachments: [{ uri: 'letter.pdf', name: 'Letter.pdf' }],
    }),
  ],
  discrepancies: [
    createDiscrepancy({ previousExpectedCents: 60_000, previousPaidCents: 0, note: 'Asked why' }),
  ],
} satisfies Required<SeedRecords>;

/** The content of each file that `FULL_RECORDS` names. Two include ZIP signatures. */
export const FULL_ATTACHMENTS: Record<string, Uint8Array> = {
  'photo.jpg': Uint8Array.from([0xff, 0xd8, 1, 2, 3, 0xff, 0xd9]),
  'invoice.jpg': Uint8Array.from(Buffer.from('aPK\x07\x08bPK\x03\x04cPK\x01\x02d')),
  'letter.pdf': Uint8Array.from(Buffer.from(`%PDF-1.7 PK\x05\x06${'\0'.repeat(30)}%%EOF`)),
};

export function writeAttachments(
  { fileStore }: FakeServices,
  attachments: Record<string, Uint8Array> = FULL_ATTACHMENTS,
): void {
  for (const [uri, content] of Object.entries(attachments)) {
    writeAttachment(fileStore, uri, content);
  }
}

export function createFullContext(): TestContext {
  const context = createTestContext({ isPro: true, records: FULL_RECORDS });
  writeAttachments(context.services);
  return context;
}
