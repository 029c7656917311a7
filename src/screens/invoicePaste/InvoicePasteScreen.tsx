import { useAtomValue } from 'jotai/react';
import { type ReactElement, useState } from 'react';

import type { ParsedInvoice } from '../../domain/invoice/parsedInvoice';
import type { RouteParameters } from '../../navigation/routes';
import { claimBundleAtom } from '../../state/records/reconciliationAtoms';
import { InvoiceReview } from './InvoiceReview';
import { InvoiceTextEntry } from './InvoiceTextEntry';

export function InvoicePasteScreen({
  claimId,
}: RouteParameters['invoicePaste']): ReactElement | null {
  const bundle = useAtomValue(claimBundleAtom(claimId));
  const [step, setStep] = useState<{ text: string; invoice?: ParsedInvoice }>({ text: '' });
  if (bundle === undefined) return null;

  if (step.invoice === undefined) {
    return (
      <InvoiceTextEntry
        initialText={step.text}
        onParsed={(text, invoice) => setStep({ text, invoice })}
      />
    );
  }
  return (
    <InvoiceReview
      claimId={claimId}
      currency={bundle.policy.currency}
      existingLineCount={bundle.lines.length}
      invoice={step.invoice}
      onEditText={() => setStep({ text: step.text })}
    />
  );
}
