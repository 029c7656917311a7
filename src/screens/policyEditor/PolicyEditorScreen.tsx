import { useAtomValue } from 'jotai/react';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { SectionHeader } from '../../components/SectionHeader';
import { getLatestTerms } from '../../domain/policies/termsEdit';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import type { CommandResult } from '../../state/commandResult';
import { savePolicy } from '../../state/policies/savePolicy';
import { claimsAtom, policyAtom, policyClaimsAtom } from '../../state/records/recordAtoms';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useConfirmedDeletion } from '../common/useConfirmedDeletion';
import { useEditorForm } from '../common/useEditorForm';
import { useRecordId } from '../common/useRecordId';
import { MorePolicyFields } from './MorePolicyFields';
import {
  createPolicyFormSchema,
  type PolicyFormOutput,
  toPolicyFormValues,
  toPolicyTerms,
} from './policyForm';
import { resolveTermsEdit } from './resolveTermsEdit';
import { TermsEditQuestion } from './TermsEditQuestion';
import { DeductibleBasisField, DeductibleField, PayoutFields } from './termsFields';
import { TermsList } from './TermsList';

export function PolicyEditorScreen({
  petId,
  policyId,
  focusedFieldName,
}: RouteParameters['policyEditor']): ReactElement {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedDeletion();
  const { locale } = context.services;
  const id = useRecordId(policyId);
  const policy = useAtomValue(policyAtom(id));
  const hasClaims = useAtomValue(policyClaimsAtom(id)).length > 0;
  const form = useEditorForm(
    createPolicyFormSchema(locale.decimalSeparator),
    toPolicyFormValues(policy, locale),
  );
  // Several dated sets of terms are edited on their own screen. The layout is fixed at opening,
  // because that screen can change the stored terms that this form's values came from.
  const [hasTermsFields] = useState(policy === undefined || policy.termChanges.length === 0);

  function saveOutput(output: PolicyFormOutput): CommandResult {
    const input = { ...output, conditionLimit: toPolicyTerms(output).conditionLimit, id, petId };
    if (policy === undefined) return savePolicy(context, input);
    if (!hasTermsFields) return savePolicy(context, { ...input, ...getLatestTerms(policy) });
    const termsEdit = resolveTermsEdit(output, {
      policy,
      termsDate: policy.startDate,
      hasClaims,
    });
    return termsEdit.ok ? savePolicy(context, input, termsEdit.value) : termsEdit;
  }

  const submitForm = form.handleSubmit((output) => {
    const result = saveOutput(output);
    if (!result.ok) return feedback.reportFormFailure(result, form);
    feedback.reportSuccess('Policy saved');
    const isFirstSetup = policyId === undefined && context.store.get(claimsAtom).length === 0;
    if (isFirstSetup) navigation.replaceRoute({ name: 'claimEditor', petId });
    else navigation.closeRoute();
  });

  return (
    <FormScreen form={form} footer={<Button label="Save policy" onPress={submitForm} />}>
      <TextField
        form={form}
        name="insurer"
        label="Insurer"
        autoCapitalize="words"
        nextFieldName="policyNumber"
      />
      <TextField
        form={form}
        name="policyNumber"
        label="Policy number"
        placeholder="Optional"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={focusedFieldName === 'policyNumber'}
      />
      <DateField
        form={form}
        name="startDate"
        label="Start date"
        hint="The day the policy first began. It renews on this day each year."
      />

      <SectionHeader title="Terms" />
      {hasTermsFields && (
        <DeductibleField
          form={form}
          hint={policy && 'For a renewal, change the terms here and choose the day they start.'}
        />
      )}
      {!hasTermsFields && policy && <TermsList policy={policy} />}
      <DeductibleBasisField
        form={form}
        hint={hasClaims ? 'This applies to past claims too.' : undefined}
      />
      {hasTermsFields && <PayoutFields form={form} />}
      {policy && <TermsEditQuestion form={form} policy={policy} />}

      <SectionHeader title="Notes" />
      <TextField
        form={form}
        name="notes"
        label="Notes on conditions"
        placeholder="Optional"
        multiline
      />
      <TextField
        form={form}
        name="exclusions"
        label="Exclusions"
        placeholder="Optional"
        multiline
      />
      <MorePolicyFields
        form={form}
        hasTermsFields={hasTermsFields}
        shouldFocusPhoneNumber={focusedFieldName === 'claimsPhoneNumber'}
      />
      {policy && (
        <Button
          variant="plainDestructive"
          label="Delete policy"
          onPress={() =>
            confirmDeletion('policies', id, `Delete the policy with ${policy.insurer}?`)
          }
        />
      )}
    </FormScreen>
  );
}
