import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../components/CardList';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { listCallQuestions } from '../../domain/call/listCallQuestions';
import type { DifferenceCause } from '../../domain/reconciliation/causes/differenceCause';
import type { Reconciliation } from '../../domain/reconciliation/reconciliation';
import type { InvoiceLine } from '../../domain/records/invoiceLine';
import { SPACING } from '../../theme/metrics';
import { useFigureFormat } from '../common/useFigureFormat';

type CallQuestionsProps = {
  reconciliation: Reconciliation;
  causes: DifferenceCause[];
  disputedLines: InvoiceLine[];
  currency: string;
};

export function CallQuestions({
  reconciliation,
  causes,
  disputedLines,
  currency,
}: CallQuestionsProps): ReactElement {
  const format = useFigureFormat(currency);
  return (
    <>
      <SectionHeader title="Questions to ask" />
      <CardList>
        {listCallQuestions(reconciliation, causes, disputedLines, format).map((question, index) => (
          <View key={question} accessible style={styles.row}>
            <Text variant="bodyStrong" color="accent" style={styles.number}>
              {index + 1}
            </Text>
            <Text variant="bodyMedium" style={styles.question}>
              {question}
            </Text>
          </View>
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  number: { fontVariant: ['tabular-nums'] },
  question: { flex: 1 },
});
