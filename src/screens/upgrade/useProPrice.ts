import { useEffect, useState } from 'react';

import { fetchProPrice } from '../../state/purchases/fetchProPrice';
import { useCommandContext } from '../common/useCommandContext';

type ProPrice = { isLoading: boolean; localizedPrice: string | undefined; reloadPrice: () => void };

/** `localizedPrice` is undefined while loading and when the store is unavailable. */
export function useProPrice(): ProPrice {
  const context = useCommandContext();
  const [isLoading, setIsLoading] = useState(true);
  const [localizedPrice, setLocalizedPrice] = useState<string>();

  useEffect(() => {
    if (!isLoading) return;
    void fetchProPrice(context).then((price) => {
      setLocalizedPrice(price);
      setIsLoading(false);
    });
  }, [context, isLoading]);

  return { isLoading, localizedPrice, reloadPrice: () => setIsLoading(true) };
}
