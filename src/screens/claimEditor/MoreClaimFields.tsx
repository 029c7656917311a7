import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '../../components/form/AmountField';
import { DateField } from '../../components/form/DateField';
import { MoreFields } from '../../components/form/MoreFields';
import { SwitchField } from '../../components/form/SwitchField';
import { getAppealDueDate, getFilingDueDate } from '../../domain/deadlines/deadlineDates';
import { getTermsOn } from '../../domain/reconciliation/getTermsOn';
import { isDecidedStatus } from '../../domain/reconciliation/reconciliation';
import type { ClaimStatus } from '../../domain/records/claim';
import type { Policy } from '../../domain/records/policy';
import type { ClaimForm } from './claimForm';
import { useDeductibleQuestion } from './useDeductibleQuestion';

type MoreClaimFieldsProps = {
  form: ClaimForm;
  claimId: string;
  policy: Policy;
  storedStatus: ClaimStatus;
};

export function MoreClaimFields({
  form,
  claimId,
  policy,
  storedStatus,
}: MoreClaimFieldsProps): ReactElement {
  const [treatmentDate, decisionDate] = useWatch({
    control: form.control,
    name: ['treatmentDate', 'decisionDate'],
  });
  const isDeductibleAsked = useDeductibleQuestion(form, claimId) !== undefined;
  const hasAnnualLimit = getTermsOn(policy, treatmentDate).annualLimitCents !== undefined;
  const amountProps = { form, currency: policy.currency, placeholder: 'From your entries' };
  return (
    <MoreFields
      form={form}
      fieldNames={[
        'filingDueDate',
        'appealDueDate',
        'allowedTotalOverrideCents',
        'deductibleRemainingOverrideCents',
        'annualLimitRemainingOverrideCents',
      ]}
      summary="Waived deductible, deadline and figures from the insurer’s statement"
    >
      <SwitchField
        form={form}
        name="isDeductibleWaived"
        label="No deductible on this claim"
        hint="For wellness care or a waived deductible. It takes none and uses none up."
      />
      {storedStatus === 'draft' && (
        <DateField
          form={form}
          name="filingDueDate"
          label="Last day to file"
          isClearable
          fallbackDate={getFilingDueDate({ treatmentDate }, policy)}
          hint="Shown on Home while the claim is a draft."
        />
      )}
      {isDecidedStatus(storedStatus) && (
        <DateField
          form={form}
          name="appealDueDate"
          label="Last day to appeal"
          isClearable
          fallbackDate={getAppealDueDate({ decisionDate: decisionDate || undefined }, policy)}
          hint="Shown on Home when the claim is denied, paid less than expected or questioned."
        />
      )}
      <AmountField
        {...amountProps}
        name="allowedTotalOverrideCents"
        label="Allowed total"
        hint="For an insurer that gives one total instead of a decision for each line."
      />
      {!isDeductibleAsked && (
        <AmountField
          {...amountProps}
          name="deductibleRemainingOverrideCents"
          label="Deductible left before this claim"
          hint="As the insurer states it. Later claims continue from it."
        />
      )}
      {hasAnnualLimit && (
        <AmountField
          {...amountProps}
          name="annualLimitRemainingOverrideCents"
          label="Annual limit left before this claim"
          hint="As the insurer states it. Later claims continue from it."
        />
      )}
    </MoreFields>
  );
}
