import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import type { FileTask } from '../fileTask/useFileTask';
import { useRawDataExport } from './useRawDataExport';

export function RawDataExportRow({ task }: { task: FileTask }): ReactElement {
  const exportRawData = useRawDataExport(task);
  return (
    <ListRow
      icon={Share}
      tone="appeal"
      title="Export raw data"
      subtitle="For repair by hand. Not a backup."
      onPress={exportRawData}
    />
  );
}
