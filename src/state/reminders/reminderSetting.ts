import type { CommandContext } from '../commandContext';
import { type CommandResult, createSuccess, SUCCESS } from '../commandResult';
import { runTransaction } from '../transaction/runTransaction';

export type ReminderPermission = 'granted' | 'denied' | 'unavailable';

function storeReminderSetting(
  context: CommandContext,
  areRemindersEnabled: boolean,
): CommandResult {
  return runTransaction(context, (transaction) => {
    transaction.updateMeta({ areRemindersEnabled });
    return SUCCESS;
  });
}

/** Prompts only when the user has not answered before. */
export async function requestReminderPermission({
  services,
}: CommandContext): Promise<ReminderPermission> {
  try {
    return await services.reminderScheduler.requestPermission();
  } catch (error) {
    services.logger.logError('reminders.permissionRequestFailed', error);
    return 'unavailable';
  }
}

/** Turns reminders on only when the permission is `granted`. `startReminderSync` schedules them. */
export async function enableReminders(
  context: CommandContext,
): Promise<CommandResult<ReminderPermission>> {
  const permission = await requestReminderPermission(context);
  if (permission !== 'granted') return createSuccess(permission);
  const result = storeReminderSetting(context, true);
  return result.ok ? createSuccess(permission) : result;
}

export function disableReminders(context: CommandContext): CommandResult {
  return storeReminderSetting(context, false);
}
