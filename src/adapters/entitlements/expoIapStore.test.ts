import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { expoIapStore } from './expoIapStore';

// The native module cannot run here. Its types and error codes are the package's own.
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-iap', () => ({
  ...jest.requireActual('expo-iap/build/types'),
  isUserCancelledError: (error: { code: string }) => error.code === 'user-cancelled',
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const native = jest.mocked(iap);

function buildPurchase(overrides = {}) {
  return {
    productId: 'pro_unlock',
    purchaseState: 'purchased',
    purchaseToken: 'proof',
    ...overrides,
  } as iap.Purchase;
}

function emitOnRequest(listener: jest.Mock, event: object) {
  native.requestPurchase.mockImplementation(async () => {
    listener.mock.lastCall[0](event);
    return null;
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  Platform.OS = 'ios';
  native.initConnection.mockResolvedValue(true);
  native.getAvailablePurchases.mockResolvedValue([]);
  native.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
  native.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
});

test.each([
  ['ios', 'apple'],
  ['android', 'google'],
] as const)('on %s the purchase listener delivers a proof for %s', async (platform, store) => {
  Platform.OS = platform;
  emitOnRequest(native.purchaseUpdatedListener, buildPurchase());
  expect(await expoIapStore.requestPurchase()).toEqual({ store, proof: 'proof' });
});

test('a pending purchase has no proof', async () => {
  emitOnRequest(native.purchaseUpdatedListener, buildPurchase({ purchaseState: 'pending' }));
  expect(await expoIapStore.requestPurchase()).toBe('pending');
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['purchase-error', 'refused'],
])('the error code %s means %s', async (code, expected) => {
  emitOnRequest(native.purchaseErrorListener, { code });
  expect(await expoIapStore.requestPurchase()).toBe(expected);
});

test('an already owned product is restored', async () => {
  emitOnRequest(native.purchaseErrorListener, { code: 'already-owned' });
  native.getAvailablePurchases.mockResolvedValue([buildPurchase()]);
  expect(await expoIapStore.requestPurchase()).toEqual({ store: 'apple', proof: 'proof' });
});

test('a network error rejects the purchase', async () => {
  native.requestPurchase.mockRejectedValue({ code: 'network-error' });
  await expect(expoIapStore.requestPurchase()).rejects.toEqual({ code: 'network-error' });
});

test('dismissing the sign-in cancels a restore', async () => {
  native.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });
  expect(await expoIapStore.restorePurchase()).toBe('cancelled');
});

test('on Android only a paid, unacknowledged purchase is finished, without consuming it', async () => {
  Platform.OS = 'android';
  const purchase = buildPurchase({ isAcknowledgedAndroid: false });
  native.getAvailablePurchases.mockResolvedValue([
    buildPurchase({ isAcknowledgedAndroid: true }),
    buildPurchase({ purchaseState: 'pending' }),
    purchase,
  ]);
  await expoIapStore.finishPurchases();
  expect(native.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
});

test('subscribing does not connect to the store', () => {
  expoIapStore.subscribeToPurchases(jest.fn());
  expect(native.initConnection).not.toHaveBeenCalled();
});
