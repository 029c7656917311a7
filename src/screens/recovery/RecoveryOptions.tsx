import { useAtomValue } from 'jotai/react';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Mail from 'lucide-react-native/icons/mail';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useNavigation } from '../../navigation/useNavigation';
import { loadStatusAtom } from '../../state/load/loadStatusAtom';
import { loadStoredData } from '../../state/load/loadStoredData';
import { keepOlderData } from '../../state/recovery/keepOlderData';
import { RawDataExportRow } from '../backup/RawDataExportRow';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';
import { DataDeletionRow } from '../dataDeletion/DataDeletionRow';
import type { FileTask } from '../fileTask/useFileTask';

type RecoveryOptionsProps = { task: FileTask; hasBackupOption: boolean };

export function RecoveryOptions({ task, hasBackupOption }: RecoveryOptionsProps): ReactElement {
  const context = useCommandContext();
  const { openRoute } = useNavigation();
  const { reportFailure } = useCommandFeedback();
  const loadStatus = useAtomValue(loadStatusAtom);

  function retryLoad(): void {
    loadStoredData(context);
    if (context.store.get(loadStatusAtom) === 'unreadable') {
      context.services.toaster.showError('Still can’t be opened');
    }
  }

  async function confirmOlderData(): Promise<void> {
    const isConfirmed = await context.services.dialogs.requestConfirmation({
      title: 'Continue without the changes?',
      message:
        'The automatic copy will be deleted. You’ll keep only the older records on this phone, and there may be none.',
      confirmLabel: 'Continue',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = keepOlderData(context);
    if (!result.ok) reportFailure(result);
  }

  return (
    <>
      <SectionHeader title="Other options" />
      <CardList>
        {loadStatus === 'unreadable' && (
          <ListRow icon={RefreshCw} title="Try again" hasChevron={false} onPress={retryLoad} />
        )}
        {hasBackupOption && (
          <ListRow
            icon={ArchiveRestore}
            tone="info"
            title="Restore backup"
            subtitle="From a file that you exported"
            onPress={() => openRoute({ name: 'backupRestore' })}
          />
        )}
        <RawDataExportRow task={task} />
        {loadStatus === 'olderThanSnapshot' && (
          <ListRow
            icon={Smartphone}
            tone="warning"
            title="Continue without the changes"
            onPress={confirmOlderData}
          />
        )}
        <ListRow
          icon={Mail}
          tone="neutral"
          title="Contact us"
          onPress={() => openRoute({ name: 'contact' })}
        />
        <DataDeletionRow />
      </CardList>
    </>
  );
}
