import type { PayPolicy } from '../records/payPolicy';

/** Whether the user has ever set a rate for the workplace. */
export function hasBaseRate(payPolicies: readonly PayPolicy[], workplaceId: string): boolean {
  return payPolicies.some(
    (policy) => policy.workplaceId === workplaceId && policy.baseRate !== null,
  );
}
