import { ApiError, PRO_PRODUCT_ID, type Entitlement } from '@shift-planner/protocol';
import type {
  DenialReason,
  EntitlementResult,
  EntitlementService,
} from '../../services/entitlementService';
import { fetchCurrentEntitlement, verifyPurchase } from '../server/entitlementRequests';
import type { ServerClient } from '../server/serverClient';
import type { Store, StorePurchase } from './store';

const STORE_TIMEOUT_MS = 30_000;

function createDenial(reason: DenialReason): EntitlementResult {
  return { productId: PRO_PRODUCT_ID, owned: false, reason };
}

function throwStoreUnavailable(cause: unknown): never {
  throw new ApiError('storeUnavailable', 'the store request failed', { cause });
}

/** Only for a request that does not wait for the user, who may take longer than the timeout. */
function applyStoreTimeout<Result>(request: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<never>((_, reject) => {
    const message = `no response in ${STORE_TIMEOUT_MS} ms`;
    timer = setTimeout(() => reject(new Error(message)), STORE_TIMEOUT_MS);
  });
  return Promise.race([request, timeout])
    .catch(throwStoreUnavailable)
    .finally(() => clearTimeout(timer));
}

export function createEntitlementService(store: Store, client: ServerClient): EntitlementService {
  let isPurchasing = false;

  /** Call it only once the access token is stored, so that a kill cannot lose the purchase. */
  async function deliverPurchase(): Promise<EntitlementResult> {
    await applyStoreTimeout(store.finishPurchases());
    return { productId: PRO_PRODUCT_ID, owned: true };
  }

  async function verifyStorePurchase(purchase: StorePurchase): Promise<EntitlementResult> {
    if (typeof purchase === 'string') return createDenial(purchase);
    const response = await verifyPurchase(client, purchase);
    if (response.owned) return deliverPurchase();
    return createDenial(response.reason === 'invalid' ? 'refused' : response.reason);
  }

  /** Null without a valid access token, as on a new phone or after a server database restore. */
  async function findTokenEntitlement(): Promise<Entitlement | null> {
    if ((await client.tokenStore.readToken()) === null) return null;
    try {
      return await fetchCurrentEntitlement(client);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'unauthorized') return null;
      throw error;
    }
  }

  async function checkOwnership(): Promise<EntitlementResult> {
    const entitlement = await findTokenEntitlement();
    if (entitlement?.owned) return deliverPurchase();
    const purchase = await applyStoreTimeout(store.findPurchase());
    // A store drops a refunded purchase from its list, so only the token reveals the refund.
    if (entitlement && typeof purchase === 'string') return createDenial('refunded');
    return verifyStorePurchase(purchase);
  }

  return {
    queryProduct: async () => ({
      productId: PRO_PRODUCT_ID,
      displayPrice: await applyStoreTimeout(store.fetchPrice()),
    }),

    async purchase() {
      isPurchasing = true;
      try {
        const earlierPurchase = await applyStoreTimeout(store.findPurchase());
        return await verifyStorePurchase(
          earlierPurchase === 'notPurchased'
            ? await store.requestPurchase().catch(throwStoreUnavailable)
            : earlierPurchase,
        );
      } finally {
        isPurchasing = false;
      }
    },

    async restore() {
      const purchase = await store.restorePurchase().catch(throwStoreUnavailable);
      return purchase === 'notPurchased' ? checkOwnership() : verifyStorePurchase(purchase);
    },

    isOwned: checkOwnership,

    subscribeToPurchases: (listener) =>
      store.subscribeToPurchases(() => {
        if (!isPurchasing) listener();
      }),
  };
}
