import type { EntitlementService } from '../../services/entitlementService';

export function createEntitlementService(): EntitlementService {
  return {};
}
