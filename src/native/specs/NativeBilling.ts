import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface BillingProduct {
  productId: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
  isTrialEligible: boolean;
}

export interface BillingPurchase {
  productId: string;
  /** Apple's signed transaction or Google's purchase token. */
  proof: string;
  /** Epoch milliseconds. Google Play does not give it to the phone. */
  expiresAt?: number;
}

export interface Spec extends TurboModule {
  getProducts(productIds: string[]): Promise<BillingProduct[]>;
  /** Resolves to "purchased", "pending", "cancelled" or "refused". */
  purchaseProduct(productId: string): Promise<string>;
  getActivePurchases(): Promise<BillingPurchase[]>;
  restorePurchases(): Promise<void>;
  finishPurchase(proof: string): Promise<void>;
  readonly onPurchaseUpdated: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('AptoBilling');
