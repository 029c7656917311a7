import { useAtomValue } from 'jotai/react';
import { type ReactElement, useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { FormScreen } from '../../components/form/FormScreen';
import { useIsNarrowLayout } from '../../components/hooks/useIsNarrowLayout';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { saveLine } from '../../state/lines/saveLine';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { useLineDeletion } from '../claimDetail/lines/useLineDeletion';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';
import { ChargeFields } from './ChargeFields';
import { DecisionFields } from './DecisionFields';
import { getAppealHint } from './getAppealHint';
import { createLineFormSchema, toLineFormValues } from './lineForm';

export function LineEditorScreen({
  claimId,
  lineId,
}: RouteParameters['lineEditor']): ReactElement | null {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const deleteSelection = useLineDeletion(navigation.closeRoute);
  const { idGenerator, locale } = context.services;
  const [id, setId] = useState(() => lineId ?? idGenerator.createId());
  const bundle = useAtomValue(claimBundleAtom(claimId));
  const line = bundle?.lines.find((claimLine) => claimLine.id === lineId);
  const schema = useMemo(() => createLineFormSchema(locale.decimalSeparator), [locale]);
  const form = useEditorForm(schema, toLineFormValues(line, locale.decimalSeparator));
  if (bundle === undefined || (lineId !== undefined && line === undefined)) return null;

  function submitForm(onSaved: () => void): Promise<void> {
    return form.handleSubmit((values) => {
      const result = saveLine(context, { ...values, id, claimId });
      if (!result.ok) return feedback.reportFormFailure(result, form);
      feedback.reportSuccess('Line saved');
      onSaved();
    })();
  }

  function startNextLine(): void {
    // A run of covered lines is common. Any other decision belongs to its own line.
    const decision = form.getValues('decision') === 'covered' ? 'covered' : 'pending';
    form.setFocus('billedCents');
    form.reset({ ...toLineFormValues(undefined, locale.decimalSeparator), decision });
    setId(idGenerator.createId());
  }

  const { currency } = bundle.policy;
  const addAnotherButton = line === undefined && (
    <Button
      variant="secondary"
      label="Save and add another"
      onPress={() => submitForm(startNextLine)}
    />
  );
  // Two stacked buttons above the keyboard would leave no room for the fields.
  const footer = (
    <ButtonRow>
      {!isNarrow && addAnotherButton}
      <Button label="Save line" onPress={() => submitForm(navigation.closeRoute)} />
    </ButtonRow>
  );

  return (
    <FormProvider {...form}>
      <FormScreen form={form} footer={footer}>
        <ChargeFields currency={currency} autoFocus={line === undefined} />
        <DecisionFields
          form={form}
          claimId={claimId}
          currency={currency}
          hint={getAppealHint(bundle.claim, bundle.events, line ? [line] : [])}
        />
        {isNarrow && addAnotherButton}
        {line && (
          <Button
            variant="plainDestructive"
            label="Delete line"
            onPress={() => deleteSelection({ claimId, lineIds: [id] })}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
