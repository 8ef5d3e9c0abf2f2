import type { VerifyRequest } from '@shift-planner/protocol';

/** What a store said about one purchase of Pro. Of two statements, the later `statedAt` holds. */
export interface PurchaseStatement {
  /** Unique across stores and environments, like `accountKey`. */
  purchaseKey: string;
  accountKey: string;
  statedAt: Date;
  revokedAt: Date | null;
}

export type VerificationResult = PurchaseStatement | 'invalid' | 'pending';

interface ProofVerifier {
  verifyProof(proof: string): Promise<VerificationResult>;
}

export interface AppleStore extends ProofVerifier {
  /** Resolves with null for a notification that changes no purchase of Pro. */
  verifyNotification(signedPayload: string): Promise<PurchaseStatement | 'invalid' | null>;
}

export interface GoogleStore extends ProofVerifier {
  /** The purchases voided in the last 30 days. */
  listVoidedPurchases(): Promise<PurchaseStatement[]>;
}

/** Every method rejects with `storeUnavailable` when the store gives no verdict. */
export interface Stores extends Record<VerifyRequest['store'], ProofVerifier> {
  apple: AppleStore;
  google: GoogleStore;
}
