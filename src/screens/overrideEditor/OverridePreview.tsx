import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Card } from '../../components/Card';
import { parseAmount } from '../../domain/money/parseAmount';
import { formatPayoutFormula } from '../../domain/reconciliation/formatPayoutFormula';
import type { OverrideKind } from '../../domain/reconciliation/overrideKind';
import { calculateWithOverride } from '../../domain/reconciliation/overridePreview';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import { useServices } from '../../services/ServicesContext';
import { AmountRow } from '../common/AmountRow';
import { FormulaBox } from '../common/FormulaBox';
import { useFigureFormat } from '../common/useFigureFormat';

type OverridePreviewProps = {
  control: Control<{ amountCents: string }, unknown, { amountCents: number }>;
  reconciliation: Reconciliation;
  overrideKind: OverrideKind;
  currency: string;
};

/** The claim's arithmetic with the typed amount, or as it stands while that is not valid. */
export function OverridePreview({
  control,
  reconciliation,
  overrideKind,
  currency,
}: OverridePreviewProps): ReactElement {
  const { locale } = useServices();
  const format = useFigureFormat(currency);
  const typedAmount = parseAmount(
    useWatch({ control, name: 'amountCents' }),
    locale.decimalSeparator,
  );
  const previewPayout =
    typedAmount.ok && typedAmount.amountCents >= 0
      ? calculateWithOverride(reconciliation, overrideKind, typedAmount.amountCents)
      : undefined;

  return (
    <Card>
      <AmountRow
        label="Expected now"
        amountCents={reconciliation.expectedCents}
        currency={currency}
      />
      {previewPayout && (
        <AmountRow
          label="With this amount"
          amountCents={previewPayout.expectedCents}
          currency={currency}
        />
      )}
      {reconciliation.paymentCount > 0 && (
        <AmountRow label="Paid" amountCents={reconciliation.paidCents} currency={currency} />
      )}
      <FormulaBox formula={formatPayoutFormula(previewPayout ?? reconciliation, format)} />
    </Card>
  );
}
