import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useEffectEvent, useLayoutEffect } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useNavigation } from '../../navigation/useNavigation';
import { enterRecoveryIfDamaged } from '../../state/recovery/enterRecoveryIfDamaged';
import { useCommandContext } from '../common/useCommandContext';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const context = useCommandContext();
  const navigation = useNavigation();

  function returnHome(): void {
    navigation.closeAllRoutes();
    onRetry();
  }

  // A damaged record would fail every retry, so Home shows the recovery screen instead.
  const checkRecords = useEffectEvent(() => {
    if (enterRecoveryIfDamaged(context)) returnHome();
  });
  useLayoutEffect(() => checkRecords(), []);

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
