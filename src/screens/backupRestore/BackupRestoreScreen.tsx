import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useNavigation } from '../../navigation/useNavigation';
import { discardInspectedBackup, type InspectedBackup } from '../../state/backup/inspectBackup';
import { pickBackup } from '../../state/backup/pickBackup';
import { restoreBackup } from '../../state/backup/restoreBackup';
import { TaskScreen } from '../fileTask/TaskScreen';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useFileTask } from '../fileTask/useFileTask';
import { RestoreReviewView } from './RestoreReviewView';

const PICK_TITLES = {
  progressTitle: 'Checking the file',
  failureTitle: 'This file can’t be restored',
};
const RESTORE_TITLES = {
  progressTitle: 'Restoring your records',
  failureTitle: 'The backup wasn’t restored',
};

export function BackupRestoreScreen(): ReactElement {
  const context = useCommandContext();
  const { closeAllRoutes } = useNavigation();
  const { reportSuccess } = useCommandFeedback();
  const task = useFileTask();
  const [backup, setBackup] = useState<InspectedBackup>();

  useEffect(() => {
    if (backup === undefined) return undefined;
    return () => discardInspectedBackup(context, backup);
  }, [context, backup]);

  async function pickFile(): Promise<void> {
    const result = await task.runTask(PICK_TITLES, (options) => pickBackup(context, options));
    if (result.ok) setBackup(result.value);
    else if (result.errorCode !== 'cancelled') setBackup(undefined);
  }

  async function restoreFile(inspected: InspectedBackup): Promise<void> {
    const result = await task.runTask(RESTORE_TITLES, async (options) => {
      const restoreResult = await restoreBackup(context, inspected, options);
      if (!restoreResult.ok) setBackup(undefined);
      return restoreResult;
    });
    if (!result.ok) return;
    closeAllRoutes();
    reportSuccess('Backup restored');
  }

  if (backup !== undefined) {
    return (
      <RestoreReviewView
        task={task}
        backup={backup}
        onRestore={() => restoreFile(backup)}
        onPickAnother={pickFile}
      />
    );
  }
  return (
    <TaskScreen
      task={task}
      footer={<Button icon={FolderOpen} label="Choose backup file" onPress={pickFile} />}
    >
      <EmptyState
        icon={ArchiveRestore}
        title="Bring your records back"
        message="Choose a ZIP or JSON backup. You’ll see what it holds before anything changes."
      />
    </TaskScreen>
  );
}
