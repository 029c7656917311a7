import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { formatFileSize } from '../../domain/format/formatFileSize';
import { joinDetails } from '../../domain/format/joinDetails';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/ServicesContext';
import type { BackupFile } from '../../state/backup/createBackupFile';
import { TaskScreen } from '../fileTask/TaskScreen';
import type { FileTask } from '../fileTask/useFileTask';

type ExportedFileViewProps = { task: FileTask; file: BackupFile; onShare: () => unknown };

// The share sheet does not report whether the file was saved, so this view does not claim it.
export function ExportedFileView({ task, file, onShare }: ExportedFileViewProps): ReactElement {
  const { locale } = useServices();
  const { closeRoute } = useNavigation();
  return (
    <TaskScreen
      task={task}
      footer={
        <ButtonRow>
          <Button variant="secondary" icon={Share} label="Share again" onPress={onShare} />
          <Button label="Done" onPress={closeRoute} />
        </ButtonRow>
      }
    >
      <EmptyState
        icon={Check}
        title="Your backup is ready"
        message="Check that it reached your cloud drive, email or computer. If it didn’t, share it again."
      />
      <CardList>
        <ListRow
          icon={FileArchive}
          title={joinDetails(
            'Backup file',
            formatFileSize(file.sizeBytes, locale.decimalSeparator),
          )}
          subtitle={file.document.title}
        />
      </CardList>
    </TaskScreen>
  );
}
