import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { ApiError, PRO_PRODUCT_ID } from '@shift-planner/protocol';
import { z } from 'zod';
import type { GoogleStore, PurchaseStatement, VerificationResult } from './stores';

interface GoogleStoreOptions extends Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'> {
  packageName: string;
}

/** The sign-in, the look-up and the acknowledgement together stay below the app's 30 s timeout. */
export const GOOGLE_TIMEOUT_MS = 9000;

/** The token is a URL path segment, in which "." and ".." would address another resource. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,2047}$/;

const apiErrorSchema = z.object({
  code: z.int(),
  errors: z.array(z.object({ reason: z.string().optional() })).optional(),
});
const apiFailureSchema = z.object({
  response: z.object({ data: z.object({ error: apiErrorSchema }) }),
});

/**
 * The API's answers to an unknown purchase token. These concern the server's settings instead: 401,
 * 403, `applicationNotFound`, and the 400 of a refused sign-in, whose `error` is a string.
 */
function isUnknownTokenError(error: unknown): boolean {
  const apiError = apiFailureSchema.safeParse(error).data?.response.data.error;
  if (!apiError || ![400, 404, 410].includes(apiError.code)) return false;
  return !apiError.errors?.some(({ reason }) => reason === 'applicationNotFound');
}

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
    timeout: GOOGLE_TIMEOUT_MS,
    // The app and the next daily poll are the retries.
    retry: false,
  });

  async function findPurchase(token: string) {
    try {
      return (await purchases.productsv2.getproductpurchasev2({ packageName, token })).data;
    } catch (error) {
      return isUnknownTokenError(error) ? null : throwStoreUnavailable(error);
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
