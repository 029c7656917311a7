import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useNavigation } from '../../navigation/useNavigation';

export function PetDetailActions({ petId }: { petId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Pencil}
      label="Edit pet"
      onPress={() => navigation.openRoute({ name: 'petEditor', petId })}
    />
  );
}
