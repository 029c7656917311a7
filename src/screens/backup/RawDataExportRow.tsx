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
      subtitle="All of it, for repair by hand. It isn’t a backup."
      onPress={exportRawData}
    />
  );
}
