import { useAtomValue } from 'jotai/react';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useMemo } from 'react';

import { Button } from '../../components/Button';
import { AmountField } from '../../components/form/AmountField';
import { FormScreen } from '../../components/form/FormScreen';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { createAmountSchema, toAmountText } from '../../domain/input/amountSchemas';
import { OVERRIDE_FIELD_NAMES, type OverrideKind } from '../../domain/reconciliation/overrideKind';
import { getOverridableCents } from '../../domain/reconciliation/overridePreview';
import { z } from '../../domain/zod';
import type { RouteParameters } from '../../navigation/routes';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/ServicesContext';
import { saveOverride } from '../../state/reconciliation/saveOverride';
import { type ClaimBundle, claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useEditorForm } from '../common/useEditorForm';
import { OverridePreview } from './OverridePreview';
import { OVERRIDE_WORDINGS } from './overrideWording';

function OverrideForm({
  bundle,
  overrideKind,
}: {
  bundle: ClaimBundle;
  overrideKind: OverrideKind;
}): ReactElement {
  const { claim, policy, reconciliation } = bundle;
  const { label, explanation, emptyMessage } = OVERRIDE_WORDINGS[overrideKind];
  const { decimalSeparator } = useServices().locale;
  const context = useCommandContext();
  const navigation = useNavigation();
  const { reportSuccess, reportFormFailure } = useCommandFeedback();
  const overrideCents = claim[OVERRIDE_FIELD_NAMES[overrideKind]];
  const schema = useMemo(
    () => z.object({ amountCents: createAmountSchema(decimalSeparator, emptyMessage) }),
    [decimalSeparator, emptyMessage],
  );
  const form = useEditorForm(schema, {
    amountCents: toAmountText(overrideCents, decimalSeparator),
  });

  function saveAmount(amountCents: number | undefined): void {
    const result = saveOverride(context, { claimId: claim.id, overrideKind, amountCents });
    if (!result.ok) return reportFormFailure(result, form);
    reportSuccess(amountCents === undefined ? 'Adjustment removed' : 'Adjustment saved');
    navigation.closeRoute();
  }

  return (
    <FormScreen
      form={form}
      footer={
        <Button
          label="Save adjustment"
          onPress={form.handleSubmit(({ amountCents }) => saveAmount(amountCents))}
        />
      }
    >
      <AmountField
        form={form}
        name="amountCents"
        label={label}
        currency={policy.currency}
        placeholder={toAmountText(
          getOverridableCents(reconciliation, overrideKind),
          decimalSeparator,
        )}
        isProminent
        autoFocus
        selectTextOnFocus
      />
      {overrideKind === 'deductible' && reconciliation.isDeductibleWaived && (
        <Notice
          tone="info"
          icon={Info}
          message="The deductible is waived for this claim, so this only changes later claims."
        />
      )}
      <OverridePreview
        control={form.control}
        reconciliation={reconciliation}
        overrideKind={overrideKind}
        currency={policy.currency}
      />
      <Text variant="secondary" color="secondaryText" align="center">
        {explanation}
      </Text>
      {overrideCents !== undefined && (
        <Button
          label="Remove adjustment"
          variant="plainDestructive"
          onPress={() => saveAmount(undefined)}
        />
      )}
    </FormScreen>
  );
}

export function OverrideEditorScreen({
  claimId,
  overrideKind,
}: RouteParameters['overrideEditor']): ReactElement | null {
  const bundle = useAtomValue(claimBundleAtom(claimId));
  return bundle === undefined ? null : <OverrideForm bundle={bundle} overrideKind={overrideKind} />;
}
