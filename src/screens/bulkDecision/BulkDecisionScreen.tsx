import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { formatCount } from '../../domain/format/formatCount';
import { LINE_DECISION_LABELS } from '../../domain/format/labels';
import { toOptions } from '../../domain/format/toOptions';
import { lineDecisionSchema } from '../../domain/records/invoiceLine';
import { z } from '../../domain/zod';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { decideLines } from '../../state/lines/decideLines';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { lineSelectionAtom } from '../claimDetail/lines/lineSelectionAtom';
import { SelectedLinesCard } from '../claimDetail/lines/SelectedLinesCard';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';
import { getAppealHint } from '../lineEditor/getAppealHint';
import { ReasonFields } from '../lineEditor/ReasonFields';
import { clearHiddenReason, reasonFormSchema, toReasonFormValues } from '../lineEditor/reasonForm';

const decisionSchema = lineDecisionSchema.exclude(['partial']);
const fieldsSchema = reasonFormSchema.extend({ decision: decisionSchema });
const formSchema = z
  .transform((values: z.input<typeof fieldsSchema>) =>
    clearHiddenReason(values, values.decision === 'denied'),
  )
  .pipe(fieldsSchema);
const DECISION_OPTIONS = toOptions(decisionSchema.options, LINE_DECISION_LABELS);

export function BulkDecisionScreen({
  claimId,
  lineIds,
}: RouteParameters['bulkDecision']): ReactElement | null {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const navigation = useNavigation();
  const bundle = useAtomValue(claimBundleAtom(claimId));
  const form = useEditorForm(formSchema, { ...toReasonFormValues(), decision: 'covered' });
  const decision = useWatch({ control: form.control, name: 'decision' });
  if (bundle === undefined) return null;

  const lines = bundle.lines.filter((line) => lineIds.includes(line.id));
  const submitForm = form.handleSubmit((values) => {
    const result = decideLines(context, { ...values, claimId, lineIds });
    if (!result.ok) return feedback.reportFormFailure(result, form);
    feedback.reportSuccess(`${formatCount(lines.length, 'line')} saved`);
    context.store.set(lineSelectionAtom, undefined);
    navigation.closeRoute();
  });

  return (
    <FormProvider {...form}>
      <FormScreen form={form} footer={<Button label="Save decision" onPress={submitForm} />}>
        <SelectedLinesCard lines={lines} currency={bundle.policy.currency} />
        <ChoiceField
          form={form}
          name="decision"
          label="Insurer’s decision"
          layout="segments"
          options={DECISION_OPTIONS}
          hint={
            getAppealHint(bundle.claim, bundle.events, lines) ??
            'For a partly allowed line, open that line.'
          }
        />
        {decision === 'denied' && (
          <ReasonFields
            claimId={claimId}
            disputeLabel={lines.length === 1 ? 'I question this line' : 'I question these lines'}
          />
        )}
      </FormScreen>
    </FormProvider>
  );
}
