import { ApiError, PRO_PRODUCT_ID } from '@shift-planner/protocol';
import type { StorePurchase } from '../../src/adapters/entitlements/store';
import type { EntitlementResult, EntitlementService } from '../../src/services/entitlementService';
import type { FakeNetwork } from './fakeNetwork';
import { createFakeStore } from './fakeStore';

export interface FakeEntitlementService extends EntitlementService {
  store: ReturnType<typeof createFakeStore>;
  /** While set, a verification rejects after this delay, as one to an unreachable server does. */
  serverTimeoutMs: number | null;
  requestCount: number;
  refundPurchase(): void;
}

const productId = PRO_PRODUCT_ID;

/** The sandbox purchase: it owns whatever its store account has paid for, with no server. */
export function createFakeEntitlementService(network: FakeNetwork): FakeEntitlementService {
  const store = createFakeStore(network, 'developer');
  let isRefunded = false;

  function callStore<Result>(request: Promise<Result>): Promise<Result> {
    service.requestCount += 1;
    return request.catch((cause: unknown) => {
      throw new ApiError('storeUnavailable', 'the store request failed', { cause });
    });
  }

  async function verifyPurchase(purchase: StorePurchase): Promise<EntitlementResult> {
    if (typeof purchase === 'string') {
      const reason = isRefunded && purchase === 'notPurchased' ? 'refunded' : purchase;
      return { productId, owned: false, reason };
    }
    const { serverTimeoutMs } = service;
    if (serverTimeoutMs !== null) {
      await new Promise((resolve) => setTimeout(resolve, serverTimeoutMs));
      throw new ApiError('serverUnavailable', 'serverTimeoutMs is set');
    }
    return { productId, owned: true };
  }

  const service: FakeEntitlementService = {
    store,
    serverTimeoutMs: null,
    requestCount: 0,
    refundPurchase() {
      isRefunded = true;
      store.state = 'notPurchased';
    },
    queryProduct: async () => ({ productId, displayPrice: await callStore(store.fetchPrice()) }),
    async purchase() {
      const request =
        store.state === 'notPurchased' ? store.requestPurchase() : store.findPurchase();
      return verifyPurchase(await callStore(request));
    },
    restore: async () => verifyPurchase(await callStore(store.restorePurchase())),
    isOwned: async () => verifyPurchase(await callStore(store.findPurchase())),
    subscribeToPurchases: (listener) => store.subscribeToPurchases(listener),
  };
  return service;
}
