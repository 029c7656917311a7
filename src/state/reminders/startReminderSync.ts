import { planReminders } from '../../domain/reminders/planReminders';
import type { Reminder } from '../../services/reminderScheduler';
import type { CommandContext } from '../commandContext';
import { dueItemsAtom } from '../deadlines/deadlineAtoms';
import { committedStateAtom } from '../records/datasetAtom';
import { todayAtom } from '../today/todayAtom';

export const REMINDER_SYNC_DELAY_MS = 1500;

/** Returns undefined while the records are not loaded, when the scheduled reminders must stay. */
function getReminders({ store, services }: CommandContext): Reminder[] | undefined {
  const { loadStatus, meta } = store.get(committedStateAtom);
  if (loadStatus !== 'ready') return undefined;
  if (!meta.areRemindersEnabled) return [];
  return planReminders(store.get(dueItemsAtom), services.clock.getNow());
}

/**
 * Keeps the device's reminders equal to the plan for the current records. The plan is calculated
 * in a timer, never during a launch or a save. Returns the function that stops the sync.
 */
export function startReminderSync(context: CommandContext): () => void {
  const { store, services } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let scheduledPlanJson: string | undefined;
  // Syncs run one at a time, so that a slow one cannot overwrite the result of a later one.
  let syncQueue = Promise.resolve();

  async function syncReminders(): Promise<void> {
    try {
      const reminders = getReminders(context);
      const planJson = JSON.stringify(reminders);
      if (reminders === undefined || planJson === scheduledPlanJson) return;
      scheduledPlanJson = undefined;
      await services.reminderScheduler.replaceReminders(reminders);
      scheduledPlanJson = planJson;
    } catch (error) {
      services.logger.logError('reminders.syncFailed', error);
    }
  }

  function enqueueSync(): void {
    clearTimeout(timer);
    syncQueue = syncQueue.then(syncReminders);
  }

  function scheduleSync(): void {
    clearTimeout(timer);
    timer = setTimeout(enqueueSync, REMINDER_SYNC_DELAY_MS);
  }

  scheduleSync();
  const unsubscribers = [
    store.sub(committedStateAtom, scheduleSync),
    store.sub(todayAtom, scheduleSync),
    // Timers stop in the background, so a pending sync runs at once.
    services.appLifecycle.addStateListener((state) =>
      state === 'background' ? enqueueSync() : scheduleSync(),
    ),
  ];
  return () => {
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
