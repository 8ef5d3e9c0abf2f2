import type { Instant } from '../time/instant';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../time/units';

/** `dataReset` pauses sync until the user decides. */
export type SyncFailure = 'unavailable' | 'dataReset' | 'unauthorized' | 'accountFull';

export interface SyncProgress {
  phase: 'pull' | 'push';
  completedCount: number;
  totalCount: number;
}

export interface SyncState {
  /** Null until the first pulled page. While it is null, every local record is dirty. */
  cursor: string | null;
  /** Identifies the sync in flight. Replacing it cancels that sync. */
  runId: string | null;
  /** Set only for a transfer of more than one request. */
  progress: SyncProgress | null;
  /** When the latest completed sync started. */
  lastSyncedAt: Instant | null;
  failure: SyncFailure | null;
  /** Consecutive failed syncs. */
  failureCount: number;
  /** When the sync task runs next without another trigger. */
  nextRunAt: Instant | null;
}

/** No sync in flight, none scheduled, and no failure. */
export const IDLE_SYNC_FIELDS = {
  runId: null,
  progress: null,
  failure: null,
  failureCount: 0,
  nextRunAt: null,
} satisfies Partial<SyncState>;

export const INITIAL_SYNC_STATE: SyncState = {
  ...IDLE_SYNC_FIELDS,
  cursor: null,
  lastSyncedAt: null,
};

const FIRST_RETRY_DELAY_MS = 5 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 15 * MS_PER_MINUTE;

export function getRetryDelayMs(failureCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}
