import type { VerifyRequest } from '@shift-planner/protocol';

/** The proof of a paid purchase, or why the store account has none. */
export type StorePurchase = VerifyRequest | 'notPurchased' | 'pending' | 'cancelled' | 'refused';

/** The App Store or Google Play, for the Pro product only. A method rejects if it is unreachable. */
export interface Store {
  fetchPrice(): Promise<string>;
  findPurchase(): Promise<StorePurchase>;
  /** Resolves when the user leaves the payment sheet. */
  requestPurchase(): Promise<StorePurchase>;
  /** As `findPurchase`, after synchronizing the store account, which may ask for a sign-in. */
  restorePurchase(): Promise<StorePurchase>;
  /** Tells the store that each paid purchase was delivered. Does nothing if all are finished. */
  finishPurchases(): Promise<void>;
  subscribeToPurchases(listener: () => void): () => void;
}
