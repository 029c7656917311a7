import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { LINE_DECISION_LABELS } from '../../domain/format/labels';
import { toOptions } from '../../domain/format/toOptions';
import { lineDecisionSchema } from '../../domain/records/invoiceLine';
import { getVisibleFields, type LineForm } from './lineForm';
import { ReasonFields } from './ReasonFields';

type DecisionFieldsProps = { form: LineForm; claimId: string; currency: string; hint?: string };

const DECISION_OPTIONS = toOptions(lineDecisionSchema.options, LINE_DECISION_LABELS);

export function DecisionFields({
  form,
  claimId,
  currency,
  hint,
}: DecisionFieldsProps): ReactElement {
  const [isDiscount, decision, hasCoveredDetails] = useWatch({
    control: form.control,
    name: ['isDiscount', 'decision', 'hasCoveredDetails'],
  });
  const { hasAllowedAmount, hasReason } = getVisibleFields({
    isDiscount,
    decision,
    hasCoveredDetails,
  });
  const isCovered = decision === 'covered';

  if (isDiscount) {
    return (
      <AmountField
        form={form}
        name="allowedCents"
        label="Part the insurer took off"
        currency={currency}
        placeholder="Optional"
        hint="If you leave this empty, the discount counts in the same share as the other lines are allowed."
      />
    );
  }

  return (
    <>
      <ChoiceField
        form={form}
        name="decision"
        label="Insurer’s decision"
        layout="segments"
        options={DECISION_OPTIONS}
        hint={hint}
      />
      {isCovered && !hasCoveredDetails && (
        <Button
          variant="plain"
          isCompact
          label="Add the insurer’s note"
          onPress={() => form.setValue('hasCoveredDetails', true)}
        />
      )}
      {hasAllowedAmount && (
        <AmountField
          form={form}
          name="allowedCents"
          label="Allowed amount"
          currency={currency}
          placeholder={isCovered ? 'Same as billed' : undefined}
          nextFieldName="reasonCode"
        />
      )}
      {hasReason && (
        <ReasonFields
          claimId={claimId}
          disputeLabel={isCovered ? undefined : 'I question this line'}
        />
      )}
    </>
  );
}
