import { clearAllTables } from '../database/clearAllTables';
import { readSyncState, resetCursor, writeSyncState } from '../database/syncState';
import type { AppContext } from '../services/services';

/** Resumes a sync that a new epoch paused. The device then receives what the server now holds. */
export function resolveDataReset(
  { database }: AppContext,
  choice: 'upload' | 'remove',
): Promise<void> {
  return database.write(async (writer) => {
    if ((await readSyncState(writer)).failure !== 'dataReset') return;
    if (choice === 'remove') await clearAllTables(writer);
    await resetCursor(writer);
    await writeSyncState(writer, { nextRunAt: writer.now });
  });
}
