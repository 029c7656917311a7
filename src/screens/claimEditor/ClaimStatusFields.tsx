import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { CLAIM_STATUS_LABELS } from '../../domain/format/labels';
import { toOptions } from '../../domain/format/toOptions';
import { isDecidedStatus } from '../../domain/reconciliation/reconciliation';
import { type ClaimStatus, claimStatusSchema } from '../../domain/records/claim';
import { getNextStatuses } from '../../domain/status/statusTransitions';
import type { ClaimForm } from './claimForm';

const STATUS_FORM_HINTS: Partial<Record<ClaimStatus, string>> = {
  paid: 'You enter the payment after you save.',
  denied: 'You enter the decision after you save.',
  appealed: 'You enter the appeal date after you save.',
};

/** True when the move asks for more than this form has, so the status form opens after saving. */
export function needsStatusForm(storedStatus: ClaimStatus, status: ClaimStatus): boolean {
  return status !== storedStatus && isDecidedStatus(status);
}

export function ClaimStatusFields({
  form,
  storedStatus,
}: {
  form: ClaimForm;
  storedStatus: ClaimStatus;
}): ReactElement {
  const status = claimStatusSchema.parse(useWatch({ control: form.control, name: 'status' }));

  // A draft with a submitted date would still read "Not sent yet".
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => {
          if (name === 'submittedDate' && values.submittedDate !== '' && values.status === 'draft')
            form.setValue('status', 'submitted', { shouldDirty: true });
        },
      }),
    [form],
  );

  return (
    <>
      <ChoiceField
        form={form}
        name="status"
        label="Status"
        layout="segments"
        options={toOptions([storedStatus, ...getNextStatuses(storedStatus)], CLAIM_STATUS_LABELS)}
        hint={needsStatusForm(storedStatus, status) ? STATUS_FORM_HINTS[status] : undefined}
      />
      <DateField
        form={form}
        name="submittedDate"
        label="Submitted date"
        isClearable={status === 'draft'}
      />
      {isDecidedStatus(storedStatus) && (
        <DateField form={form} name="decisionDate" label="Decision date" />
      )}
    </>
  );
}
