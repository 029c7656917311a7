import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import type { RecordSummary } from '../../domain/backup/recordSummary';
import { describePetNames, describeRecordCounts } from './describeRecords';

export function RecordSummaryRow({ records }: { records: RecordSummary }): ReactElement {
  return (
    <ListRow
      icon={PawPrint}
      tone="warning"
      title={describePetNames(records)}
      subtitle={describeRecordCounts(records)}
    />
  );
}
