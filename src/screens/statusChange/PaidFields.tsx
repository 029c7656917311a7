import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactElement } from 'react';

import { AmountField } from '../../components/form/AmountField';
import { useFormatter } from '../../components/hooks/useFormatter';
import { Notice } from '../../components/Notice';
import { findCurrentPayment } from '../../domain/status/statusHistory';
import type { ClaimBundle } from '../../state/records/reconciliationAtoms';
import { PayeeField } from '../eventEditor/PayeeField';
import type { StatusChangeForm } from './statusChangeForm';

type PaidFieldsProps = { form: StatusChangeForm; bundle: ClaimBundle };

/** Asks for the amount, unless the timeline already has the payment for this decision. */
export function PaidFields({ form, bundle }: PaidFieldsProps): ReactElement {
  const { formatMoney } = useFormatter();
  const { currency } = bundle.policy;
  const { paidCents, paymentCount } = bundle.reconciliation;
  const paidText = formatMoney(paidCents, currency);

  if (findCurrentPayment(bundle.events) !== undefined) {
    const payments =
      paymentCount === 1
        ? `a payment of ${paidText}`
        : `${paymentCount} payments, ${paidText} in all`;
    return (
      <>
        <Notice
          tone="accent"
          icon={Banknote}
          title="Mark this claim as paid?"
          message={`The timeline has ${payments}. If another part is on its way, you can do this later.`}
        />
        {bundle.claim.status === 'appealed' && (
          <AmountField
            form={form}
            name="paidCents"
            label="Another payment"
            hint="Optional. Only if the appeal brought a payment that is not on the timeline yet."
            currency={currency}
          />
        )}
      </>
    );
  }
  const isFirstPayment = paymentCount === 0;
  return (
    <>
      <AmountField
        form={form}
        name="paidCents"
        label={isFirstPayment ? 'Amount paid' : 'Extra amount paid'}
        hint={
          isFirstPayment
            ? 'Enter 0 if it all went toward your deductible.'
            : `On top of the ${paidText} paid before the appeal. Leave it empty if there is none.`
        }
        currency={currency}
        isProminent
      />
      <PayeeField form={form} name="payee" />
    </>
  );
}
