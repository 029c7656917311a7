import { useAtomValue } from 'jotai/react';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useNavigation } from '../../navigation/useNavigation';
import { hasStoredDataAtom } from '../../state/backup/recordSummaryAtom';
import { loadStatusAtom } from '../../state/load/loadStatusAtom';
import type { FileTask } from '../fileTask/useFileTask';
import { useRawDataExport } from './useRawDataExport';

type CurrentDataWarningProps = { task: FileTask; title: string; message: string };

/** Warns that the stored data will be removed, and offers to export it. Shows nothing without data. */
export function CurrentDataWarning({
  task,
  title,
  message,
}: CurrentDataWarningProps): ReactElement | null {
  const { openRoute } = useNavigation();
  const isReady = useAtomValue(loadStatusAtom) === 'ready';
  const exportRawData = useRawDataExport(task);
  if (!useAtomValue(hasStoredDataAtom)) return null;

  return (
    <Notice tone="warning" icon={TriangleAlert} title={title} message={message}>
      <Button
        isCompact
        variant="plain"
        label={isReady ? 'Back up first' : 'Export data first'}
        onPress={isReady ? () => openRoute({ name: 'backupExport' }) : exportRawData}
      />
    </Notice>
  );
}
