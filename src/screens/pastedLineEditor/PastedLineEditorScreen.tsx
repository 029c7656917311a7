import { type ReactElement, useMemo } from 'react';
import { FormProvider } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/form/FormScreen';
import { Notice } from '../../components/Notice';
import { MAX_LABEL_LENGTH } from '../../domain/inputLimits';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/ServicesContext';
import { useEditorForm } from '../common/useEditorForm';
import { ChargeFields } from '../lineEditor/ChargeFields';
import { createChargeFormSchema, toChargeFormValues } from '../lineEditor/chargeForm';

const MAX_SOURCE_LENGTH = 2 * MAX_LABEL_LENGTH;

/** Edits one row of a pasted invoice, which is not stored until the review is saved. */
export function PastedLineEditorScreen({
  row,
  currency,
  onSave,
}: RouteParameters['pastedLineEditor']): ReactElement {
  const navigation = useNavigation();
  const { decimalSeparator } = useServices().locale;
  const schema = useMemo(() => createChargeFormSchema(decimalSeparator), [decimalSeparator]);
  const form = useEditorForm(schema, toChargeFormValues(row, decimalSeparator));

  const submitForm = form.handleSubmit((line) => {
    onSave(line);
    navigation.closeRoute();
  });

  return (
    <FormProvider {...form}>
      <FormScreen form={form} footer={<Button label="Use this line" onPress={submitForm} />}>
        <ChargeFields currency={currency} />
        <Notice title="What you pasted" message={row.sourceText.slice(0, MAX_SOURCE_LENGTH)} />
      </FormScreen>
    </FormProvider>
  );
}
