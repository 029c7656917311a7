import { isFirstInDeductibleScope } from '../../domain/claims/isFirstInDeductibleScope';
import type { CalendarDate } from '../../domain/dates/calendarDate';
import { createFormatter } from '../../domain/format/formatter';
import { createAmountSchema } from '../../domain/input/amountSchemas';
import { getTermsOn } from '../../domain/reconciliation/getTermsOn';
import type { Claim } from '../../domain/records/claim';
import type { Policy } from '../../domain/records/policy';
import type { CommandContext } from '../../state/commandContext';
import { type CommandResult, createSuccess, rejectInput } from '../../state/commandResult';
import { claimAtom, policyAtom, policyClaimsAtom } from '../../state/records/recordAtoms';
import type { ClaimFormOutput } from './claimForm';

type ClaimScope = Pick<
  Claim,
  'id' | 'policyId' | 'treatmentDate' | 'condition' | 'isDeductibleWaived'
>;

export type DeductibleQuestion = {
  policy: Policy;
  treatmentDate: CalendarDate;
  deductibleCents: number;
};

/** Returns the deductible to ask about when `claim` is the first to use it and has no override yet. */
export function getDeductibleQuestion(
  { store }: CommandContext,
  claim: ClaimScope,
): DeductibleQuestion | undefined {
  const policy = store.get(policyAtom(claim.policyId));
  const hasOverride =
    store.get(claimAtom(claim.id))?.deductibleRemainingOverrideCents !== undefined;
  if (policy === undefined || hasOverride || claim.isDeductibleWaived) return undefined;
  if (!isFirstInDeductibleScope(policy, store.get(policyClaimsAtom(policy.id)), claim))
    return undefined;
  const { treatmentDate } = claim;
  return {
    policy,
    treatmentDate,
    deductibleCents: getTermsOn(policy, treatmentDate).deductibleCents,
  };
}

/** Returns the deductible override that the form's answer, or else its override field, gives. */
export function resolveDeductibleOverride(
  context: CommandContext,
  id: string,
  output: ClaimFormOutput,
): CommandResult<number | undefined> {
  const question = getDeductibleQuestion(context, { ...output, id });
  if (question === undefined) return createSuccess(output.deductibleRemainingOverrideCents);
  if (output.deductiblePaidAnswer === 'no') return createSuccess(undefined);

  const { locale } = context.services;
  const deductible = createFormatter(locale).formatMoney(
    question.deductibleCents,
    question.policy.currency,
  );
  const result = createAmountSchema(locale.decimalSeparator, 'Enter how much you had already paid')
    .refine(
      (paidCents) => paidCents <= question.deductibleCents,
      `Enter ${deductible} or less, the whole deductible`,
    )
    .safeParse(output.deductiblePaidText);
  if (result.success) return createSuccess(question.deductibleCents - result.data);
  return rejectInput(
    result.error.issues.map(({ message }) => message).join(' '),
    'deductiblePaidText',
  );
}
