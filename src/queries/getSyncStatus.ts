import { readDeviceState } from '../database/deviceState';
import { countDirtyRecords } from '../database/syncRecords';
import { readSyncState } from '../database/syncState';
import type { SyncFailure, SyncProgress } from '../domain/sync/syncState';
import type { Instant } from '../domain/time/instant';
import type { AppContext } from '../services/services';

export interface FailedSyncStatus {
  kind: SyncFailure;
  pendingCount: number;
  /** The failure stands until a retry succeeds or reports progress. */
  isRetrying: boolean;
}

export type SyncStatus =
  | { kind: 'off'; hasServerCopy: boolean }
  | { kind: 'syncing'; progress: SyncProgress | null }
  | { kind: 'synced'; lastSyncedAt: Instant }
  | { kind: 'waiting'; pendingCount: number }
  | FailedSyncStatus;

/** The one query that is refreshed when only the sync state has changed. */
export const SYNC_STATUS_QUERY_KEY = ['syncStatus'];

export function getSyncStatus({ database }: AppContext): Promise<SyncStatus> {
  return database.read(async (reader) => {
    const { syncEnabled, proUnlocked } = await readDeviceState(reader);
    const { cursor, runId, progress, failure, lastSyncedAt } = await readSyncState(reader);
    if (!syncEnabled || !proUnlocked) return { kind: 'off', hasServerCopy: cursor !== null };
    const isRunning = runId !== null;
    if (isRunning && (progress || !failure)) return { kind: 'syncing', progress };

    const pendingCount = await countDirtyRecords(reader);
    if (failure) return { kind: failure, pendingCount, isRetrying: isRunning };
    // The task is about to start the first sync.
    if (lastSyncedAt === null) return { kind: 'syncing', progress: null };
    return pendingCount > 0 ? { kind: 'waiting', pendingCount } : { kind: 'synced', lastSyncedAt };
  });
}
