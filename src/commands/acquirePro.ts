import { ApiError } from '@shift-planner/protocol';
import { writeDeviceState } from '../database/deviceState';
import { readSyncState, writeSyncState } from '../database/syncState';
import type { DenialReason } from '../services/entitlementService';
import type { AppContext } from '../services/services';
import { updateDeviceState } from './updateDeviceState';

export type AcquisitionMethod = 'purchase' | 'restore';
export type AcquisitionOutcome = 'owned' | DenialReason | 'storeUnavailable' | 'timeout';

/** Also retries a sync that lacked an access token, since a verification has stored a new one. */
export function unlockPro({ database }: AppContext): Promise<void> {
  return database.write(async (writer) => {
    await writeDeviceState(writer, { proUnlocked: true });
    if ((await readSyncState(writer)).failure === 'unauthorized') {
      await writeSyncState(writer, { nextRunAt: writer.now });
    }
  });
}

/** Buys or restores Pro, and stores the answer. With no answer the stored entitlement is kept. */
export async function acquirePro(
  context: AppContext,
  method: AcquisitionMethod,
): Promise<AcquisitionOutcome> {
  // Stored first, so that the next launch completes a purchase that a kill interrupts.
  await updateDeviceState(context, { hasStartedPurchase: true });
  try {
    const result = await context.entitlements[method]();
    if (result.owned) {
      await unlockPro(context);
      return 'owned';
    }
    if (result.reason === 'refunded' || result.reason === 'notPurchased') {
      await updateDeviceState(context, { proUnlocked: false });
    }
    return result.reason;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return error.code === 'storeUnavailable' ? 'storeUnavailable' : 'timeout';
  }
}
