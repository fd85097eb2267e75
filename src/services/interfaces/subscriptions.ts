import type { Entitlement, Plan } from '../../domain/access';

export interface PlanOffer {
  plan: Plan;
  /** Formatted by the store. */
  displayPrice: string;
  price: number;
  currencyCode: string;
  isTrialEligible: boolean;
}

export interface PurchaseProof {
  store: 'apple' | 'google';
  proof: string;
}

/** What the phone's store account owns. proof lets the server check it. */
export interface StoreEntitlement extends Entitlement {
  proof: PurchaseProof | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** Methods reject if the store cannot be reached. */
export interface SubscriptionService {
  managementUrl: string;
  getEntitlement: () => Promise<StoreEntitlement>;
  getPlans: () => Promise<PlanOffer[]>;
  purchase: (plan: Plan) => Promise<PurchaseOutcome>;
  restore: () => Promise<void>;
  /** Tells the store that the purchase has been delivered. Call it after the server has verified proof. */
  finishPurchase: (proof: PurchaseProof) => Promise<void>;
  /** Reports renewals, refunds and approved pending purchases. Returns a function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}
