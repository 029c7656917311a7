import { useAtomValue } from 'jotai/react';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Notice } from '../../components/Notice';
import { ToggleRow } from '../../components/ToggleRow';
import { metaAtom } from '../../state/records/recordAtoms';
import {
  disableReminders,
  enableReminders,
  type ReminderPermission,
  requestReminderPermission,
} from '../../state/reminders/reminderSetting';
import { OpenSettingsButton } from '../common/OpenSettingsButton';
import { useCommandContext } from '../common/useCommandContext';
import { useCommandFeedback } from '../common/useCommandFeedback';

export function RemindersRow(): ReactElement {
  const context = useCommandContext();
  const feedback = useCommandFeedback();
  const { areRemindersEnabled } = useAtomValue(metaAtom);
  const [permission, setPermission] = useState<ReminderPermission>();
  const [wasEnabledOnOpen] = useState(areRemindersEnabled);

  // The permission can be withdrawn in the system settings after reminders were turned on.
  useEffect(() => {
    if (wasEnabledOnOpen) void requestReminderPermission(context).then(setPermission);
  }, [context, wasEnabledOnOpen]);

  async function requestReminders(): Promise<void> {
    const result = await enableReminders(context);
    if (!result.ok) return feedback.reportFailure(result);
    setPermission(result.value);
    if (result.value === 'granted') feedback.reportSuccess();
    if (result.value === 'unavailable')
      context.services.toaster.showError('Could not turn on reminders');
  }

  function stopReminders(): void {
    const result = disableReminders(context);
    if (!result.ok) return feedback.reportFailure(result);
    setPermission(undefined);
  }

  return (
    <>
      <CardList>
        <ToggleRow
          role="switch"
          label="Remind me of due dates"
          description="On the morning something is due, and a week before a deadline. No names or amounts on your lock screen."
          isChecked={areRemindersEnabled}
          onChange={(isChecked) => (isChecked ? requestReminders() : stopReminders())}
        />
      </CardList>
      {permission === 'denied' && (
        <Notice
          tone="warning"
          icon={BellOff}
          title="Notifications are off for this app"
          message="Reminders need them. Allow notifications in your phone’s settings, then try again."
          isAnnounced
        >
          <OpenSettingsButton />
          <Button variant="plain" isCompact label="Try again" onPress={requestReminders} />
        </Notice>
      )}
    </>
  );
}
