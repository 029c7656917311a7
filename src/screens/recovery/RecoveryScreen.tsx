import { useAtomValue } from 'jotai/react';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactElement, useMemo } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useFormatter } from '../../components/hooks/useFormatter';
import { formatInstant } from '../../domain/format/formatInstant';
import { useNavigation } from '../../navigation/useNavigation';
import type { InspectedBackup } from '../../state/backup/inspectBackup';
import { type LoadStatus, loadStatusAtom } from '../../state/load/loadStatusAtom';
import { inspectSnapshot } from '../../state/recovery/inspectSnapshot';
import { restoreSnapshot } from '../../state/recovery/restoreSnapshot';
import { BackupContents } from '../backup/BackupContents';
import { TaskScreen } from '../fileTask/TaskScreen';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { useFileTask } from '../fileTask/useFileTask';
import { RecoveryOptions } from './RecoveryOptions';

function describeProblem(
  loadStatus: LoadStatus,
  hasSnapshot: boolean,
): { title: string; message: string } {
  if (loadStatus === 'newerSchema') {
    return {
      title: 'Update the app to continue',
      message:
        'A newer version saved your records. They’re unchanged, and will open after the update.',
    };
  }
  const nextStep = hasSnapshot
    ? 'The app kept an automatic copy that you can restore.'
    : 'If you exported a backup, you can restore it.';
  return loadStatus === 'olderThanSnapshot'
    ? {
        title: 'Recent changes are missing',
        message: `This phone lost your latest changes. ${nextStep}`,
      }
    : {
        title: 'Your records can’t be opened',
        message: `They’ve been left as they are. ${nextStep}`,
      };
}

export function RecoveryScreen(): ReactElement {
  const context = useCommandContext();
  const formatter = useFormatter();
  const { openRoute } = useNavigation();
  const { reportSuccess, reportFailure } = useCommandFeedback();
  const loadStatus = useAtomValue(loadStatusAtom);
  const task = useFileTask();
  // A newer store is intact, so an older snapshot could only lose data.
  const isStoreIntact = loadStatus === 'newerSchema';
  const snapshot = useMemo(
    () => (isStoreIntact ? undefined : inspectSnapshot(context)),
    [context, isStoreIntact],
  );

  async function confirmSnapshotRestore(inspected: InspectedBackup): Promise<void> {
    const isConfirmed = await context.services.dialogs.requestConfirmation({
      title: 'Restore the automatic copy?',
      message: `Your records will be as they were on ${formatInstant(inspected.createdAt, formatter)}. Anything entered after that will be gone.`,
      confirmLabel: 'Restore',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return;
    const titles = { failureTitle: 'The copy wasn’t restored' };
    const result = await task.runTask(titles, () => restoreSnapshot(context, inspected));
    if (result.ok) reportSuccess('Records restored');
    else if (result.errorCode !== 'cancelled') reportFailure(result);
  }

  const isBackupMainAction = snapshot === undefined && !isStoreIntact;
  const footer = snapshot ? (
    <Button label="Restore this copy" onPress={() => confirmSnapshotRestore(snapshot)} />
  ) : (
    isBackupMainAction && (
      <Button label="Restore backup" onPress={() => openRoute({ name: 'backupRestore' })} />
    )
  );

  return (
    <TaskScreen task={task} footer={footer}>
      <EmptyState icon={LifeBuoy} {...describeProblem(loadStatus, snapshot !== undefined)} />
      {snapshot && <BackupContents title="Automatic copy" backup={snapshot} />}
      <RecoveryOptions task={task} hasBackupOption={!isBackupMainAction} />
    </TaskScreen>
  );
}
