import {
  entitlementSchema,
  ROUTES,
  verifyResponseSchema,
  type Entitlement,
  type VerifyRequest,
  type VerifyResponse,
} from '@shift-planner/protocol';
import type { ServerClient } from './serverClient';

/** If the purchase is owned, the access token is stored before this function resolves. */
export async function verifyPurchase(
  client: ServerClient,
  body: VerifyRequest,
): Promise<VerifyResponse> {
  const response = await client.sendRequest(
    { method: 'POST', path: ROUTES.verifyEntitlement, body },
    verifyResponseSchema,
  );
  if (response.owned) await client.tokenStore.writeToken(response.accessToken);
  return response;
}

/** Rejects with `unauthorized` if no access token is stored, or the server does not know it. */
export function fetchCurrentEntitlement(client: ServerClient): Promise<Entitlement> {
  return client.sendRequest({ method: 'GET', path: ROUTES.currentEntitlement }, entitlementSchema);
}
