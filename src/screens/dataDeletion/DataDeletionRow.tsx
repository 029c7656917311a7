import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { useNavigation } from '../../navigation/useNavigation';

export function DataDeletionRow(): ReactElement {
  const { openRoute } = useNavigation();
  return (
    <ListRow
      icon={Trash}
      tone="danger"
      title="Delete all data"
      titleColor="danger"
      onPress={() => openRoute({ name: 'dataDeletion' })}
    />
  );
}
