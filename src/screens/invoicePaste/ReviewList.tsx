import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { CardListItem } from '../../components/CardListItem';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/format/formatCount';
import type { ReviewRow } from '../../domain/invoice/reviewRows';
import { SPACING } from '../../theme/metrics';

type ReviewListProps = {
  rows: ReviewRow[];
  renderRow: (row: ReviewRow) => ReactElement;
  header: ReactElement;
  footer: ReactElement;
};

/** The parsed lines, then the skipped rows. A row stays in its section when it is ticked. */
export function ReviewList({ rows, renderRow, header, footer }: ReviewListProps): ReactElement {
  const lineRows = rows.filter((row) => row.reason === undefined);
  const skippedRows = rows.filter((row) => row.reason !== undefined);
  const sections = [
    {
      key: 'lines',
      title: `${formatCount(lineRows.length, 'line')} found`,
      hint: 'Untick a line to leave it out, or tap it to edit.',
      data: lineRows,
    },
    { key: 'skipped', title: 'Left out', hint: 'Tick a row to bring it back.', data: skippedRows },
  ].filter((section) => section.data.length > 0);

  return (
    <SectionList
      sections={sections}
      keyExtractor={(row) => String(row.rowIndex)}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.title} />
          <Text variant="secondary" color="secondaryText" style={styles.hint}>
            {section.hint}
          </Text>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardListItem index={index} itemCount={section.data.length}>
          {renderRow(item)}
        </CardListItem>
      )}
      renderSectionFooter={() => <View style={styles.sectionFooter} />}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      stickySectionHeadersEnabled={false}
      initialNumToRender={24}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: 0 },
  header: { gap: SPACING.sm },
  sectionHeader: { paddingBottom: SPACING.sm },
  sectionFooter: { height: SPACING.sm },
  hint: { paddingHorizontal: SPACING.xs },
});
