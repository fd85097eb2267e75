import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useSelector } from 'react-redux';
import { useRuntime } from '../../../../context/RuntimeContext';
import type { Plan } from '../../../../domain/access';
import { useAppMutation } from '../../../../hooks/app/useAppMutation';
import type { PlanOffer, PurchaseOutcome } from '../../../../services/interfaces/subscriptions';
import type { RootState } from '../../../../store/openStore';

export type StoreOutcome = PurchaseOutcome | 'notConfirmed' | 'nothingToRestore' | 'storeUnavailable';

export function usePlanOffersQuery(): UseQueryResult<PlanOffer[]> {
  const { subscriptions } = useRuntime().services;
  const trialUsed = useSelector((state: RootState) => state.entitlement.trialUsed);
  return useQuery({
    queryKey: ['planOffers'],
    queryFn: subscriptions.getPlans,
    select: offers => offers.map(offer => ({ ...offer, isTrialEligible: offer.isTrialEligible && !trialUsed })),
    gcTime: 0,
  });
}

/** Buys a plan or restores earlier purchases, then refreshes the entitlement. */
export function useStoreAction(): UseMutationResult<StoreOutcome, Error, Plan | 'restore'> {
  const {
    entitlements,
    services: { subscriptions },
  } = useRuntime();

  async function callStore(action: Plan | 'restore'): Promise<PurchaseOutcome> {
    if (action !== 'restore') return subscriptions.purchase(action);
    await subscriptions.restore();
    return 'purchased';
  }

  return useAppMutation({
    mutationFn: async (action): Promise<StoreOutcome> => {
      const outcome = await callStore(action).catch(() => 'storeUnavailable' as const);
      if (outcome !== 'purchased' || (await entitlements.refreshEntitlement()).isPremium) return outcome;
      return action === 'restore' ? 'nothingToRestore' : 'notConfirmed';
    },
  });
}
