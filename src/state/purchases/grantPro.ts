import { PRO_PRODUCT_ID } from '../../domain/pro/proFeature';
import type { CommandContext } from '../commandContext';
import { storeEntitlement } from '../entitlement/storeEntitlement';
import type { PurchaseStatus } from './purchaseStatus';

/**
 * Stores the entitlement and only then finishes the purchase. The store keeps reporting the
 * purchase, so the next verification repeats whichever step failed.
 */
export function grantPro(context: CommandContext, transactionId: string): PurchaseStatus {
  const { clock, logger, purchaseService } = context.services;
  const result = storeEntitlement(context, {
    isPro: true,
    productId: PRO_PRODUCT_ID,
    transactionId,
    verifiedAt: clock.getNow().toISOString(),
  });
  if (!result.ok) return 'writeFailed';

  purchaseService
    .finishPurchase(transactionId)
    .catch((error: unknown) => logger.logError('purchase.finishFailed', error));
  return 'owned';
}
