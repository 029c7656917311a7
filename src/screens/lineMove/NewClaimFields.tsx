import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DateField } from '../../components/form/DateField';
import { SelectField } from '../../components/form/SelectField';
import { SuggestionChips } from '../../components/form/SuggestionChips';
import { TextField } from '../../components/form/TextField';
import { joinDetails } from '../../domain/format/joinDetails';
import { conditionSuggestionsAtom } from '../../state/claims/suggestionAtoms';
import type { PolicyTarget } from '../../state/lines/moveTargetsAtom';
import type { NewClaimForm } from './newClaimForm';

type NewClaimFieldsProps = { form: NewClaimForm; policyTargets: PolicyTarget[] };

export function NewClaimFields({ form, policyTargets }: NewClaimFieldsProps): ReactElement {
  const policyId = useWatch({ control: form.control, name: 'policyId' });
  const petId = policyTargets.find(({ policy }) => policy.id === policyId)?.pet.id ?? '';
  const conditions = useAtomValue(conditionSuggestionsAtom(petId));
  const policyOptions = policyTargets.map(({ policy, pet }) => ({
    value: policy.id,
    label: joinDetails(pet.name, policy.insurer),
    description: policy.policyNumber,
  }));

  return (
    <>
      {policyOptions.length > 1 && (
        <SelectField form={form} name="policyId" label="Policy" options={policyOptions} />
      )}
      <TextField form={form} name="condition" label="Condition" />
      <SuggestionChips form={form} name="condition" suggestions={conditions} />
      <DateField
        form={form}
        name="treatmentDate"
        label="Treatment date"
        hint="The new claim starts as a draft."
      />
    </>
  );
}
