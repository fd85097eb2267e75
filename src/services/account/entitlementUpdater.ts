import { omit } from 'es-toolkit';
import type { ApiClient } from '../../api/apiClient';
import { ApiError, hasErrorCode } from '../../api/apiError';
import type { ApiSchemas } from '../../api/types';
import type { Entitlement } from '../../domain/access';
import { setEntitlement } from '../../store/entitlementSlice';
import type { AppStore } from '../../store/openStore';
import type { AppServices } from '../interfaces/appServices';
import type { PurchaseProof } from '../interfaces/subscriptions';
import { TaskQueue } from '../taskQueue';

const LAST_PROOF_STORAGE_KEY = 'lastPurchaseProof';

function parseEntitlement(response: ApiSchemas['EntitlementResponse']): Entitlement {
  const expiresAt = response.expires_at === null ? null : Date.parse(response.expires_at);
  return { isPremium: response.is_premium, plan: response.plan, trialUsed: response.trial_used, expiresAt };
}

/** The entitlement to use while the server is unreachable. */
function mergeStoreEntitlement(cached: Entitlement, fromStore: Entitlement): Entitlement {
  if (!fromStore.isPremium) return cached.isFromAccount ? cached : fromStore;
  return cached.isPremium && (cached.expiresAt ?? 0) > (fromStore.expiresAt ?? 0) ? cached : fromStore;
}

/** Keeps the cached entitlement synchronized with the store and the server. */
export class EntitlementUpdater {
  private readonly queue = new TaskQueue();

  constructor(
    private readonly services: Pick<AppServices, 'subscriptions' | 'secureStorage'>,
    private readonly api: ApiClient,
    private readonly store: AppStore,
  ) {}

  /** The server decides if it responds, because it also knows the account's purchases. Otherwise the store does. */
  refreshEntitlement(): Promise<Entitlement> {
    return this.queue.enqueueTask(async () => {
      const { subscriptions, secureStorage } = this.services;
      // A phone without store services can still have a subscription through its account.
      const storeEntitlement = await subscriptions.getEntitlement().catch(() => null);
      if (storeEntitlement?.proof)
        await secureStorage.setItem(LAST_PROOF_STORAGE_KEY, JSON.stringify(storeEntitlement.proof));
      // A store stops listing a lapsed purchase. Sending its last proof makes the server look it up again.
      const proof = JSON.parse((await secureStorage.getItem(LAST_PROOF_STORAGE_KEY)) ?? 'null') as PurchaseProof | null;

      try {
        const entitlement = await this.fetchServerEntitlement(proof);
        const isFromAccount = entitlement.isPremium && !storeEntitlement?.isPremium;
        this.store.dispatch(setEntitlement({ ...entitlement, isFromAccount }));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const cached = this.store.getState().entitlement;
        if (storeEntitlement)
          this.store.dispatch(setEntitlement(mergeStoreEntitlement(cached, omit(storeEntitlement, ['proof']))));
      }
      return this.store.getState().entitlement;
    });
  }

  private async fetchServerEntitlement(proof: PurchaseProof | null): Promise<Entitlement> {
    if (!proof) return parseEntitlement(await this.api.get('/subscriptions/entitlement'));
    try {
      const response = await this.api.post('/subscriptions/verify', proof);
      await this.services.subscriptions.finishPurchase(proof);
      return parseEntitlement(response);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_proof')) throw error;
      return this.fetchServerEntitlement(null);
    }
  }
}
