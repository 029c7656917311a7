import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { SelectField } from '../../components/form/SelectField';
import { SuggestionChips } from '../../components/form/SuggestionChips';
import { TextField } from '../../components/form/TextField';
import type { Route, RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { saveClaim } from '../../state/claims/saveClaim';
import {
  clinicSuggestionsAtom,
  conditionSuggestionsAtom,
} from '../../state/claims/suggestionAtoms';
import { claimAtom, policyAtom } from '../../state/records/recordAtoms';
import { todayAtom } from '../../state/today/todayAtom';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';
import { useRecordId } from '../common/useRecordId';
import { createClaimFormSchema, toClaimFormValues } from './claimForm';
import { ClaimStatusFields, needsStatusForm } from './ClaimStatusFields';
import { DeductiblePaidFields } from './DeductiblePaidFields';
import { resolveDeductibleOverride } from './deductibleQuestion';
import { MoreClaimFields } from './MoreClaimFields';
import { policyOptionsAtom } from './policyOptionsAtom';

export function ClaimEditorScreen({
  petId,
  claimId,
  focusedFieldName,
}: RouteParameters['claimEditor']): ReactElement {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const { decimalSeparator } = context.services.locale;
  const id = useRecordId(claimId);
  const claim = useAtomValue(claimAtom(id));
  const storedStatus = claim?.status ?? 'draft';

  const policyOptions = useAtomValue(policyOptionsAtom).filter(
    ({ policy }) => petId === undefined || policy.petId === petId,
  );
  const onlyPolicyOption = policyOptions.length === 1 ? policyOptions[0] : undefined;
  const defaults = {
    policyId: onlyPolicyOption?.value ?? '',
    treatmentDate: useAtomValue(todayAtom),
  };
  const form = useEditorForm(
    createClaimFormSchema(decimalSeparator),
    toClaimFormValues(claim, defaults, decimalSeparator),
  );
  const policy = useAtomValue(policyAtom(useWatch({ control: form.control, name: 'policyId' })));
  const conditionSuggestions = useAtomValue(conditionSuggestionsAtom(policy?.petId ?? ''));
  const clinicSuggestions = useAtomValue(clinicSuggestionsAtom);

  const submitForm = form.handleSubmit((output) => {
    const override = resolveDeductibleOverride(context, id, output);
    if (!override.ok) return feedback.reportFormFailure(override, form);
    const opensStatusForm = needsStatusForm(storedStatus, output.status);
    const status = opensStatusForm ? storedStatus : output.status;
    const result = saveClaim(context, {
      ...output,
      id,
      status,
      deductibleRemainingOverrideCents: override.value,
    });
    if (!result.ok) return feedback.reportFormFailure(result, form);

    feedback.reportSuccess('Claim saved');
    const nextRoutes: Route[] = claimId === undefined ? [{ name: 'claimDetail', claimId: id }] : [];
    if (opensStatusForm)
      nextRoutes.push({ name: 'statusChange', claimId: id, nextStatus: output.status });
    navigation.replaceRoute(...nextRoutes);
  });

  return (
    <FormScreen form={form} footer={<Button label="Save claim" onPress={submitForm} />}>
      <SelectField
        form={form}
        name="policyId"
        label="Policy"
        placeholder="Choose a policy"
        options={policyOptions}
      />
      <TextField
        form={form}
        name="condition"
        label="Condition"
        placeholder="Reason for visit"
        nextFieldName="clinic"
      />
      <SuggestionChips form={form} name="condition" suggestions={conditionSuggestions} />
      <TextField
        form={form}
        name="clinic"
        label="Clinic"
        placeholder="Optional"
        autoCapitalize="words"
      />
      <SuggestionChips form={form} name="clinic" suggestions={clinicSuggestions} />
      <DateField form={form} name="treatmentDate" label="Treatment date" />
      <DeductiblePaidFields form={form} claimId={id} />
      <ClaimStatusFields form={form} storedStatus={storedStatus} />
      <TextField
        form={form}
        name="insurerClaimNo"
        label="Insurer’s claim number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={focusedFieldName === 'insurerClaimNo'}
      />
      {policy && (
        <MoreClaimFields form={form} claimId={id} policy={policy} storedStatus={storedStatus} />
      )}
    </FormScreen>
  );
}
