import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useNavigation } from '../../navigation/useNavigation';

export function ClaimDetailActions({ claimId }: { claimId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Ellipsis}
      label="Claim options"
      onPress={() => navigation.openRoute({ name: 'claimMenu', claimId })}
    />
  );
}
