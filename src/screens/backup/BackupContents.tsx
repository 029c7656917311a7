import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { useFormatter } from '../../components/hooks/useFormatter';
import { ListRow } from '../../components/ListRow';
import { formatCount } from '../../domain/format/formatCount';
import { formatInstant } from '../../domain/format/formatInstant';
import type { InspectedBackup } from '../../state/backup/inspectBackup';
import { RecordSummaryRow } from './RecordSummaryRow';

/** What a backup or a snapshot holds. `title` names its kind. */
export function BackupContents({
  title,
  backup,
}: {
  title: string;
  backup: InspectedBackup;
}): ReactElement {
  const formatter = useFormatter();
  const { createdAt, records, attachmentCount, missingAttachmentCount } = backup;
  return (
    <CardList>
      <ListRow icon={CalendarClock} title={title} subtitle={formatInstant(createdAt, formatter)} />
      <RecordSummaryRow records={records} />
      {attachmentCount > 0 && (
        <ListRow
          icon={Paperclip}
          tone="info"
          title={formatCount(attachmentCount, 'attachment')}
          subtitle="Photos and PDFs"
        />
      )}
      {missingAttachmentCount > 0 && (
        <ListRow
          icon={Paperclip}
          tone="danger"
          title={`${formatCount(missingAttachmentCount, 'attachment')} missing`}
          subtitle="Not in this copy or on this phone. Everything else can be restored."
        />
      )}
    </CardList>
  );
}
