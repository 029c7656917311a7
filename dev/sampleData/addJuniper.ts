import type { SampleWriter } from './sampleWriter';

const SHARED_CLAIM_FIELDS = { policyId: 'policy-meadow', clinic: 'Lakeside Cat Clinic' };

/** Adds a pet whose policy has a per-condition deductible, with claims across two policy years. */
export function addJuniper(writer: SampleWriter): void {
  writer.addPet(130, {
    id: 'pet-juniper',
    name: 'Juniper',
    species: 'Cat',
    breed: 'Shorthair',
    birthDate: writer.getDate(4150),
  });
  writer.addPolicy({
    id: 'policy-meadow',
    petId: 'pet-juniper',
    insurer: 'Meadow Mutual',
    policyNumber: 'MM-550913',
    startDate: writer.getDate(620),
    currency: 'USD',
    deductibleCents: 10_000,
    deductibleBasis: 'perCondition',
    ratePct: 90,
    calculationOrder: 'deductibleFirst',
    conditionLimit: { amountCents: 300_000, basis: 'perCondition' },
    claimsPhoneNumber: '(800) 555-0177',
    appealWindowDays: 60,
  });
  addPaidClaims(writer);
  addAppealedClaim(writer);
  addRecentClaims(writer);
}

function addPaidClaims(writer: SampleWriter): void {
  writer.addClaim(
    340,
    {
      ...SHARED_CLAIM_FIELDS,
      id: 'claim-eye-infection',
      insurerClaimNo: 'M-20417',
      condition: 'Eye infection',
    },
    [
      {
        id: 'line-eye-stain',
        description: 'Eye stain test',
        billedCents: 5400,
        decision: 'covered',
      },
      {
        id: 'line-eye-ointment',
        description: 'Eye ointment',
        billedCents: 3200,
        decision: 'covered',
      },
    ],
  );
  writer.changeStatus(338, 'claim-eye-infection', { nextStatus: 'submitted' });
  writer.changeStatus(325, 'claim-eye-infection', { nextStatus: 'paid', paidCents: 0 });

  writer.addClaim(
    160,
    {
      ...SHARED_CLAIM_FIELDS,
      id: 'claim-thyroid',
      insurerClaimNo: 'M-26852',
      condition: 'Thyroid',
    },
    [
      {
        id: 'line-thyroid-panel',
        description: 'Thyroid panel',
        billedCents: 28_500,
        decision: 'covered',
      },
      {
        id: 'line-thyroid-tablets',
        description: 'Thyroid tablets, 60',
        billedCents: 7500,
        decision: 'covered',
      },
    ],
  );
  writer.changeStatus(158, 'claim-thyroid', { nextStatus: 'submitted' });
  writer.changeStatus(144, 'claim-thyroid', { nextStatus: 'paid', paidCents: 16_650 });
  // The second payment clears the difference, which leaves a resolved row in the history.
  writer.addEvent(130, {
    id: 'event-second-payment',
    claimId: 'claim-thyroid',
    type: 'payment',
    summary: 'The tablets were added after my call.',
    amountCents: 6750,
  });
}

function addAppealedClaim(writer: SampleWriter): void {
  const claimId = 'claim-dental';
  writer.addClaim(
    62,
    {
      ...SHARED_CLAIM_FIELDS,
      id: claimId,
      insurerClaimNo: 'M-30188',
      condition: 'Tooth extraction',
    },
    [
      {
        id: 'line-anesthesia',
        description: 'Anesthesia and monitoring',
        billedCents: 31_000,
        decision: 'pending',
      },
      {
        id: 'line-dental-x-rays',
        description: 'Dental X-rays',
        billedCents: 16_500,
        decision: 'pending',
      },
      {
        id: 'line-extraction',
        description: 'Extraction, 2 teeth',
        billedCents: 42_000,
        decision: 'pending',
      },
    ],
  );
  writer.changeStatus(60, claimId, { nextStatus: 'submitted' });
  writer.changeStatus(41, claimId, {
    nextStatus: 'denied',
    denial: { explanation: 'Pre-existing condition.', isDisputed: true },
  });
  writer.addEvent(38, {
    id: 'event-dental-call',
    claimId,
    type: 'call',
    summary: 'They asked for a letter from the vet saying when the signs began.',
    contactRef: 'A-7719',
  });
  writer.changeStatus(20, claimId, { nextStatus: 'appealed' });
  writer.addEvidenceItem({
    id: 'evidence-medical-records',
    claimId,
    title: 'Medical records',
    owner: 'clinic',
    done: true,
  });
  writer.addEvidenceItem({
    id: 'evidence-vet-letter',
    claimId,
    title: 'Letter from the vet',
    owner: 'clinic',
    done: false,
    dueDate: writer.getDate(2),
    notes: 'Should say that her teeth were healthy at the last checkup.',
  });
}

function addRecentClaims(writer: SampleWriter): void {
  writer.addClaim(
    30,
    {
      ...SHARED_CLAIM_FIELDS,
      id: 'claim-kidney-diet',
      insurerClaimNo: 'M-31560',
      condition: 'Kidney diet',
    },
    [
      {
        id: 'line-kidney-food',
        description: 'Prescription food, 4 kg',
        billedCents: 14_800,
        decision: 'pending',
      },
    ],
  );
  writer.changeStatus(29, 'claim-kidney-diet', { nextStatus: 'submitted' });
  writer.changeStatus(15, 'claim-kidney-diet', {
    nextStatus: 'denied',
    denial: { explanation: 'Food is not part of this plan.', isDisputed: false },
  });

  writer.addClaim(5, { ...SHARED_CLAIM_FIELDS, id: 'claim-thyroid-refill', condition: 'Thyroid' }, [
    {
      id: 'line-thyroid-refill',
      description: 'Thyroid tablets, 60',
      billedCents: 7500,
      decision: 'pending',
    },
  ]);
  writer.changeStatus(3, 'claim-thyroid-refill', { nextStatus: 'submitted' });
}
