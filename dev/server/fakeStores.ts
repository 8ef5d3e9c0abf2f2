import { ApiError } from '@shift-planner/protocol';
import type { Stores, VerificationResult } from '../../server/src/stores/stores';

/**
 * Stands in for both stores. A proof is `OUTCOME:BUYER`, where OUTCOME is `purchased`, `refunded`,
 * `pending` or `outage`, and each BUYER is one account. Any other proof is invalid.
 */
export function createFakeStores(getNow = () => new Date()): Stores {
  function verifyProof(proof: string): Promise<VerificationResult> {
    const [outcome, buyer = ''] = proof.split(':');
    const keys = { purchaseKey: `fake/${buyer}`, accountKey: `fake/${buyer}` };
    switch (outcome) {
      case 'purchased':
        return Promise.resolve({ ...keys, statedAt: new Date(0), revokedAt: null });
      case 'refunded':
        return Promise.resolve({ ...keys, statedAt: getNow(), revokedAt: getNow() });
      case 'pending':
        return Promise.resolve('pending');
      case 'outage':
        return Promise.reject(new ApiError('storeUnavailable', 'the proof asked for an outage'));
      default:
        return Promise.resolve('invalid');
    }
  }

  return {
    apple: { verifyProof, verifyNotification: () => Promise.resolve('invalid') },
    google: { verifyProof, listVoidedPurchases: () => Promise.resolve([]) },
  };
}
