import { deleteUnusedAttachments } from './attachments/deleteUnusedAttachments';
import type { CommandContext } from './commandContext';
import { clearTemporaryFiles } from './files/clearTemporaryFiles';
import { startPurchaseSync } from './purchases/startPurchaseSync';
import { startSnapshots } from './recovery/startSnapshots';
import { startReminderSync } from './reminders/startReminderSync';
import { startTodayUpdates } from './today/startTodayUpdates';

/** Starts the work that follows the first render. Returns the function that stops it. */
export function startBackgroundTasks(context: CommandContext): () => void {
  clearTemporaryFiles(context);
  deleteUnusedAttachments(context);
  const stopFunctions = [
    startTodayUpdates(context),
    startPurchaseSync(context),
    startReminderSync(context),
    startSnapshots(context),
  ];
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
