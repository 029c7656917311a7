import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { listCallAmounts, listCallFormulas } from '../../domain/call/callFigures';
import type { DifferenceCause } from '../../domain/reconciliation/causes/differenceCause';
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

export function CallFigures({ reconciliation, causes, currency }: CallFiguresProps): ReactElement {
  const format = useFigureFormat(currency);
  return (
    <>
      <SectionHeader title="Your figures" />
      <Card>
        <View style={styles.group}>
          {listCallAmounts(reconciliation, format).map(({ label, amountCents }) => (
            <AmountRow key={label} label={label} amountCents={amountCents} currency={currency} />
          ))}
        </View>
        <View style={styles.group}>
          {listCallFormulas(reconciliation, causes, format).map(({ label, formula }) => (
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
