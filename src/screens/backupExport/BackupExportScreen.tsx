import { useAtomValue } from 'jotai/react';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useNavigation } from '../../navigation/useNavigation';
import {
  type BackupFile,
  type BackupKind,
  createBackupFile,
} from '../../state/backup/createBackupFile';
import { hasStoredDataAtom } from '../../state/backup/recordSummaryAtom';
import { shareBackupFile } from '../../state/backup/shareBackupFile';
import { useCommandContext } from '../common/useCommandContext';
import { useFileTask } from '../fileTask/useFileTask';
import { ExportedFileView } from './ExportedFileView';
import { ExportOptionsView } from './ExportOptionsView';

export function BackupExportScreen(): ReactElement {
  const context = useCommandContext();
  const { closeRoute } = useNavigation();
  const hasStoredData = useAtomValue(hasStoredDataAtom);
  const task = useFileTask();
  const [file, setFile] = useState<BackupFile>();
  const [isRefused, setIsRefused] = useState(false);

  function shareFile(backupFile: BackupFile): Promise<unknown> {
    const titles = { failureTitle: 'The backup is still only on this phone' };
    return task.runTask(titles, () => shareBackupFile(context, backupFile));
  }

  async function exportBackup(kind: BackupKind): Promise<void> {
    const titles = { progressTitle: 'Making your backup', failureTitle: 'The backup wasn’t made' };
    const result = await task.runTask(titles, (options) =>
      createBackupFile(context, kind, options),
    );
    if (!result.ok) return setIsRefused(result.errorCode === 'invalidInput');
    setFile(result.value);
    await shareFile(result.value);
  }

  if (!hasStoredData) {
    return (
      <Screen footer={<Button label="Done" onPress={closeRoute} />}>
        <EmptyState
          icon={Archive}
          title="Nothing to back up yet"
          message="Once you add a pet, you can save a copy of your records here."
        />
      </Screen>
    );
  }
  if (file === undefined) {
    return <ExportOptionsView task={task} isRefused={isRefused} onExport={exportBackup} />;
  }
  return <ExportedFileView task={task} file={file} onShare={() => shareFile(file)} />;
}
