import type { SampleLine, SampleWriter } from './sampleWriter';

const POLICY_ID = 'policy-harbor';

const UPSET_STOMACH_LINES: SampleLine[] = [
  {
    id: 'line-emergency-exam',
    description: 'Emergency exam',
    billedCents: 7200,
    decision: 'denied',
    reasonCode: 'E4',
    explanation: 'Exam fees are not part of this plan.',
    isDisputed: true,
    disputeNote: 'My plan summary lists emergency exam fees as included.',
  },
  { id: 'line-x-rays', description: 'X-rays, 3 views', billedCents: 41_200, decision: 'covered' },
  {
    id: 'line-iv-fluids',
    description: 'IV fluids',
    billedCents: 19_000,
    decision: 'partial',
    allowedCents: 15_000,
    reasonCode: 'R2',
    explanation: 'Above the usual charge.',
  },
  { id: 'line-blood-panel', description: 'Blood panel', billedCents: 23_800, decision: 'covered' },
  {
    id: 'line-injection',
    description: 'Anti-nausea injection',
    billedCents: 20_000,
    decision: 'covered',
  },
];

/** Adds one pet and one policy, with one claim that was paid 50.00 less than expected. */
export function addBiscuit(writer: SampleWriter): void {
  writer.addPet(131, {
    id: 'pet-biscuit',
    name: 'Biscuit',
    species: 'Dog',
    breed: 'Beagle',
    birthDate: writer.getDate(2300),
  });
  writer.addPolicy({
    id: POLICY_ID,
    petId: 'pet-biscuit',
    insurer: 'Harbor Pet Insurance',
    policyNumber: 'HP-2048-7731',
    startDate: writer.getDate(131),
    currency: 'USD',
    deductibleCents: 25_000,
    deductibleBasis: 'policyYear',
    ratePct: 80,
    calculationOrder: 'deductibleFirst',
    annualLimitCents: 1_000_000,
    exclusions: 'Pre-existing conditions, grooming and food.',
    claimsPhoneNumber: '(800) 555-0142',
    filingWindowDays: 90,
    appealWindowDays: 90,
  });

  const claimId = 'claim-upset-stomach';
  writer.addClaim(
    88,
    {
      id: claimId,
      policyId: POLICY_ID,
      insurerClaimNo: 'C-104582',
      clinic: 'Maple Vet',
      condition: 'Upset stomach',
    },
    UPSET_STOMACH_LINES,
  );
  writer.changeStatus(87, claimId, { nextStatus: 'submitted' });
  writer.addEvent(76, {
    id: 'event-decision',
    claimId,
    type: 'decision',
    summary: 'Exam denied, fluids reduced.',
  });
  writer.addEvent(74, {
    id: 'event-payment',
    claimId,
    type: 'payment',
    summary: '',
    amountCents: 55_000,
  });
  writer.changeStatus(74, claimId, { nextStatus: 'paid', decisionDate: writer.getDate(76) });
  writer.addEvent(69, {
    id: 'event-call',
    claimId,
    type: 'call',
    summary: 'They will send the calculation in writing within ten days.',
    contactRef: '88-2041',
  });
  writer.addEvent(7, {
    id: 'event-follow-up',
    claimId,
    type: 'followUp',
    summary: 'Call about the $50.00',
    dueDate: writer.getDate(-1),
  });
  writer.addEvidenceItem({
    id: 'evidence-invoice',
    claimId,
    title: 'Itemized invoice',
    owner: 'clinic',
    done: true,
  });
  writer.addEvidenceItem({
    id: 'evidence-policy-wording',
    claimId,
    title: 'Policy wording',
    owner: 'me',
    done: true,
    notes: 'Section 4 covers exam fees and the deductible.',
  });
  writer.addEvidenceItem({
    id: 'evidence-calculation',
    claimId,
    title: 'Insurer’s calculation in writing',
    owner: 'insurer',
    done: false,
    notes: 'Promised on the call, reference 88-2041.',
  });
}

/** Adds two claims whose payments match, a pending claim and a draft. */
export function addLaterBiscuitClaims(writer: SampleWriter): void {
  const sharedFields = { policyId: POLICY_ID, clinic: 'Maple Vet' };

  writer.addClaim(
    51,
    {
      ...sharedFields,
      id: 'claim-ear-infection',
      insurerClaimNo: 'C-109317',
      condition: 'Ear infection',
    },
    [
      {
        id: 'line-ear-cytology',
        description: 'Ear cytology',
        billedCents: 8500,
        decision: 'covered',
      },
      { id: 'line-ear-flush', description: 'Ear flush', billedCents: 9100, decision: 'covered' },
      {
        id: 'line-ear-drops',
        description: 'Ear drops, 15 ml',
        billedCents: 6400,
        decision: 'covered',
      },
    ],
  );
  writer.changeStatus(50, 'claim-ear-infection', { nextStatus: 'submitted' });
  writer.changeStatus(37, 'claim-ear-infection', { nextStatus: 'paid', paidCents: 19_200 });

  writer.addClaim(
    26,
    { ...sharedFields, id: 'claim-torn-nail', insurerClaimNo: 'C-112046', condition: 'Torn nail' },
    [
      {
        id: 'line-nail-removal',
        description: 'Nail removal and bandage',
        billedCents: 12_000,
        decision: 'covered',
      },
    ],
  );
  writer.changeStatus(25, 'claim-torn-nail', { nextStatus: 'submitted' });
  writer.changeStatus(5, 'claim-torn-nail', {
    nextStatus: 'paid',
    paidCents: 9600,
    payee: 'clinic',
  });

  writer.addClaim(
    12,
    {
      ...sharedFields,
      id: 'claim-skin-allergy',
      insurerClaimNo: 'C-113920',
      condition: 'Skin allergy',
    },
    [
      {
        id: 'line-skin-scrape',
        description: 'Skin scrape',
        billedCents: 6200,
        decision: 'pending',
      },
      {
        id: 'line-allergy-tablets',
        description: 'Allergy tablets, 30',
        billedCents: 13_440,
        decision: 'pending',
      },
      {
        id: 'line-discount',
        description: 'Loyalty discount',
        billedCents: -1000,
        decision: 'pending',
      },
    ],
  );
  writer.changeStatus(9, 'claim-skin-allergy', { nextStatus: 'submitted' });
  writer.changeStatus(6, 'claim-skin-allergy', { nextStatus: 'pending' });

  writer.addClaim(4, { ...sharedFields, id: 'claim-limping', condition: 'Limping, left paw' }, [
    {
      id: 'line-paw-x-ray',
      description: 'X-ray, left paw',
      billedCents: 16_800,
      decision: 'pending',
    },
    {
      id: 'line-pain-relief',
      description: 'Pain relief, 7 days',
      billedCents: 4600,
      decision: 'pending',
    },
  ]);
}
