import { writeDeviceState } from '../database/deviceState';
import { writeSyncState } from '../database/syncState';
import { IDLE_SYNC_FIELDS } from '../domain/sync/syncState';
import type { AppContext } from '../services/services';

/** Cancels a sync in flight. The cursor is kept, so that sync later resumes where it stopped. */
export function setSyncEnabled({ database }: AppContext, syncEnabled: boolean): Promise<void> {
  return database.write(async (writer) => {
    await writeDeviceState(writer, { syncEnabled });
    await writeSyncState(writer, IDLE_SYNC_FIELDS);
  });
}
