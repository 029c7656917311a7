import { useAtomValue } from 'jotai/react';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { CardList } from '../../components/CardList';
import { useFormatter } from '../../components/hooks/useFormatter';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatInstant } from '../../domain/format/formatInstant';
import { useNavigation } from '../../navigation/useNavigation';
import { metaAtom } from '../../state/records/recordAtoms';
import { DataDeletionRow } from '../dataDeletion/DataDeletionRow';

export function DataSection(): ReactElement {
  const formatter = useFormatter();
  const { openRoute } = useNavigation();
  const { lastExportedAt } = useAtomValue(metaAtom);

  return (
    <>
      <SectionHeader title="Your data" />
      <CardList>
        <ListRow
          icon={Share}
          title="Export backup"
          subtitle={
            lastExportedAt === undefined
              ? 'No backup yet'
              : `Last export: ${formatInstant(lastExportedAt, formatter)}`
          }
          onPress={() => openRoute({ name: 'backupExport' })}
        />
        <ListRow
          icon={ArchiveRestore}
          tone="info"
          title="Restore backup"
          onPress={() => openRoute({ name: 'backupRestore' })}
        />
        <DataDeletionRow />
      </CardList>
    </>
  );
}
