import type { Store, StorePurchase } from '../../src/adapters/entitlements/store';
import type { FakeNetwork } from './fakeNetwork';

type AccountState = 'notPurchased' | 'pending' | 'purchased';

/** A store account, which the fake entitlement service and the real one can both use. */
export interface FakeStoreAccount {
  state: AccountState;
  /** What the next payment sheet does. */
  paymentOutcome: 'purchased' | 'pending' | 'cancelled' | 'refused';
  paymentCount: number;
  isFinished: boolean;
  /** While false, no request receives a response. */
  isResponding: boolean;
  /** Completes a payment outside the app, as the approval of a pending purchase does. */
  completePayment(): void;
}

/** Its proofs are those that `dev:server` accepts for `buyer`. */
export function createFakeStore(network: FakeNetwork, buyer: string): Store & FakeStoreAccount {
  const listeners = new Set<() => void>();

  async function sendRequest<Result>(handleRequest: () => Result): Promise<Result> {
    if (!store.isResponding) await new Promise(() => undefined);
    if (!network.isOnline) throw new Error('network.isOnline is false');
    return handleRequest();
  }

  function getPurchase(): StorePurchase {
    return store.state === 'purchased'
      ? { store: 'apple', proof: `purchased:${buyer}` }
      : store.state;
  }

  function showPaymentSheet(): StorePurchase {
    if (store.paymentOutcome === 'purchased') store.completePayment();
    else if (store.paymentOutcome === 'pending') store.state = 'pending';
    else return store.paymentOutcome;
    return getPurchase();
  }

  const store: Store & FakeStoreAccount = {
    state: 'notPurchased',
    paymentOutcome: 'purchased',
    paymentCount: 0,
    isFinished: false,
    isResponding: true,
    completePayment() {
      store.state = 'purchased';
      store.paymentCount += 1;
      for (const listener of listeners) listener();
    },
    fetchPrice: () => sendRequest(() => '$9.99'),
    findPurchase: () => sendRequest(getPurchase),
    restorePurchase: () => sendRequest(getPurchase),
    requestPurchase: () => sendRequest(showPaymentSheet),
    finishPurchases: () =>
      sendRequest(() => {
        store.isFinished = store.state === 'purchased';
      }),
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return store;
}
