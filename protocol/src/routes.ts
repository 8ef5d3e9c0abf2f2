export const ROUTES = {
  verifyEntitlement: '/v1/entitlements/verify',
  currentEntitlement: '/v1/entitlements/current',
  appleNotifications: '/v1/store-notifications/apple',
  push: '/v1/sync/push',
  pull: '/v1/sync/pull',
  records: '/v1/sync/records',
  health: '/health',
} as const;
