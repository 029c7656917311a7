import { packetSectionSchema } from '../../src/domain/records/claim';
import type { InvoiceLine } from '../../src/domain/records/invoiceLine';
import {
  createClaim,
  createEvent,
  createEvidenceItem,
  createLine,
  createPayment,
  createPet,
  createPolicy,
} from '../../test/builders';
import type { SeedRecords } from '../../test/seedRecords';

export const LONG_CLAIM_LINE_COUNT = 120;
export const NON_LATIN_WORDS = ['ポチの診療明細', 'Гастроэнтерит', 'Κτηνίατρος', '구토'];

const ALL_SECTIONS = {
  sections: packetSectionSchema.options,
  excludedEventIds: [],
  excludedAttachmentUris: [],
};

export const ONE_LINE_RECORDS: SeedRecords = {
  pets: [createPet({ species: 'Dog', breed: 'Beagle', birthDate: '2020-04-02' })],
  policies: [createPolicy({ policyNumber: 'HP-204-881', annualLimitCents: 1_000_000 })],
  claims: [
    createClaim({
      status: 'paid',
      insurerClaimNo: 'C-88204',
      clinic: 'Maple Vet',
      decisionDate: '2026-10-26',
    }),
  ],
  invoiceLines: [createLine()],
  timelineEvents: [createPayment(55_000)],
};

/** Each row starts with `StartN` and has `EndN` at the end of its notes, and the rows vary in height. */
function createNumberedLine(lineIndex: number): InvoiceLine {
  const isDenied = lineIndex % 7 === 0;
  const explanation = 'The charge is above the usual fee for the area. '.repeat(lineIndex % 5);
  return createLine({
    id: `line-${lineIndex}`,
    sortIndex: lineIndex,
    description: `Start${lineIndex} ${'Hospital stay with fluids and monitoring '.repeat(1 + (lineIndex % 3))}`,
    billedCents: 1999 + lineIndex * 137,
    decision: isDenied ? 'denied' : 'covered',
    reasonCode: 'R2',
    explanation: isDenied ? explanation : `${explanation} End${lineIndex} applies.`,
    isDisputed: isDenied,
    disputeNote: isDenied
      ? `The vet ordered this as part of the treatment. End${lineIndex}`
      : undefined,
  });
}

export const LONG_CLAIM_RECORDS: SeedRecords = {
  pets: [createPet({ name: 'ポチ' })],
  policies: [createPolicy({ currency: 'GBP', policyNumber: 'HP-204-881' })],
  claims: [
    createClaim({ id: 'claim-0', treatmentDate: '2026-09-20', status: 'pending' }),
    createClaim({
      status: 'appealed',
      packetOptions: {
        ...ALL_SECTIONS,
        coverNote: `Please review this claim again.\n\n${NON_LATIN_WORDS.join(' ')}`,
        excludedEventIds: ['private'],
        excludedAttachmentUris: ['private.pdf'],
      },
    }),
  ],
  invoiceLines: [
    createLine({ id: 'earlier', claimId: 'claim-0', billedCents: 9000 }),
    ...Array.from({ length: LONG_CLAIM_LINE_COUNT }, (_, lineIndex) =>
      createNumberedLine(lineIndex),
    ),
  ],
  timelineEvents: [
    createPayment(550_000),
    createEvent({ id: 'private', summary: 'PrivateEvent' }),
    createEvent({
      id: 'call',
      type: 'call',
      at: '2026-11-02T10:15:00.000Z',
      contactRef: '88-2041',
      summary: 'They will send the calculation in writing.',
    }),
  ],
  evidenceItems: [
    createEvidenceItem({
      title: 'Itemized invoice',
      owner: 'clinic',
      done: true,
      notes: 'PrivateNote',
      imageUris: ['portrait.jpg', 'missing.jpg', 'landscape.jpg'],
    }),
    createEvidenceItem({
      id: 'evidence-2',
      sortIndex: 1,
      title: 'Medical records',
      dueDate: '2027-01-20',
      pdfAttachments: [
        { uri: 'private.pdf', name: 'PrivateName.pdf' },
        ...['irregular', 'form', 'restricted', 'locked', 'damaged'].map((name) => ({
          uri: `${name}.pdf`,
          name: `${name}.pdf`,
        })),
      ],
    }),
  ],
};

/** The text of each printed field of `MARKUP_RECORDS`. */
export const MARKUP_TEXTS: string[] = [];

function createMarkup(): string {
  const text = `<script>${MARKUP_TEXTS.length}&amp;"</script>`;
  MARKUP_TEXTS.push(text);
  return text;
}

export const MARKUP_RECORDS: SeedRecords = {
  pets: [createPet({ name: createMarkup(), species: createMarkup(), breed: createMarkup() })],
  policies: [createPolicy({ insurer: createMarkup(), policyNumber: createMarkup() })],
  claims: [
    createClaim({
      status: 'denied',
      insurerClaimNo: createMarkup(),
      clinic: createMarkup(),
      condition: createMarkup(),
      packetOptions: { ...ALL_SECTIONS, coverNote: `${createMarkup()} ${'W'.repeat(9000)}` },
    }),
  ],
  invoiceLines: [
    createLine({
      description: createMarkup(),
      billedCents: 999_999_999,
      decision: 'denied',
      reasonCode: createMarkup(),
      explanation: createMarkup(),
      isDisputed: true,
      disputeNote: `${createMarkup()} ${'A note longer than one page. '.repeat(340)}`,
    }),
  ],
  timelineEvents: [
    createEvent({ type: 'call', summary: createMarkup(), contactRef: createMarkup() }),
  ],
  evidenceItems: [
    createEvidenceItem({
      title: createMarkup(),
      pdfAttachments: [{ uri: 'form.pdf', name: createMarkup() }],
    }),
  ],
};
