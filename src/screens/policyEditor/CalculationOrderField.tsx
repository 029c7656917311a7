import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ChoiceField } from '../../components/form/ChoiceField';
import { useFormatter } from '../../components/hooks/useFormatter';
import { parseAmount } from '../../domain/money/parseAmount';
import { calculatePayout } from '../../domain/reconciliation/calculatePayout';
import { createFigureFormat } from '../../domain/reconciliation/figureFormat';
import { formatPayoutFormula } from '../../domain/reconciliation/formatPayoutFormula';
import { type CalculationOrder, calculationOrderSchema } from '../../domain/records/policy';
import { useServices } from '../../services/ServicesContext';
import type { PolicyForm } from './policyForm';

const ORDER_LABELS: Record<CalculationOrder, string> = {
  deductibleFirst: 'Deductible first, then the rate',
  rateFirst: 'Rate first, then the deductible',
};

// The example uses these until the user has typed their own.
const EXAMPLE_DEDUCTIBLE_CENTS = 25_000;
const EXAMPLE_RATE_PCT = 80;
const MIN_EXAMPLE_BILL_CENTS = 100_000;

type CalculationOrderFieldProps = { form: PolicyForm; ratePct: number | undefined };

/** The two orders, each with a worked example in the form's deductible and rate. */
export function CalculationOrderField({
  form,
  ratePct = EXAMPLE_RATE_PCT,
}: CalculationOrderFieldProps): ReactElement {
  const { locale } = useServices();
  const [currency, deductibleText] = useWatch({
    control: form.control,
    name: ['currency', 'deductibleCents'],
  });
  const format = createFigureFormat(useFormatter(), currency);
  const deductible = parseAmount(deductibleText, locale.decimalSeparator);
  const deductibleCents = deductible.ok
    ? Math.abs(deductible.amountCents)
    : EXAMPLE_DEDUCTIBLE_CENTS;
  const allowedCents = Math.max(MIN_EXAMPLE_BILL_CENTS, deductibleCents * 2);

  const options = calculationOrderSchema.options.map((calculationOrder) => {
    const payout = calculatePayout({
      terms: { deductibleCents, ratePct, calculationOrder },
      allowedCents,
      isDeductibleWaived: false,
      deductibleRemainingCents: deductibleCents,
      annualLimitRemainingCents: undefined,
      conditionLimitRemainingCents: undefined,
    });
    return {
      value: calculationOrder,
      label: ORDER_LABELS[calculationOrder],
      description: formatPayoutFormula(payout, format),
    };
  });

  return (
    <ChoiceField
      form={form}
      name="calculationOrder"
      label={`Order of the math, on an example bill of ${format.formatCents(allowedCents)}`}
      layout="list"
      options={options}
      hint="Not sure? Leave it. If a payment matches the other order, the Math tab says so."
    />
  );
}
