import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { useFormatter } from '../../../components/hooks/useFormatter';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../domain/format/joinDetails';
import { describeLines } from '../../../domain/lines/describeLines';
import type { InvoiceLine } from '../../../domain/records/invoiceLine';

type SelectedLinesCardProps = { lines: InvoiceLine[]; currency: string };

const MAX_NAMED_LINE_COUNT = 4;

/** Names the lines that a screen is about to change. */
export function SelectedLinesCard({ lines, currency }: SelectedLinesCardProps): ReactElement {
  const formatter = useFormatter();
  const descriptions = lines.slice(0, MAX_NAMED_LINE_COUNT).map((line) => line.description);
  const otherCount = lines.length - descriptions.length;
  return (
    <Card style={styles.card}>
      <Text variant="section">{describeLines(lines, formatter, currency)}</Text>
      <Text variant="secondary" color="secondaryText" numberOfLines={3}>
        {joinDetails(...descriptions, otherCount > 0 ? `${otherCount} more` : undefined)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
});
