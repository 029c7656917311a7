import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useNavigation } from '../../navigation/useNavigation';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const navigation = useNavigation();

  function returnHome(): void {
    navigation.closeAllRoutes();
    onRetry();
  }

  return (
    <Screen footer={<Button label="Back to Home" onPress={returnHome} />}>
      <EmptyState
        icon={RotateCcw}
        title="This screen could not be shown"
        message="Your saved records have not changed. Settings has your backup and the contact form."
      >
        <Button
          variant="secondary"
          label="Open Settings"
          onPress={() => navigation.openRoute({ name: 'settings' })}
        />
      </EmptyState>
    </Screen>
  );
}
