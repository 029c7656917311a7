import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { describeCause } from '../../domain/reconciliation/causes/describeCause';
import { describeNoMatch } from '../../domain/reconciliation/causes/describeNoMatch';
import type { DifferenceCause } from '../../domain/reconciliation/causes/differenceCause';
import { describeEstimates } from '../../domain/reconciliation/describeEstimates';
import { describeMathSteps } from '../../domain/reconciliation/describeMathSteps';
import type { MathStep } from '../../domain/reconciliation/mathStep';
import type { FigureFormat } from '../../domain/reconciliation/figureFormat';
import { formatPayoutFormula } from '../../domain/reconciliation/formatPayoutFormula';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import { SPACING } from '../../theme/metrics';
import { AmountRow } from '../common/AmountRow';
import { FormulaBox } from '../common/FormulaBox';
import { useFigureFormat } from '../common/useFigureFormat';

type CallFiguresProps = {
  reconciliation: Reconciliation;
  causes: DifferenceCause[];
  currency: string;
};

const LISTED_STEP_KINDS: MathStep['kind'][] = [
  'billed',
  'allowed',
  'expected',
  'paid',
  'difference',
];

function listFormulas(
  reconciliation: Reconciliation,
  causes: DifferenceCause[],
  format: FigureFormat,
): { label: string; formula: string }[] {
  const isUnexplained = reconciliation.isFlagged && causes.length === 0;
  return [
    { label: 'Expected, from your entries', formula: formatPayoutFormula(reconciliation, format) },
    ...causes.map((cause) => {
      const { title, formula } = describeCause(cause, reconciliation, format);
      return { label: cause.isTentative ? `${title}, perhaps by coincidence` : title, formula };
    }),
    ...(isUnexplained
      ? describeNoMatch(reconciliation, format).figures.map(({ label, formula }) => ({
          label: `${label} would give the payment`,
          formula,
        }))
      : []),
    ...describeEstimates(reconciliation, format).map(({ title, formula }) => ({
      label: title,
      formula,
    })),
  ];
}

export function CallFigures({ reconciliation, causes, currency }: CallFiguresProps): ReactElement {
  const format = useFigureFormat(currency);
  return (
    <>
      <SectionHeader title="Your figures" />
      <Card>
        <View style={styles.group}>
          {describeMathSteps(reconciliation, format).map(
            ({ kind, label, amountCents }) =>
              LISTED_STEP_KINDS.includes(kind) &&
              amountCents !== undefined && (
                <AmountRow key={kind} label={label} amountCents={amountCents} currency={currency} />
              ),
          )}
        </View>
        <View style={styles.group}>
          {listFormulas(reconciliation, causes, format).map(({ label, formula }) => (
            <FormulaBox key={label} label={label} formula={formula} />
          ))}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
