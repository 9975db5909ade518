import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listPlanOffers, type PlanOffer, PREMIUM_PLANS } from '../../domain/entitlement';
import { useServices } from '../../services';

export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const { billingClient } = useServices();
  return useQuery({
    queryKey: ['billing', 'products'],
    queryFn: () => billingClient.listProducts(PREMIUM_PLANS.map(({ productId }) => productId)),
    select: listPlanOffers,
  });
}
