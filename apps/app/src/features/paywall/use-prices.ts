import type { Product } from '@team-gantt/core/rules/plans';
import useSWR from 'swr';
import { phoneStore } from '@/platform/purchases';

/** The phone store's own prices. Nothing is asked of it unless they are `wanted`. */
export function usePrices(wanted: boolean) {
  const { data, isLoading, mutate } = useSWR<Partial<Record<Product, string>> | undefined>(
    wanted ? 'store-prices' : null,
    () => phoneStore?.prices(),
    { dedupingInterval: 0, shouldRetryOnError: false },
  );
  return { prices: data ?? {}, loading: isLoading, retry: () => void mutate() };
}
