import {
  ApiError,
  PRO_PRODUCT_ID,
  ROUTES,
  verifyRequestSchema,
  type Entitlement,
  type VerifyRequest,
  type VerifyResponse,
} from '@shift-planner/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { getAccount } from '../http/authentication';
import { issueAccessToken } from './accessTokens';
import { recordPurchase } from './purchases';

const appleNotificationSchema = z.object({ signedPayload: z.string() });

async function verifyEntitlement(
  { database, stores }: ServerContext,
  { store, proof }: VerifyRequest,
): Promise<VerifyResponse> {
  const productId = PRO_PRODUCT_ID;
  const result = await stores[store].verifyProof(proof);
  if (typeof result === 'string') return { productId, owned: false, reason: result };

  const { accountId, revokedAt } = await recordPurchase(database, result);
  if (revokedAt) return { productId, owned: false, reason: 'refunded' };
  return { productId, owned: true, accessToken: await issueAccessToken(database, accountId) };
}

export function addVerifyRoute(scope: FastifyInstance, context: ServerContext): void {
  const app = scope.withTypeProvider<ZodTypeProvider>();
  app.post(ROUTES.verifyEntitlement, { schema: { body: verifyRequestSchema } }, ({ body }) =>
    verifyEntitlement(context, body),
  );
}

export function addAppleNotificationRoute(scope: FastifyInstance, context: ServerContext): void {
  const app = scope.withTypeProvider<ZodTypeProvider>();
  app.post(
    ROUTES.appleNotifications,
    { schema: { body: appleNotificationSchema } },
    async ({ body }) => {
      const result = await context.stores.apple.verifyNotification(body.signedPayload);
      if (result === 'invalid') {
        throw new ApiError('invalidNotification', 'signedPayload failed verification');
      }
      if (result) await recordPurchase(context.database, result);
      return {};
    },
  );
}

export function addCurrentEntitlementRoute(scope: FastifyInstance): void {
  scope.get(ROUTES.currentEntitlement, (request): Entitlement => ({
    productId: PRO_PRODUCT_ID,
    owned: getAccount(request).isOwned,
  }));
}
