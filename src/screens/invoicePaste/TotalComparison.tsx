import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { useFormatter } from '../../components/hooks/useFormatter';
import { Notice } from '../../components/Notice';

type TotalComparisonProps = {
  sumCents: number;
  printedTotalCents: number | undefined;
  currency: string;
};

export function TotalComparison({
  sumCents,
  printedTotalCents,
  currency,
}: TotalComparisonProps): ReactElement {
  const { formatMoney } = useFormatter();
  const title = `The ticked lines come to ${formatMoney(sumCents, currency)}`;

  if (printedTotalCents === undefined) {
    return (
      <Notice isAnnounced icon={Info} title={title} message="No total was found to compare with." />
    );
  }
  if (printedTotalCents === sumCents) {
    return (
      <Notice
        isAnnounced
        tone="accent"
        icon={CircleCheck}
        title={title}
        message="That matches the invoice total."
      />
    );
  }

  const difference = formatMoney(Math.abs(sumCents - printedTotalCents), currency);
  const direction = sumCents < printedTotalCents ? 'less' : 'more';
  return (
    <Notice
      isAnnounced
      tone="warning"
      icon={TriangleAlert}
      title={title}
      message={`That is ${difference} ${direction} than the invoice total of ${formatMoney(printedTotalCents, currency)}.`}
    />
  );
}
