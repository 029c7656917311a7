import type { CommandContext } from '../commandContext';
import { promptStore } from './callStore';
import { grantPro } from './grantPro';
import type { PurchaseStatus } from './purchaseStatus';
import { verifyEntitlement } from './verifyEntitlement';

export async function restorePro(context: CommandContext): Promise<PurchaseStatus> {
  // A restore can ask for the account's password, so it runs only when a query finds nothing.
  const status = await verifyEntitlement(context);
  if (status !== 'notOwned') return status;

  const ownership = await promptStore(context, context.services.purchaseService.restoreOwnership());
  if (ownership === undefined) return 'storeUnavailable';
  return ownership.status === 'owned'
    ? grantPro(context, ownership.transactionId)
    : ownership.status;
}
