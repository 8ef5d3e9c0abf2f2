import { ApiError, type ErrorCode } from '@shift-planner/protocol';
import type { Writer } from '../database/database';
import { writeDeviceState } from '../database/deviceState';
import { readSyncState, writeSyncState } from '../database/syncState';
import { getRetryDelayMs, IDLE_SYNC_FIELDS, type SyncFailure } from '../domain/sync/syncState';

const FAILURES_BY_CODE: Partial<Record<ErrorCode, SyncFailure>> = {
  epochChanged: 'dataReset',
  invalidCursor: 'dataReset',
  unauthorized: 'unauthorized',
  accountFull: 'accountFull',
};

/** Ends the sync in flight with `error`. Of all errors, only a confirmed refund locks Pro. */
export async function recordFailure(writer: Writer, error: unknown): Promise<void> {
  const code = error instanceof ApiError ? error.code : 'internalError';
  if (code === 'entitlementRevoked') {
    await writeDeviceState(writer, { proUnlocked: false });
    await writeSyncState(writer, IDLE_SYNC_FIELDS);
    return;
  }
  if (code === 'cursorBehind') {
    await writeSyncState(writer, { ...IDLE_SYNC_FIELDS, nextRunAt: writer.now });
    return;
  }
  const failure = FAILURES_BY_CODE[code] ?? 'unavailable';
  const failureCount = (await readSyncState(writer)).failureCount + 1;
  // The entitlement task replaces an unknown token by itself, so that failure is retried too.
  const isTransient = failure === 'unavailable' || failure === 'unauthorized';
  const nextRunAt = isTransient ? writer.now + getRetryDelayMs(failureCount) : null;
  await writeSyncState(writer, { ...IDLE_SYNC_FIELDS, failure, failureCount, nextRunAt });
}
