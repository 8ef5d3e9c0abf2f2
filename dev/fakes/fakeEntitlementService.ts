import type { EntitlementService } from '../../src/services/entitlementService';
import type { FakeNetwork } from './fakeNetwork';

export function createFakeEntitlementService(_network: FakeNetwork): EntitlementService {
  return {};
}
