import { useAtomValue } from 'jotai/react';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useNavigation } from '../../navigation/useNavigation';
import { hasStoredDataAtom } from '../../state/backup/recordSummaryAtom';
import { isReadOnlyAtom } from '../../state/load/loadStatusAtom';
import { tryRollBack } from '../../state/transaction/tryWrite';
import { useCommandContext } from '../common/useCommandContext';

/** Shown while a failed rollback blocks every write. */
export function ReadOnlyNotice(): ReactElement | null {
  const context = useCommandContext();
  const { openRoute } = useNavigation();
  const hasStoredData = useAtomValue(hasStoredDataAtom);
  if (!useAtomValue(isReadOnlyAtom)) return null;

  function retryRollback(): void {
    if (!tryRollBack(context)) context.services.toaster.showError('Still can’t save');
  }

  return (
    <Notice
      tone="danger"
      icon={HardDrive}
      title="Changes can’t be saved right now"
      message={
        hasStoredData
          ? 'Free up storage on your phone. You can still read and export your records.'
          : 'Free up storage on your phone.'
      }
    >
      <Button isCompact variant="plain" label="Try again" onPress={retryRollback} />
      {hasStoredData && (
        <Button
          isCompact
          variant="plain"
          label="Export backup"
          onPress={() => openRoute({ name: 'backupExport' })}
        />
      )}
    </Notice>
  );
}
