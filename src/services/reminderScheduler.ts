export type Reminder = {
  id: string;
  claimId: string;
  triggerAt: Date;
  /** `title` and `body` appear on the lock screen. */
  title: string;
  body: string;
};

export type ReminderScheduler = {
  requestPermission: () => Promise<'granted' | 'denied'>;
  /** Replaces every scheduled reminder. An empty list also removes delivered notifications. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Reports taps, including the one that launched the app. Returns the function that removes `listener`. */
  addTapListener: (listener: (claimId: string) => void) => () => void;
};
