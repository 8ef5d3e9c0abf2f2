import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { ApiError, PRO_PRODUCT_ID } from '@shift-planner/protocol';
import { z } from 'zod';
import type { GoogleStore, PurchaseStatement, VerificationResult } from './stores';

interface GoogleStoreOptions extends Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'> {
  packageName: string;
}

/** Two requests in sequence stay below the app's 30 s timeout. */
const REQUEST_TIMEOUT_MS = 10_000;

/** The token is a URL path segment, in which "." and ".." would address another resource. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,2047}$/;

/** Google's answers to an unknown token. 401 and 403 concern the server's credentials instead. */
const invalidTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

function createStatement(purchaseToken: string, revokedAt: Date | null): PurchaseStatement {
  const key = `google/${purchaseToken}`;
  // A voided purchase can still read PURCHASED, so that state never supersedes a revocation.
  return { purchaseKey: key, accountKey: key, revokedAt, statedAt: revokedAt ?? new Date(0) };
}

function throwStoreUnavailable(cause: unknown): never {
  throw new ApiError('storeUnavailable', 'the Google Play request failed', { cause });
}

export function createGoogleStore({ packageName, ...options }: GoogleStoreOptions): GoogleStore {
  const { purchases } = androidpublisher({
    ...options,
    version: 'v3',
    timeout: REQUEST_TIMEOUT_MS,
    // The app and the next daily poll are the retries.
    retry: false,
    fetchImplementation: fetch,
  });

  async function findPurchase(token: string) {
    try {
      return (await purchases.productsv2.getproductpurchasev2({ packageName, token })).data;
    } catch (error) {
      return invalidTokenErrorSchema.safeParse(error).success ? null : throwStoreUnavailable(error);
    }
  }

  async function verifyProof(token: string): Promise<VerificationResult> {
    const purchase = PURCHASE_TOKEN_PATTERN.test(token) ? await findPurchase(token) : null;
    if (!purchase?.productLineItem?.some(({ productId }) => productId === PRO_PRODUCT_ID)) {
      return 'invalid';
    }
    const state = purchase.purchaseStateContext?.purchaseState;
    if (state === 'PENDING') return 'pending';
    if (state === 'CANCELLED') return createStatement(token, new Date());
    if (state !== 'PURCHASED') throw new ApiError('storeUnavailable', 'purchaseState is unknown');

    // Google refunds a purchase that is not acknowledged within 3 days.
    if (purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED') {
      await purchases.products
        .acknowledge({ packageName, productId: PRO_PRODUCT_ID, token, requestBody: {} })
        .catch(throwStoreUnavailable);
    }
    return createStatement(token, null);
  }

  async function listVoidedPurchases(pageToken?: string): Promise<PurchaseStatement[]> {
    const { data } = await purchases.voidedpurchases
      .list({ packageName, token: pageToken })
      .catch(throwStoreUnavailable);
    const statements = (data.voidedPurchases ?? []).flatMap(
      ({ purchaseToken, voidedTimeMillis }) =>
        purchaseToken ? [createStatement(purchaseToken, new Date(Number(voidedTimeMillis)))] : [],
    );
    const nextPageToken = data.tokenPagination?.nextPageToken;
    return nextPageToken
      ? [...statements, ...(await listVoidedPurchases(nextPageToken))]
      : statements;
  }

  return { verifyProof, listVoidedPurchases };
}
