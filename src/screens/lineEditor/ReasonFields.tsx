import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { SuggestionChips } from '../../components/form/SuggestionChips';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { listReasonSuggestions } from '../../domain/lines/listReasonSuggestions';
import { claimLinesAtom } from '../../state/records/recordAtoms';
import type { ReasonFormValues } from './reasonForm';

type ReasonFieldsProps = {
  claimId: string;
  /** The label of the dispute switch. Absent for a decision that cannot be disputed. */
  disputeLabel?: string;
};

/** The insurer's reason and the user's dispute. It needs a `FormProvider` with `ReasonFormValues`. */
export function ReasonFields({ claimId, disputeLabel }: ReasonFieldsProps): ReactElement {
  const form = useFormContext<ReasonFormValues, unknown, ReasonFormValues>();
  const isDisputed = useWatch({ control: form.control, name: 'isDisputed' });
  const suggestions = listReasonSuggestions(useAtomValue(claimLinesAtom(claimId)));

  return (
    <>
      <TextField
        form={form}
        name="reasonCode"
        label="Reason code"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        nextFieldName="explanation"
      />
      <TextField
        form={form}
        name="explanation"
        label="Insurer’s explanation"
        placeholder="Optional"
        multiline
      />
      {disputeLabel !== undefined && (
        <>
          <SuggestionChips form={form} name="explanation" suggestions={suggestions} />
          <SwitchField form={form} name="isDisputed" label={disputeLabel} />
          {isDisputed && (
            <TextField
              form={form}
              name="disputeNote"
              label="Why you question it"
              placeholder="Optional"
              hint="Shown in your call notes and the appeal packet."
              multiline
            />
          )}
        </>
      )}
    </>
  );
}
