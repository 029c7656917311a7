import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NO_LINES_MESSAGE } from '../../domain/packet/packetOptions';
import { useNavigation } from '../../navigation/useNavigation';

export function PacketNoLinesState({ claimId }: { claimId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState icon={FileText} title="Nothing for a packet yet" message={NO_LINES_MESSAGE}>
      <Button
        icon={Plus}
        label="Add line"
        onPress={() => navigation.openRoute({ name: 'lineEditor', claimId })}
      />
    </EmptyState>
  );
}
