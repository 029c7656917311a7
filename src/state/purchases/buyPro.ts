import type { CommandContext } from '../commandContext';
import { promptStore } from './callStore';
import { grantPro } from './grantPro';
import type { PurchaseStatus } from './purchaseStatus';
import { verifyEntitlement } from './verifyEntitlement';

export async function buyPro(context: CommandContext): Promise<PurchaseStatus> {
  // The payment sheet has no timeout, so a query with one first shows that the store responds.
  const status = await verifyEntitlement(context);
  if (status !== 'notOwned') return status;

  const outcome = await promptStore(context, context.services.purchaseService.requestPurchase());
  if (outcome === undefined) return 'storeUnavailable';
  return outcome.status === 'purchased' ? grantPro(context, outcome.transactionId) : outcome.status;
}
