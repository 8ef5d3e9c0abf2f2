import { ApiError } from '@shift-planner/protocol';
import { unlockPro } from '../commands/acquirePro';
import { updateDeviceState } from '../commands/updateDeviceState';
import { getDeviceState } from '../queries/getDeviceState';
import type { AppContext } from '../services/services';
import type { Task } from './task';

/** Completes an interrupted or pending purchase, and locks Pro only for a confirmed refund. */
async function refreshEntitlement(context: AppContext): Promise<void> {
  const { proUnlocked, hasStartedPurchase } = await getDeviceState(context);
  if (!proUnlocked && !hasStartedPurchase) return;
  try {
    const result = await context.entitlements.isOwned();
    if (result.owned) await unlockPro(context);
    // Checking `proUnlocked` keeps a late answer about an old refund from undoing a new purchase.
    else if (proUnlocked && result.reason === 'refunded') {
      await updateDeviceState(context, { proUnlocked: false });
    }
  } catch (error) {
    // An `ApiError` is an outage or no network: the stored entitlement stands until the next run.
    if (!(error instanceof ApiError)) throw error;
  }
}

export const refreshEntitlementTask: Task = {
  triggers: ['foreground'],
  run: refreshEntitlement,
  subscribe: ({ entitlements }, requestRun) => entitlements.subscribeToPurchases(requestRun),
};
