import { PRO_PRODUCT_ID } from '@shift-planner/protocol';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ExpoPurchaseError,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { Store, StorePurchase } from './store';

/** Any other code means that the store is unavailable. */
const OUTCOMES_BY_ERROR_CODE: Partial<Record<ErrorCode, StorePurchase | 'alreadyOwned'>> = {
  [ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [ErrorCode.DuplicatePurchase]: 'alreadyOwned',
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.PurchaseError]: 'refused',
  [ErrorCode.UserError]: 'refused',
  [ErrorCode.TransactionValidationFailed]: 'refused',
};

const isProPurchase = ({ productId }: Purchase) => productId === PRO_PRODUCT_ID;

function toStorePurchase({ purchaseState, purchaseToken }: Purchase): StorePurchase {
  if (purchaseState === 'pending') return 'pending';
  if (!purchaseToken) return 'refused';
  return { store: Platform.OS === 'ios' ? 'apple' : 'google', proof: purchaseToken };
}

/** Called before each operation: it is idempotent, and Google Play drops an idle connection. */
async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

async function findPurchase(): Promise<StorePurchase> {
  await connectToStore();
  const purchase = (await getAvailablePurchases()).find(isProPurchase);
  return purchase ? toStorePurchase(purchase) : 'notPurchased';
}

async function listUnfinishedPurchases(): Promise<Purchase[]> {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();
  return (await getAvailablePurchases()).filter(
    (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
}

/** The outcome arrives through a listener, and a failure may also reject `requestPurchase`. */
function showPaymentSheet(): Promise<StorePurchase | 'alreadyOwned'> {
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<StorePurchase | 'alreadyOwned'>((resolve, reject) => {
    function handleError(error: ExpoPurchaseError) {
      const outcome = error.code && OUTCOMES_BY_ERROR_CODE[error.code];
      if (outcome) resolve(outcome);
      else reject(error);
    }
    subscriptions.push(
      purchaseErrorListener(handleError),
      purchaseUpdatedListener((purchase) => {
        if (isProPurchase(purchase)) resolve(toStorePurchase(purchase));
      }),
    );
    requestPurchase({
      type: 'in-app',
      request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
    }).catch(handleError);
  }).finally(() => {
    for (const subscription of subscriptions) subscription.remove();
  });
}

async function restorePurchase(): Promise<StorePurchase> {
  await connectToStore();
  try {
    await restorePurchases();
  } catch (error) {
    if (isUserCancelledError(error)) return 'cancelled';
    throw error;
  }
  return findPurchase();
}

export const expoIapStore: Store = {
  async fetchPrice() {
    await connectToStore();
    const products = await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' });
    const product = products?.[0];
    if (!product) throw new Error(`the store has no product "${PRO_PRODUCT_ID}"`);
    return product.displayPrice;
  },

  findPurchase,
  restorePurchase,

  async requestPurchase() {
    await connectToStore();
    const outcome = await showPaymentSheet();
    return outcome === 'alreadyOwned' ? restorePurchase() : outcome;
  },

  async finishPurchases() {
    await connectToStore();
    for (const purchase of (await listUnfinishedPurchases()).filter(isProPurchase)) {
      if (purchase.purchaseState !== 'purchased') continue;
      await finishTransaction({ purchase, isConsumable: false });
    }
  },

  subscribeToPurchases(listener) {
    const subscription = purchaseUpdatedListener(listener);
    return () => subscription.remove();
  },
};
