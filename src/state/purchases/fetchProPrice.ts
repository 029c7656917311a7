import type { CommandContext } from '../commandContext';
import { queryStore } from './callStore';

/** Resolves to the price in the store's currency, or to undefined when the store is unavailable. */
export async function fetchProPrice(context: CommandContext): Promise<string | undefined> {
  const product = await queryStore(context, context.services.purchaseService.fetchProduct());
  return product?.localizedPrice;
}
