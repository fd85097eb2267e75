import { millisecondsInDay } from 'date-fns/constants';
import { Platform } from 'react-native';
import { FREE_ENTITLEMENT, PLANS, type Plan } from '../domain/access';
import type { Clock } from '../services/interfaces/device';
import type { PurchaseOutcome, SubscriptionService } from '../services/interfaces/subscriptions';
import NativeBilling, { type Spec } from './specs/NativeBilling';

const PRODUCT_IDS: Record<Plan, string> = { monthly: 'apto.premium.monthly', yearly: 'apto.premium.yearly' };

function getBilling(): Spec {
  if (!NativeBilling) throw new Error('the AptoBilling native module is not linked');
  return NativeBilling;
}

export function createSubscriptionService(clock: Clock): SubscriptionService {
  const store = Platform.OS === 'ios' ? 'apple' : 'google';
  return {
    managementUrl:
      store === 'apple'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',

    getEntitlement: async () => {
      const purchases = await getBilling().getActivePurchases();
      for (const plan of PLANS) {
        const purchase = purchases.find(({ productId }) => productId === PRODUCT_IDS[plan]);
        if (!purchase) continue;
        // Until the server gives the real expiry, a purchase that Google lists as active counts for one day.
        const expiresAt = purchase.expiresAt ?? clock.getTime() + millisecondsInDay;
        return { isPremium: true, plan, trialUsed: true, expiresAt, proof: { store, proof: purchase.proof } };
      }
      return { ...FREE_ENTITLEMENT, proof: null };
    },

    getPlans: async () => {
      const products = await getBilling().getProducts(Object.values(PRODUCT_IDS));
      if (products.length === 0) throw new Error('the store lists none of the subscription products');
      return PLANS.flatMap(plan =>
        products.filter(product => product.productId === PRODUCT_IDS[plan]).map(product => ({ ...product, plan })),
      );
    },

    purchase: async plan => (await getBilling().purchaseProduct(PRODUCT_IDS[plan])) as PurchaseOutcome,
    restore: async () => getBilling().restorePurchases(),
    finishPurchase: async ({ proof }) => getBilling().finishPurchase(proof),
    subscribe: listener => {
      const subscription = NativeBilling?.onPurchaseUpdated(listener);
      return () => subscription?.remove();
    },
  };
}
