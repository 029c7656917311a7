import { useSetAtom } from 'jotai/react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { useFormatter } from '../../../components/hooks/useFormatter';
import { Text } from '../../../components/Text';
import { describeLines } from '../../../domain/lines/describeLines';
import type { InvoiceLine } from '../../../domain/records/invoiceLine';
import { SPACING } from '../../../theme/metrics';
import { lineSelectionAtom } from './lineSelectionAtom';

type LinesToolbarProps = {
  claimId: string;
  lines: InvoiceLine[];
  currency: string;
  /** Undefined outside selection mode. */
  selectedLines: InvoiceLine[] | undefined;
};

export function LinesToolbar({
  claimId,
  lines,
  currency,
  selectedLines,
}: LinesToolbarProps): ReactElement {
  const formatter = useFormatter();
  const setSelection = useSetAtom(lineSelectionAtom);
  const canSelectAll = selectedLines !== undefined && selectedLines.length < lines.length;
  const selectionLabel = canSelectAll ? 'Select all' : 'Select none';
  const summary = describeLines(selectedLines ?? lines, formatter, currency);

  return (
    <View style={styles.toolbar}>
      <Text variant="secondary" color="secondaryText" style={styles.summary}>
        {selectedLines === undefined ? `${summary} billed` : `${summary} selected`}
      </Text>
      <Button
        variant="plain"
        isCompact
        label={selectedLines === undefined ? 'Select' : selectionLabel}
        onPress={() =>
          setSelection({ claimId, lineIds: canSelectAll ? lines.map(({ id }) => id) : [] })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  summary: { flexShrink: 1 },
});
