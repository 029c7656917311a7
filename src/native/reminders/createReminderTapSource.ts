import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit';

import type { Logger } from '../../services/logger';
import type { ReminderScheduler } from '../../services/reminderScheduler';

type TapListener = (claimId: string) => void;

/**
 * A tap arrives as a foreground event, a background event or the initial notification, depending
 * on the platform and the app's state. It can arrive twice, and before any listener exists.
 */
export function createReminderTapSource(logger: Logger): Pick<ReminderScheduler, 'addTapListener'> {
  const listeners = new Set<TapListener>();
  const tappedReminderIds = new Set<string>();
  let unreportedClaimId: string | undefined;

  function reportTap(notification: Notification | undefined): void {
    const claimId = notification?.data?.claimId;
    if (typeof claimId !== 'string' || notification?.id === undefined) return;
    if (tappedReminderIds.has(notification.id)) return;
    tappedReminderIds.add(notification.id);
    if (listeners.size === 0) unreportedClaimId = claimId;
    for (const listener of listeners) listener(claimId);
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) reportTap(detail.notification);
  }

  // iOS replays the tap that launched the app as an event, which can precede the first render.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return {
    addTapListener: (listener) => {
      listeners.add(listener);
      if (unreportedClaimId !== undefined) listener(unreportedClaimId);
      unreportedClaimId = undefined;
      notifee
        .getInitialNotification()
        .then((initialTap) => reportTap(initialTap?.notification))
        .catch((error) => logger.logError('reminders.initialTapFailed', error));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
