import {
  CancelledError,
  type TaskOptions,
  yieldToEventLoop,
} from '../../storage/backup/progressTracker';
import { InvalidDataError } from '../../storage/validation/invalidDataError';
import type { CommandContext } from '../commandContext';
import { type CommandResult, rejectInput, WRITE_FAILED } from '../commandResult';

export type { TaskOptions };

export type TaskResult<Value = undefined> =
  CommandResult<Value> | { ok: false; errorCode: 'cancelled' };

export const CANCELLED = { ok: false, errorCode: 'cancelled' } as const;

/** Runs a long file operation and converts what it throws to a result. `eventName` is logged. */
export async function runFileTask<Value>(
  { services }: CommandContext,
  eventName: string,
  options: TaskOptions,
  runTask: () => TaskResult<Value> | Promise<TaskResult<Value>>,
): Promise<TaskResult<Value>> {
  try {
    // Parsing and serializing are synchronous, so the progress view is drawn before they start.
    await yieldToEventLoop(options);
    return await runTask();
  } catch (error) {
    if (error instanceof CancelledError) return CANCELLED;
    services.logger.logError(eventName, error);
    return error instanceof InvalidDataError ? rejectInput(error.message) : WRITE_FAILED;
  }
}
