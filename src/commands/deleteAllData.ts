import { clearAllTables } from '../database/clearAllTables';
import { writeDeviceState } from '../database/deviceState';
import type { AppContext } from '../services/services';
import { eraseServerCopy } from './eraseServerCopy';

export type DeletionScope = 'device' | 'everywhere';

/**
 * Removes every record without tombstones, resets sync and turns it off, and keeps the purchase.
 * The tasks then clear the reminders and the widgets. With `everywhere`, the device is left as it
 * is unless the server has erased its copy.
 */
export async function deleteAllData(
  context: AppContext,
  scope: DeletionScope,
): Promise<'deleted' | 'serverUnavailable'> {
  if (scope === 'everywhere' && (await eraseServerCopy(context)) === 'unavailable')
    return 'serverUnavailable';
  await context.database.write(async (writer) => {
    await clearAllTables(writer);
    await writeDeviceState(writer, { syncEnabled: false, lastBackupAt: null });
  });
  return 'deleted';
}
