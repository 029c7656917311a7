import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import type { CommandResult } from '../../state/commandResult';
import { removeTermChange } from '../../state/policies/removeTermChange';
import { savePolicy } from '../../state/policies/savePolicy';
import { policyAtom, policyClaimsAtom } from '../../state/records/recordAtoms';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';
import {
  createPolicyFormSchema,
  toPolicyFormValues,
  toPolicyTerms,
} from '../policyEditor/policyForm';
import { resolveTermsEdit } from '../policyEditor/resolveTermsEdit';
import { TermsEditQuestion } from '../policyEditor/TermsEditQuestion';
import { ConditionLimitFields, DeductibleField, PayoutFields } from '../policyEditor/termsFields';

export function TermsEditorScreen({
  policyId,
  termsDate,
}: RouteParameters['termsEditor']): ReactElement | null {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const { locale, dialogs } = context.services;
  const policy = useAtomValue(policyAtom(policyId));
  const hasClaims = useAtomValue(policyClaimsAtom(policyId)).length > 0;
  const form = useEditorForm(
    createPolicyFormSchema(locale.decimalSeparator),
    toPolicyFormValues(policy, locale, termsDate),
  );
  if (policy === undefined) return null;
  const isTermChange = termsDate !== policy.startDate;

  function finishEdit(result: CommandResult, successTitle: string): void {
    if (!result.ok) return feedback.reportFormFailure(result, form);
    feedback.reportSuccess(successTitle);
    navigation.closeRoute();
  }

  const submitForm = form.handleSubmit((output) => {
    const termsEdit = resolveTermsEdit(output, { policy, termsDate, hasClaims });
    if (!termsEdit.ok) return feedback.reportFormFailure(termsEdit, form);
    const result = savePolicy(context, { ...policy, ...toPolicyTerms(output) }, termsEdit.value);
    const isMoveRefused =
      !result.ok &&
      result.errorCode === 'invalidInput' &&
      result.fieldName === 'effectiveDate' &&
      termsEdit.value.kind === 'correction';
    finishEdit(isMoveRefused ? { ...result, fieldName: 'termChangeDate' } : result, 'Terms saved');
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Remove these terms?',
      message: 'Their claims are recalculated with the terms that came before.',
      confirmLabel: 'Remove',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) finishEdit(removeTermChange(context, policyId, termsDate), 'Terms removed');
  }

  return (
    <FormScreen form={form} footer={<Button label="Save terms" onPress={submitForm} />}>
      {isTermChange && (
        <DateField form={form} name="termChangeDate" label="These terms apply from" />
      )}
      <DeductibleField form={form} />
      <PayoutFields form={form} />
      <ConditionLimitFields form={form} />
      <TermsEditQuestion form={form} policy={policy} />
      {isTermChange && (
        <Button variant="plainDestructive" label="Remove these terms" onPress={confirmRemoval} />
      )}
    </FormScreen>
  );
}
