import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { delay } from 'es-toolkit';
import { FREE_ENTITLEMENT } from '../../src/domain/access';
import type { Device } from '../../src/services/interfaces/device';
import type { SubscriptionService } from '../../src/services/interfaces/subscriptions';
import { subscribeToControl, type Controls } from './controls';

const SLOW_RESPONSE_MS = 5000;
const PLAN_DAYS = { monthly: 30, yearly: 365 };

export function createSubscriptionFake(controls: Controls, device: Pick<Device, 'getId'>): SubscriptionService {
  async function simulateStoreRequest(): Promise<void> {
    const { nextPurchase } = controls.getValue();
    if (nextPurchase === 'store unavailable') throw new Error('the store fake is set to be unavailable');
    if (nextPurchase === 'slow') await delay(SLOW_RESPONSE_MS);
  }

  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',

    getEntitlement: async () => {
      const { subscription, purchasedPlan: plan } = controls.getValue();
      const reference = await device.getId();
      const remainingDays = { none: -1, lapsed: -1, trial: 7, premium: PLAN_DAYS[plan] }[subscription];
      const expiresAt = addDays(startOfDay(Date.now()), remainingDays);
      // The server's stand-in verifier has no store to ask, so the proof carries the purchase's whole state.
      const proof = {
        store: 'apple' as const,
        proof: JSON.stringify({ reference, plan, is_active: remainingDays > 0, expires_at: expiresAt }),
      };
      if (subscription === 'none') return { ...FREE_ENTITLEMENT, proof: null };
      if (subscription === 'lapsed') return { ...FREE_ENTITLEMENT, trialUsed: true, proof };
      return { isPremium: true, plan, trialUsed: true, expiresAt: expiresAt.getTime(), proof };
    },

    getPlans: async () => {
      await simulateStoreRequest();
      const sharedOfferFields = { currencyCode: 'TWD', isTrialEligible: controls.getValue().subscription === 'none' };
      return [
        { ...sharedOfferFields, plan: 'yearly', price: 1990, displayPrice: 'NT$1,990' },
        { ...sharedOfferFields, plan: 'monthly', price: 290, displayPrice: 'NT$290' },
      ];
    },

    purchase: async purchasedPlan => {
      await simulateStoreRequest();
      const { nextPurchase, subscription } = controls.getValue();
      if (nextPurchase === 'refused' || nextPurchase === 'pending' || nextPurchase === 'cancelled') return nextPurchase;
      controls.mergeValue({ purchasedPlan, subscription: subscription === 'none' ? 'trial' : 'premium' });
      return 'purchased';
    },

    restore: simulateStoreRequest,
    finishPurchase: () => Promise.resolve(),
    subscribe: listener => subscribeToControl(controls, 'subscription', listener),
  };
}
