import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../app/useServices';

export type PriceQuery = UseQueryResult<string | null>;

export function useSubscriptionPrice(): PriceQuery {
  const { billing } = useServices();
  return useQuery({ queryKey: ['subscriptionPrice'], queryFn: () => billing.getPrice() });
}
