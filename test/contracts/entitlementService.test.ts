import { randomUUID } from 'node:crypto';
import { createFakeEntitlementService } from '../../dev/fakes/fakeEntitlementService';
import type { FakeNetwork } from '../../dev/fakes/fakeNetwork';
import { createFakeStore } from '../../dev/fakes/fakeStore';
import { createFakeTokenStore } from '../../dev/fakes/fakeTokenStore';
import { acquirePro } from '../../src/commands/acquirePro';
import { createEntitlementService } from '../../src/adapters/entitlements/createEntitlementService';
import { createServerClient } from '../../src/adapters/server/serverClient';
import { getDeviceState } from '../../src/queries/getDeviceState';
import { createTestContext } from '../support/createTestContext';
import { startTestServer, type TestServer } from '../support/startTestServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => jest.useRealTimers());

const OWNED = { productId: 'pro_unlock', owned: true };
const buildDenial = (reason: string) => ({ productId: 'pro_unlock', owned: false, reason });

function createRealSubject(network: FakeNetwork = { isOnline: true }) {
  const buyer = randomUUID();
  const store = createFakeStore(network, buyer);
  const client = server.createClient();
  async function refundPurchase() {
    store.state = 'notPurchased';
    await server.refundPurchase(buyer);
  }
  return { service: createEntitlementService(store, client), store, client, refundPurchase };
}

function createFakeSubject(network: FakeNetwork = { isOnline: true }) {
  const service = createFakeEntitlementService(network);
  return { service, store: service.store, refundPurchase: service.refundPurchase };
}

describe.each([
  ['the real service', createRealSubject],
  ['the fake service', createFakeSubject],
])('%s', (_, createSubject) => {
  test('returns the product with the price of the store', async () => {
    const product = await createSubject().service.queryProduct();
    expect(product).toEqual({ productId: 'pro_unlock', displayPrice: '$9.99' });
  });

  test.each(['isOwned', 'restore'] as const)(
    '%s finds nothing before a purchase',
    async (method) => {
      expect(await createSubject().service[method]()).toEqual(buildDenial('notPurchased'));
    },
  );

  test.each(['purchase', 'isOwned', 'restore'] as const)(
    '%s is owned after a purchase, with no second payment',
    async (method) => {
      const { service, store } = createSubject();
      await service.purchase();
      expect(await service[method]()).toEqual(OWNED);
      expect(store.paymentCount).toBe(1);
    },
  );

  test.each(['cancelled', 'refused', 'pending'] as const)(
    'a %s payment is not owned',
    async (paymentOutcome) => {
      const { service, store } = createSubject();
      store.paymentOutcome = paymentOutcome;
      expect(await service.purchase()).toEqual(buildDenial(paymentOutcome));
    },
  );

  test('a pending payment is owned once it completes', async () => {
    const { service, store } = createSubject();
    store.paymentOutcome = 'pending';
    await service.purchase();
    store.completePayment();
    expect(await service.isOwned()).toEqual(OWNED);
  });

  test('a payment outside the app notifies a subscriber', () => {
    const { service, store } = createSubject();
    const listener = jest.fn();
    service.subscribeToPurchases(listener);
    store.completePayment();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each(['isOwned', 'restore'] as const)('%s reports a refund', async (method) => {
    const { service, refundPurchase } = createSubject();
    await service.purchase();
    await refundPurchase();
    expect(await service[method]()).toEqual(buildDenial('refunded'));
  });

  test.each(['queryProduct', 'purchase', 'restore', 'isOwned'] as const)(
    '%s rejects while the store is unreachable',
    async (method) => {
      const { service } = createSubject({ isOnline: false });
      await expect(service[method]()).rejects.toMatchObject({ code: 'storeUnavailable' });
    },
  );
});

describe('the real service only', () => {
  function createServerlessService(store: ReturnType<typeof createFakeStore>) {
    const client = createServerClient({ baseUrl: undefined, tokenStore: createFakeTokenStore() });
    return createEntitlementService(store, client);
  }

  test('one phone buys Pro and a second restores it', async () => {
    const { service, store } = createRealSubject();
    const firstPhone = { ...(await createTestContext()), entitlements: service };
    const secondPhone = {
      ...(await createTestContext()),
      entitlements: createEntitlementService(store, server.createClient()),
    };

    await acquirePro(firstPhone, 'purchase');
    await acquirePro(secondPhone, 'restore');

    expect((await getDeviceState(firstPhone)).proUnlocked).toBe(true);
    expect((await getDeviceState(secondPhone)).proUnlocked).toBe(true);
  });

  test('a purchase that the server has not verified stays unfinished', async () => {
    const { store } = createRealSubject();
    const purchase = createServerlessService(store).purchase();
    await expect(purchase).rejects.toMatchObject({ code: 'serverUnavailable' });
    expect(store.isFinished).toBe(false);
  });

  test('isOwned verifies and finishes an interrupted purchase', async () => {
    const { service, store } = createRealSubject();
    store.completePayment();
    expect(await service.isOwned()).toEqual(OWNED);
    expect(store.isFinished).toBe(true);
  });

  test('isOwned replaces an access token that the server does not know', async () => {
    const { service, store, client } = createRealSubject();
    store.completePayment();
    await client.tokenStore.writeToken('stale');
    expect(await service.isOwned()).toEqual(OWNED);
    expect(await client.tokenStore.readToken()).not.toBe('stale');
  });

  test('isOwned does not contact the server without a token or a purchase', async () => {
    const service = createServerlessService(createRealSubject().store);
    expect(await service.isOwned()).toEqual(buildDenial('notPurchased'));
  });

  test('a proof that the server rejects is refused', async () => {
    const { service, store } = createRealSubject();
    store.requestPurchase = () => Promise.resolve({ store: 'google', proof: 'unsigned' });
    expect(await service.purchase()).toEqual(buildDenial('refused'));
  });

  test('a store that does not respond times out after 30 s', async () => {
    jest.useFakeTimers();
    const { service, store } = createRealSubject();
    store.isResponding = false;
    const errorPromise = service.queryProduct().catch((error) => error);
    await jest.advanceTimersByTimeAsync(30_000);
    expect(await errorPromise).toMatchObject({ code: 'storeUnavailable' });
  });
});
