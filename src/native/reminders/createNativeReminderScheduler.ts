import notifee, { AuthorizationStatus, TriggerType } from 'react-native-notify-kit';

import type { Logger } from '../../services/logger';
import type { Reminder, ReminderScheduler } from '../../services/reminderScheduler';
import { LIGHT_COLORS } from '../../theme/colors';
import { createReminderTapSource } from './createReminderTapSource';

const CHANNEL = { id: 'reminders', name: 'Reminders', sound: 'default' };

async function scheduleReminder({ id, claimId, triggerAt, title, body }: Reminder): Promise<void> {
  // The library throws on a past time, and a reminder can become due while it is queued.
  if (triggerAt.getTime() <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { claimId },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: LIGHT_COLORS.accent,
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    // The default, an exact alarm, needs a permission that Google Play reserves for alarm apps.
    { type: TriggerType.TIMESTAMP, timestamp: triggerAt.getTime(), alarmManager: false },
  );
}

async function applyReminders(reminders: Reminder[]): Promise<void> {
  if (reminders.length === 0) return notifee.cancelAllNotifications();
  await notifee.cancelTriggerNotifications();
  await notifee.createChannel(CHANNEL);
  for (const reminder of reminders) await scheduleReminder(reminder);
}

export function createNativeReminderScheduler(logger: Logger): ReminderScheduler {
  let lastReplacement = Promise.resolve();

  return {
    requestPermission: async () => {
      const { authorizationStatus } = await notifee.requestPermission({ badge: false });
      const isGranted =
        authorizationStatus === AuthorizationStatus.AUTHORIZED ||
        authorizationStatus === AuthorizationStatus.PROVISIONAL;
      return isGranted ? 'granted' : 'denied';
    },
    // Replacements run in sequence: interleaved, an older one would schedule a deleted reminder.
    replaceReminders: (reminders) => {
      const runReplacement = (): Promise<void> => applyReminders(reminders);
      lastReplacement = lastReplacement.then(runReplacement, runReplacement);
      return lastReplacement;
    },
    ...createReminderTapSource(logger),
  };
}
