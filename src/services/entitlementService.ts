interface Product {
  productId: string;
  /** Formatted by the store, in the currency of the user's store account. */
  displayPrice: string;
}

export type DenialReason = 'notPurchased' | 'cancelled' | 'pending' | 'refused' | 'refunded';

export type EntitlementResult =
  { productId: string; owned: true } | { productId: string; owned: false; reason: DenialReason };

/**
 * The one-time Pro purchase. A method that gets no answer rejects with an `ApiError`, so a failure
 * is never mistaken for `owned: false`. Its code is `storeUnavailable` when the store is the cause.
 */
export interface EntitlementService {
  queryProduct(): Promise<Product>;
  /** Opens the store's payment sheet, unless the store account already has the purchase. */
  purchase(): Promise<EntitlementResult>;
  /** Verifies the store account's purchase again. The store may ask the user to sign in. */
  restore(): Promise<EntitlementResult>;
  /** Shows nothing to the user, and completes a purchase that was interrupted or pending. */
  isOwned(): Promise<EntitlementResult>;
  /**
   * Calls `listener` when a purchase changes outside `purchase()`, and returns a function that
   * unsubscribes. Subscribing sends no request.
   */
  subscribeToPurchases(listener: () => void): () => void;
}
