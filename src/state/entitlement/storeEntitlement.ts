import type { Entitlement } from '../../domain/records/entitlement';
import { writeEntitlement } from '../../storage/entitlementStorage';
import type { CommandContext } from '../commandContext';
import { type CommandResult, SUCCESS, WRITE_FAILED } from '../commandResult';
import { recordCurrentDifferences } from '../discrepancies/recordCurrentDifferences';
import { entitlementAtom } from './entitlementAtom';

/** Stores `entitlement` and, when it is Pro, records the differences that have no history row yet. */
export function storeEntitlement(context: CommandContext, entitlement: Entitlement): CommandResult {
  const { store, services } = context;
  try {
    writeEntitlement(services.entitlementStore, entitlement);
  } catch (error) {
    services.logger.logError('entitlement.writeFailed', error);
    return WRITE_FAILED;
  }
  store.set(entitlementAtom, entitlement);
  // The purchase stands even when the rows cannot be written. The next verification adds them.
  if (entitlement.isPro) recordCurrentDifferences(context);
  return SUCCESS;
}
