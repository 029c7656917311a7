import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PenLine from 'lucide-react-native/icons/pen-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '../../../components/CardList';
import { useIsStackedLayout } from '../../../components/hooks/useIsStackedLayout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { ReceiptIllustration } from '../../../components/ReceiptIllustration';
import { Text } from '../../../components/Text';
import { formatCount } from '../../../domain/format/formatCount';
import { joinDetails } from '../../../domain/format/joinDetails';
import { getPacketOptions, listIncludedAttachments } from '../../../domain/packet/packetOptions';
import type { PacketSection } from '../../../domain/records/claim';
import type { PacketRecords } from '../../../state/packet/packetRecordsAtom';
import { SPACING } from '../../../theme/metrics';

type PacketOverviewProps = { records: PacketRecords; onOpen: () => void };

/** What the packet holds with the claim's saved options. */
export function PacketOverview({
  records: { claim, lines, events, evidenceItems, reconciliation },
  onOpen,
}: PacketOverviewProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const options = getPacketOptions(claim);
  const { lineCount, disputedLineCount } = reconciliation.lineTotals;
  const isDenialUndisputed =
    !reconciliation.isFlagged &&
    disputedLineCount === 0 &&
    lines.some(({ decision }) => decision === 'denied' || decision === 'partial');
  const eventCount = events.filter(({ id }) => !options.excludedEventIds.includes(id)).length;
  const exhibitCount = listIncludedAttachments(evidenceItems, options).length;
  const linesText = joinDetails(
    formatCount(lineCount, 'line'),
    disputedLineCount > 0 ? `${disputedLineCount} questioned` : undefined,
  );

  function describeSection(section: PacketSection, description: string): string {
    return options.sections.includes(section) ? description : 'Left out';
  }

  return (
    <>
      <View style={styles.introduction}>
        {!isStacked && <ReceiptIllustration icon={FileText} size={84} />}
        <View style={styles.texts}>
          <Text variant="section" role="heading">
            Appeal packet
          </Text>
          <Text variant="secondary" color="secondaryText">
            This claim as one PDF, for your insurer or an ombudsman. You choose what goes in.
          </Text>
        </View>
      </View>
      {isDenialUndisputed && (
        <Notice
          tone="appeal"
          icon={Flag}
          title="No amount is in question yet"
          message="To put one on the first page, open a line under Lines and question its decision."
        />
      )}
      <CardList>
        <ListRow
          icon={PenLine}
          tone="appeal"
          title="Cover note"
          subtitle={options.coverNote.trim() === '' ? 'Not written yet' : 'Written'}
          onPress={onOpen}
        />
        <ListRow
          icon={ReceiptText}
          title="Invoice lines"
          subtitle={describeSection('lines', linesText)}
          onPress={onOpen}
        />
        <ListRow
          icon={CalendarDays}
          tone="info"
          title="Timeline"
          subtitle={describeSection(
            'timeline',
            eventCount > 0 ? formatCount(eventCount, 'event') : 'No events',
          )}
          onPress={onOpen}
        />
        <ListRow
          icon={Paperclip}
          tone="warning"
          title="Exhibits"
          subtitle={describeSection(
            'images',
            exhibitCount > 0 ? formatCount(exhibitCount, 'attachment') : 'No attachments',
          )}
          onPress={onOpen}
        />
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.xs,
  },
  texts: { flex: 1, gap: 2 },
});
