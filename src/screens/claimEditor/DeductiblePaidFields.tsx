import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { useFormatter } from '../../components/hooks/useFormatter';
import { describeDeductibleScope } from '../../domain/format/describeDeductibleScope';
import type { ClaimForm } from './claimForm';
import { useDeductibleQuestion } from './useDeductibleQuestion';

const ANSWER_OPTIONS = [
  { value: 'no', label: 'No' },
  { value: 'yes', label: 'Yes' },
];

export function DeductiblePaidFields({
  form,
  claimId,
}: {
  form: ClaimForm;
  claimId: string;
}): ReactElement | null {
  const formatter = useFormatter();
  const question = useDeductibleQuestion(form, claimId);
  const hasPaid = useWatch({ control: form.control, name: 'deductiblePaidAnswer' }) === 'yes';
  if (question === undefined) return null;

  const { policy, treatmentDate, deductibleCents } = question;
  const amount = formatter.formatMoney(deductibleCents, policy.currency);
  const deductible = `the ${amount} deductible ${describeDeductibleScope(policy, treatmentDate, formatter)}`;
  return (
    <>
      <ChoiceField
        form={form}
        name="deductiblePaidAnswer"
        label="Had you already paid any of this deductible?"
        layout="segments"
        options={ANSWER_OPTIONS}
        hint={hasPaid ? undefined : `This is your first claim here toward ${deductible}.`}
      />
      {hasPaid && (
        <AmountField
          form={form}
          name="deductiblePaidText"
          label="Already paid"
          currency={policy.currency}
          hint={`Toward ${deductible}, on claims that are not in this app.`}
        />
      )}
    </>
  );
}
