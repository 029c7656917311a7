import { claimStatusSchema } from '../../src/domain/records/claim';
import { lineDecisionSchema } from '../../src/domain/records/invoiceLine';
import { calculationOrderSchema, deductibleBasisSchema } from '../../src/domain/records/policy';
import { userEventTypeSchema } from '../../src/domain/records/timelineEvent';
import { createClaim, createPolicy } from '../builders';
import type { RandomChoices } from './randomChoices';

export function createPolicyInput(random: RandomChoices) {
  const policy =
    random.chooseEditedRecord('policies') ??
    createPolicy({ id: random.createId(), petId: random.chooseId('pets') });
  const edit = random.chooseValue([
    { startDate: random.chooseDate() },
    { endDate: random.chooseOptional(random.chooseDate) },
    { currency: random.chooseValue(['USD', 'GBP']) },
    { deductibleBasis: random.chooseValue(deductibleBasisSchema.options) },
    { deductibleCents: random.chooseAmount(), ratePct: random.chooseValue([0, 66.67, 100]) },
    { calculationOrder: random.chooseValue(calculationOrderSchema.options) },
    { annualLimitCents: random.chooseOptional(random.chooseAmount) },
  ]);
  return { ...policy, ...edit };
}

export function createTermsEdit(random: RandomChoices) {
  return random.chooseValue([
    { kind: 'correction' },
    { kind: 'correction', termsDate: random.chooseDate(), effectiveDate: random.chooseDate() },
    { kind: 'newTerms', effectiveDate: random.chooseDate() },
  ]);
}

export function createClaimInput(random: RandomChoices) {
  const claim =
    random.chooseEditedRecord('claims') ??
    createClaim({ id: random.createId(), policyId: random.chooseId('policies') });
  const edit = random.chooseValue([
    { policyId: random.chooseId('policies') },
    { treatmentDate: random.chooseDate() },
    { condition: random.chooseOptional(random.chooseText) },
    { isDeductibleWaived: random.chooseBoolean() },
    { submittedDate: random.chooseOptional(random.chooseDate) },
    {
      status: random.chooseValue(claimStatusSchema.options),
      submittedDate: random.chooseDate(),
      decisionDate: random.chooseDate(),
    },
  ]);
  return { ...claim, ...edit };
}

export function createLineInput(random: RandomChoices) {
  const line = random.chooseEditedRecord('invoiceLines') ?? {
    id: random.createId(),
    claimId: random.chooseId('claims'),
    description: random.chooseText(),
    decision: 'pending',
  };
  const sign = random.chooseValue([1, 1, 1, -1]);
  return {
    ...line,
    billedCents: sign * random.chooseAmount() || 0,
    allowedCents: random.chooseOptional(() => sign * random.chooseAmount() || 0),
    decision: random.chooseValue([line.decision, ...lineDecisionSchema.options]),
    isDisputed: random.chooseBoolean(),
  };
}

export function createLineSelection(random: RandomChoices) {
  const claimId = random.chooseId('claims');
  const lines = random.listRecords('invoiceLines').filter((line) => line.claimId === claimId);
  return { claimId, lineIds: random.chooseSubset(lines.map(({ id }) => id)) };
}

export function createStatusInput(random: RandomChoices) {
  return {
    nextStatus: random.chooseValue(claimStatusSchema.options),
    submittedDate: random.chooseOptional(random.chooseDate),
    decisionDate: random.chooseValue(['2026-12-01', '2027-01-10']),
    paidCents: random.chooseAmount(),
    shouldCoverPendingLines: random.chooseBoolean(),
    denial: random.chooseOptional(() => ({
      explanation: random.chooseOptional(random.chooseText),
      isDisputed: random.chooseBoolean(),
    })),
  };
}

export function createEventInput(random: RandomChoices) {
  const event = random.chooseEditedRecord('timelineEvents');
  return {
    id: event?.id ?? random.createId(),
    claimId: event?.claimId ?? random.chooseId('claims'),
    type: random.chooseValue(userEventTypeSchema.options),
    at: `${random.chooseDate()}T00:00:00.000Z`,
    summary: random.chooseText(),
    amountCents: random.chooseOptional(random.chooseAmount),
    dueDate: random.chooseOptional(random.chooseDate),
  };
}
