import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { useFormatter } from '../../components/hooks/useFormatter';
import type { Option } from '../../components/SegmentedControl';
import { createRateSchema } from '../../domain/input/numberSchemas';
import type { ConditionLimit, DeductibleBasis } from '../../domain/records/policy';
import { useServices } from '../../services/ServicesContext';
import { CalculationOrderField } from './CalculationOrderField';
import type { PolicyForm } from './policyForm';

type TermsFieldProps = { form: PolicyForm };
type HintedFieldProps = TermsFieldProps & { hint?: string };

const DEDUCTIBLE_BASIS_OPTIONS: Option<DeductibleBasis>[] = [
  { value: 'policyYear', label: 'Once a policy year' },
  { value: 'perCondition', label: 'For each condition, every year' },
  { value: 'perConditionLifetime', label: 'For each condition, only once' },
];

const CONDITION_LIMIT_BASIS_OPTIONS: Option<ConditionLimit['basis']>[] = [
  { value: 'perCondition', label: 'Each policy year' },
  { value: 'perConditionLifetime', label: 'For life' },
];

export function DeductibleField({ form, hint }: HintedFieldProps): ReactElement {
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <AmountField
      form={form}
      name="deductibleCents"
      label="Deductible (excess)"
      currency={currency}
      hint={hint}
      nextFieldName="ratePct"
    />
  );
}

export function DeductibleBasisField({ form, hint }: HintedFieldProps): ReactElement {
  return (
    <ChoiceField
      form={form}
      name="deductibleBasis"
      label="You pay the deductible (excess)"
      layout="list"
      options={DEDUCTIBLE_BASIS_OPTIONS}
      hint={hint}
    />
  );
}

/** The rate, the order and the annual limit. */
export function PayoutFields({ form }: TermsFieldProps): ReactElement {
  const { locale } = useServices();
  const { formatRate } = useFormatter();
  const [currency, rateText] = useWatch({ control: form.control, name: ['currency', 'ratePct'] });
  const ratePct = createRateSchema(locale.decimalSeparator).safeParse(rateText).data;
  const rateHint =
    ratePct === undefined
      ? 'The share the insurer pays. With a 20% co-payment, enter 80.'
      : `Insurer pays ${formatRate(ratePct)}, you pay ${formatRate(100 - ratePct)}`;
  return (
    <>
      <TextField
        form={form}
        name="ratePct"
        label="Reimbursement rate (%)"
        keyboardType="decimal-pad"
        hint={rateHint}
      />
      <CalculationOrderField form={form} ratePct={ratePct} />
      <AmountField
        form={form}
        name="annualLimitCents"
        label="Annual limit"
        placeholder="No limit"
        currency={currency}
      />
    </>
  );
}

export function ConditionLimitFields({ form }: TermsFieldProps): ReactElement {
  const [currency, limitText] = useWatch({
    control: form.control,
    name: ['currency', 'conditionLimit'],
  });
  return (
    <>
      <AmountField
        form={form}
        name="conditionLimit"
        label="Limit for each condition"
        placeholder="No limit"
        currency={currency}
        hint="The most the policy pays for one condition."
      />
      {limitText.trim() !== '' && (
        <ChoiceField
          form={form}
          name="conditionLimitBasis"
          label="This limit applies"
          layout="segments"
          options={CONDITION_LIMIT_BASIS_OPTIONS}
        />
      )}
    </>
  );
}
