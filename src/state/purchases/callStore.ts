import { withTimeout } from '../../services/withTimeout';
import type { CommandContext } from '../commandContext';

const STORE_TIMEOUT_MS = 30_000;

/** Resolves to undefined when the store is unreachable. For a call that waits for the user. */
export async function promptStore<Value>(
  context: CommandContext,
  request: Promise<Value>,
): Promise<Value | undefined> {
  try {
    return await request;
  } catch (error) {
    context.services.logger.logError('purchase.storeUnavailable', error);
    return undefined;
  }
}

/** Resolves to undefined when the store is unreachable or takes longer than 30 seconds. */
export function queryStore<Value>(
  context: CommandContext,
  request: Promise<Value>,
): Promise<Value | undefined> {
  return promptStore(context, withTimeout(request, STORE_TIMEOUT_MS));
}
