import { writeSyncState } from '../database/syncState';
import type { AppContext } from '../services/services';

/** Makes the sync task run now. It resolves without waiting for that run. */
export function requestSync({ database }: AppContext): Promise<void> {
  return database.write((writer) => writeSyncState(writer, { nextRunAt: writer.now }));
}
