import { useAtomValue } from 'jotai/react';
import Eye from 'lucide-react-native/icons/eye';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ToggleRow } from '../../components/ToggleRow';
import { formatCount } from '../../domain/format/formatCount';
import { formatFileSize } from '../../domain/format/formatFileSize';
import { joinDetails } from '../../domain/format/joinDetails';
import type { BackupKind } from '../../state/backup/createBackupFile';
import { measureAttachments } from '../../state/backup/measureAttachments';
import { previewBackup } from '../../state/backup/previewBackup';
import { recordSummaryAtom } from '../../state/backup/recordSummaryAtom';
import { RawDataExportRow } from '../backup/RawDataExportRow';
import { RecordSummaryRow } from '../backup/RecordSummaryRow';
import { TaskScreen } from '../fileTask/TaskScreen';
import { useCommandContext } from '../common/useCommandContext';
import type { FileTask } from '../fileTask/useFileTask';

type ExportOptionsViewProps = {
  task: FileTask;
  /** The data is damaged or over a limit, so a restore would not accept its backup. */
  isRefused: boolean;
  onExport: (kind: BackupKind) => unknown;
};

const PREVIEW_TITLES = { progressTitle: 'Preparing the preview', failureTitle: 'No preview' };

export function ExportOptionsView({
  task,
  isRefused,
  onExport,
}: ExportOptionsViewProps): ReactElement {
  const context = useCommandContext();
  const records = useAtomValue(recordSummaryAtom);
  const [{ fileCount, sizeBytes, missingFileCount }] = useState(() => measureAttachments(context));
  const [kind, setKind] = useState<BackupKind>(fileCount > 0 ? 'withAttachments' : 'recordsOnly');
  const sizeText = formatFileSize(sizeBytes, context.services.locale.decimalSeparator);

  return (
    <TaskScreen
      task={task}
      footer={<Button icon={Share} label="Export backup" onPress={() => onExport(kind)} />}
    >
      {isRefused && (
        <CardList>
          <RawDataExportRow task={task} />
        </CardList>
      )}
      <EmptyState
        icon={Share}
        title="Keep a copy off this phone"
        message="Your phone’s cloud backup leaves your records out. This file can restore them."
      />
      {fileCount > 0 && (
        <CardList>
          <ToggleRow
            role="radio"
            label="Records and attachments"
            description={joinDetails('ZIP file', formatCount(fileCount, 'attachment'), sizeText)}
            isChecked={kind === 'withAttachments'}
            onChange={() => setKind('withAttachments')}
          />
          <ToggleRow
            role="radio"
            label="Records only"
            description={joinDetails('JSON file', 'No photos or PDFs')}
            isChecked={kind === 'recordsOnly'}
            onChange={() => setKind('recordsOnly')}
          />
        </CardList>
      )}
      <CardList>
        <RecordSummaryRow records={records} />
        {missingFileCount > 0 && (
          <ListRow
            icon={Paperclip}
            tone="danger"
            title={`${formatCount(missingFileCount, 'attachment')} missing`}
            subtitle="No longer on this phone, so not in the backup."
          />
        )}
        <ListRow
          icon={Eye}
          tone="info"
          title="Preview the records"
          onPress={() => task.runTask(PREVIEW_TITLES, (options) => previewBackup(context, options))}
        />
      </CardList>
      <Notice icon={LockOpen} message="The file has no password. Anyone who has it can read it." />
    </TaskScreen>
  );
}
