import {
  DELETION_CONFIRMATION_PROMPT,
  isDeletionConfirmed,
} from '../../domain/backup/deletionConfirmation';
import type { KeyValueStore } from '../../services/keyValueStore';
import type { Logger } from '../../services/logger';
import { STORAGE_KEYS } from '../../storage/storageKeys';
import type { CommandContext } from '../commandContext';
import { type CommandResult, createSuccess, rejectInput, WRITE_FAILED } from '../commandResult';
import { loadStoredData } from '../load/loadStoredData';

function tryDeletionStep(logger: Logger, runStep: () => void): boolean {
  try {
    runStep();
    return true;
  } catch (error) {
    logger.logError('deletion.stepFailed', error);
    return false;
  }
}

function assertStoreIsEmpty(recordStore: KeyValueStore): void {
  const key = STORAGE_KEYS.find((storageKey) => recordStore.getString(storageKey) !== undefined);
  if (key !== undefined) throw new Error(`key ${key} exists after eraseAll`);
}

/**
 * Deletes everything except the entitlement, in any load status. After a failure the records are
 * intact. `isComplete` is false when they are gone but a later step failed; another call
 * repeats every step.
 */
export async function deleteAllData(
  context: CommandContext,
  confirmationText: string,
): Promise<CommandResult<{ isComplete: boolean }>> {
  if (!isDeletionConfirmed(confirmationText)) {
    return rejectInput(DELETION_CONFIRMATION_PROMPT, 'confirmationText');
  }
  const { fileStore, recordStore, logger, reminderScheduler } = context.services;

  // Snapshots are deleted first: one that outlived the records would be offered for recovery.
  if (!tryDeletionStep(logger, () => fileStore.clearDirectory('snapshots'))) return WRITE_FAILED;

  // `eraseAll` can throw after it has removed the keys, while it overwrites the file.
  const isErased = tryDeletionStep(logger, () => recordStore.eraseAll());
  if (!tryDeletionStep(logger, () => assertStoreIsEmpty(recordStore))) return WRITE_FAILED;
  loadStoredData(context);

  const stepResults = [
    isErased,
    tryDeletionStep(logger, () => fileStore.clearDirectory('attachments')),
    tryDeletionStep(logger, () => fileStore.clearDirectory('temporary')),
    tryDeletionStep(logger, () => logger.clearLog()),
  ];
  try {
    await reminderScheduler.replaceReminders([]);
  } catch (error) {
    logger.logError('deletion.remindersFailed', error);
    return createSuccess({ isComplete: false });
  }
  return createSuccess({ isComplete: stepResults.every(Boolean) });
}
