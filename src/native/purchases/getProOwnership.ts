import type { Purchase } from 'expo-iap';

import { PRO_PRODUCT_ID } from '../../domain/pro/proFeature';
import type { Ownership } from '../../services/purchaseService';

// StoreKit reports a refund as an update to the original transaction, still in the state `purchased`.
function isRevoked(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number';
}

export function getProOwnership(purchases: Purchase[]): Ownership {
  const proPurchases = purchases.filter(
    (purchase) => purchase.productId === PRO_PRODUCT_ID && !isRevoked(purchase),
  );
  const completedPurchase = proPurchases.find((purchase) => purchase.purchaseState === 'purchased');
  if (completedPurchase) return { status: 'owned', transactionId: completedPurchase.id };

  const isPending = proPurchases.some((purchase) => purchase.purchaseState === 'pending');
  return { status: isPending ? 'pending' : 'notOwned' };
}
