import type { CommandContext } from '../commandContext';
import { isProAtom } from '../entitlement/entitlementAtom';
import { grantPro } from './grantPro';
import { verifyEntitlement } from './verifyEntitlement';

/**
 * Syncs the entitlement at launch, on each return to the foreground and when a pending purchase
 * completes. Call it after the entitlement is loaded. Returns the function that stops it.
 */
export function startPurchaseSync(context: CommandContext): () => void {
  const { appLifecycle, purchaseService, toaster } = context.services;

  // The listener is added before the first query, because connecting delivers queued purchases.
  const removePurchaseListener = purchaseService.addPurchaseListener((transactionId) => {
    const wasPro = context.store.get(isProAtom);
    const status = grantPro(context, transactionId);
    if (status === 'owned' && !wasPro) toaster.showSuccess('Pro is unlocked');
  });
  const removeStateListener = appLifecycle.addStateListener((state) => {
    if (state === 'active') void verifyEntitlement(context);
  });
  void verifyEntitlement(context);

  return () => {
    removePurchaseListener();
    removeStateListener();
  };
}
