import { createEntitlementService } from '../../src/adapters/entitlements/createEntitlementService';
import type { Store } from '../../src/adapters/entitlements/store';
import { createServerClient } from '../../src/adapters/server/serverClient';
import { createSyncService } from '../../src/adapters/sync/createSyncService';
import type { Services } from '../../src/services/services';
import { createFakeTokenStore } from '../fakes/fakeTokenStore';

/** The real purchase and sync adapters, on the `dev:server` at `baseUrl`. */
export function createServerServices(
  baseUrl: string,
  store: Store,
): Pick<Services, 'entitlements' | 'sync'> {
  const client = createServerClient({ baseUrl, tokenStore: createFakeTokenStore() });
  return { entitlements: createEntitlementService(store, client), sync: createSyncService(client) };
}
