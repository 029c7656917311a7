import type { Mailer, MailErrorCode, SupportMessage } from '../../src/services/mailer';
import type { Reminder, ReminderScheduler } from '../../src/services/reminderScheduler';
import { createListenerSet } from './createListenerSet';

export type FakeMailer = Mailer & { sentMessages: SupportMessage[]; nextErrorCode?: MailErrorCode };

export function createFakeMailer(): FakeMailer {
  const mailer: FakeMailer = {
    sentMessages: [],
    sendSupportMessage: async (message) => {
      if (mailer.nextErrorCode !== undefined) return { ok: false, errorCode: mailer.nextErrorCode };
      mailer.sentMessages.push(message);
      return { ok: true };
    },
  };
  return mailer;
}

export type FakeReminderScheduler = ReminderScheduler & {
  permission: 'granted' | 'denied';
  scheduledReminders: Reminder[];
  tapReminder: (claimId: string) => void;
};

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const tapListeners = createListenerSet<string>();
  const scheduler: FakeReminderScheduler = {
    permission: 'granted',
    scheduledReminders: [],
    requestPermission: async () => scheduler.permission,
    replaceReminders: async (reminders) => {
      scheduler.scheduledReminders = reminders;
    },
    addTapListener: tapListeners.addListener,
    tapReminder: tapListeners.emit,
  };
  return scheduler;
}
