import type { CommandContext } from '../commandContext';
import { entitlementAtom, FREE_ENTITLEMENT } from '../entitlement/entitlementAtom';
import { storeEntitlement } from '../entitlement/storeEntitlement';
import { queryStore } from './callStore';
import { grantPro } from './grantPro';
import type { PurchaseStatus } from './purchaseStatus';

/** Sets the entitlement from the store's response, without a prompt. A failed query changes nothing. */
export async function verifyEntitlement(context: CommandContext): Promise<PurchaseStatus> {
  const { store, services } = context;
  const entitlementBeforeQuery = store.get(entitlementAtom);
  const ownership = await queryStore(context, services.purchaseService.fetchOwnership());
  if (ownership === undefined) return 'storeUnavailable';
  if (ownership.status === 'owned') return grantPro(context, ownership.transactionId);

  const entitlement = store.get(entitlementAtom);
  if (!entitlement.isPro) return ownership.status;
  // A purchase that completed during the query is newer than the response.
  if (entitlement !== entitlementBeforeQuery) return 'owned';

  const verifiedAt = services.clock.getNow().toISOString();
  const result = storeEntitlement(context, { ...FREE_ENTITLEMENT, verifiedAt });
  return result.ok ? ownership.status : 'writeFailed';
}
