import { useAtomValue } from 'jotai/react';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../services/ServicesContext';
import type { InspectedBackup } from '../../state/backup/inspectBackup';
import { hasStoredDataAtom, recordSummaryAtom } from '../../state/backup/recordSummaryAtom';
import { BackupContents } from '../backup/BackupContents';
import { CurrentDataWarning } from '../backup/CurrentDataWarning';
import { describeRecordCounts } from '../backup/describeRecords';
import { TaskScreen } from '../fileTask/TaskScreen';
import type { FileTask } from '../fileTask/useFileTask';

type RestoreReviewViewProps = {
  task: FileTask;
  backup: InspectedBackup;
  onRestore: () => unknown;
  onPickAnother: () => unknown;
};

export function RestoreReviewView({
  task,
  backup,
  onRestore,
  onPickAnother,
}: RestoreReviewViewProps): ReactElement {
  const { dialogs } = useServices();
  const hasStoredData = useAtomValue(hasStoredDataAtom);
  const currentRecords = useAtomValue(recordSummaryAtom);
  const currentDataText =
    currentRecords.petNames.length > 0
      ? `The ${describeRecordCounts(currentRecords)} on this phone`
      : 'The data on this phone';

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Replace everything on this phone?',
      message: `${currentDataText} will be replaced by the backup’s ${describeRecordCounts(backup.records)}. This can’t be undone.`,
      confirmLabel: 'Replace',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) onRestore();
  }

  return (
    <TaskScreen
      task={task}
      footer={
        <Button label="Restore this backup" onPress={hasStoredData ? confirmRestore : onRestore} />
      }
    >
      <EmptyState icon={Check} title="Ready to restore" message="The whole file was checked." />
      <BackupContents title="Backup" backup={backup} />
      <CurrentDataWarning
        task={task}
        title="Before you restore"
        message={`${currentDataText} will be replaced.`}
      />
      <Button variant="plain" label="Choose another file" onPress={onPickAnother} />
    </TaskScreen>
  );
}
