import { MAX_AMOUNT_CENTS } from '../../src/domain/inputLimits';
import type { SampleLine, SampleWriter } from './sampleWriter';

const LONG_NOTE =
  'The specialist’s report and the referring clinic’s notes give different dates for the first signs, and the reviewer asked for both to be sent again together with the full medical history since adoption, including every vaccination visit.';

const SHARED_CLAIM_FIELDS = {
  policyId: 'policy-long',
  clinic: 'Northwestern Metropolitan Veterinary Emergency, Referral and Rehabilitation Hospital',
  insurerClaimNo: 'CLM-0000000000-INTERNATIONAL-REVIEW-4471902388',
};

const LINES: SampleLine[] = [
  {
    id: 'line-long',
    description:
      'Tibial plateau leveling osteotomy, both hind legs, with implants, anesthesia and overnight monitoring',
    billedCents: MAX_AMOUNT_CENTS,
    decision: 'partial',
    allowedCents: 888_888_888,
    reasonCode: 'REASONABLE-AND-CUSTOMARY-REGIONAL-SCHEDULE-17B',
    explanation: LONG_NOTE,
    isDisputed: true,
    disputeNote: LONG_NOTE,
  },
  {
    id: 'line-long-denied',
    description: 'Electroencephalographicallymonitoredhydrotherapysession',
    billedCents: MAX_AMOUNT_CENTS,
    decision: 'denied',
    explanation: LONG_NOTE,
  },
  {
    id: 'line-long-covered',
    description: 'Magnetic resonance imaging with contrast, read by an outside radiologist',
    billedCents: MAX_AMOUNT_CENTS,
    decision: 'covered',
  },
];

/** Adds records with long text and the largest amounts, to check layouts. */
export function addLongTextRecords(writer: SampleWriter): void {
  writer.addPet(200, {
    id: 'pet-long',
    name: 'Sir Bartholomew Fitzwilliam Wigglesworth of Northumberland the Third',
    species: 'Dog',
    breed: 'Nova Scotia Duck Tolling Retriever and Petit Basset Griffon Vendéen mix',
    birthDate: writer.getDate(5000),
  });
  writer.addPolicy({
    id: 'policy-long',
    petId: 'pet-long',
    insurer: 'Intercontinental Companion Animal Health and Accident Mutual Assurance Company',
    policyNumber: 'ICAHA-0000000000-PLATINUM-LIFETIME-8820417765',
    startDate: writer.getDate(200),
    currency: 'CAD',
    deductibleCents: 123_456_789,
    deductibleBasis: 'perCondition',
    ratePct: 87.25,
    calculationOrder: 'deductibleFirst',
    annualLimitCents: MAX_AMOUNT_CENTS,
    conditionLimit: { amountCents: MAX_AMOUNT_CENTS, basis: 'perConditionLifetime' },
    notes: LONG_NOTE,
    exclusions: LONG_NOTE,
    claimsPhoneNumber: '+1 (800) 555-0199',
    filingWindowDays: 30,
    appealWindowDays: 60,
  });

  const claimId = 'claim-long';
  writer.addClaim(
    60,
    {
      ...SHARED_CLAIM_FIELDS,
      id: claimId,
      condition: 'Bilateral cranial cruciate ligament rupture with secondary meniscal injury',
    },
    LINES,
  );
  writer.changeStatus(58, claimId, { nextStatus: 'submitted' });
  writer.changeStatus(40, claimId, { nextStatus: 'paid', paidCents: 111_111_111 });
  writer.addEvent(30, {
    id: 'event-long',
    claimId,
    type: 'call',
    summary: LONG_NOTE,
    contactRef: 'Senior claims reviewer, second escalation team, case 4471902388-B',
  });
  writer.addEvent(29, {
    id: 'event-long-follow-up',
    claimId,
    type: 'followUp',
    summary: LONG_NOTE,
    dueDate: writer.getDate(12),
  });
  writer.addEvidenceItem({
    id: 'evidence-long',
    claimId,
    title:
      'Complete medical history from every clinic since adoption, with the specialist’s signed report',
    owner: 'insurer',
    done: false,
    dueDate: writer.getDate(21),
    notes: LONG_NOTE,
  });

  writer.addClaim(
    10,
    {
      ...SHARED_CLAIM_FIELDS,
      id: 'claim-long-draft',
      condition: 'Immune-mediated polyarthritis with intermittent fever of unknown origin',
    },
    [
      {
        id: 'line-long-pending',
        description: 'Joint fluid analysis and culture, six joints, under general anesthesia',
        billedCents: MAX_AMOUNT_CENTS,
        decision: 'pending',
      },
    ],
  );
}
