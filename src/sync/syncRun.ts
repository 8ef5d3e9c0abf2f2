import type { Database, Reader } from '../database/database';
import { readDeviceState } from '../database/deviceState';
import { readSyncState, writeSyncState } from '../database/syncState';
import type { Instant } from '../domain/time/instant';
import type { AppContext } from '../services/services';
import type { SyncService } from '../services/syncService';

export class SyncCancelledError extends Error {
  override name = 'SyncCancelledError';
}

/**
 * One sync. Once it is cancelled, `read` and `write` throw `SyncCancelledError`, so it stores no
 * late response and sends no further record.
 */
export interface SyncRun extends Pick<Database, 'read' | 'write'> {
  service: SyncService;
  startedAt: Instant;
}

/** Resolves with null while sync is off, locked or paused. Otherwise it cancels any earlier run. */
export async function startSyncRun(context: AppContext): Promise<SyncRun | null> {
  const { database } = context;
  const runId = context.createId();
  const startedAt = await database.write(async (writer) => {
    const { syncEnabled, proUnlocked } = await readDeviceState(writer);
    const { failure } = await readSyncState(writer);
    if (!syncEnabled || !proUnlocked || failure === 'dataReset') return null;
    await writeSyncState(writer, { runId, progress: null, nextRunAt: null });
    return writer.now;
  });
  if (startedAt === null) return null;

  function withCancellationCheck<Access extends Reader, Result>(
    callback: (access: Access) => Promise<Result>,
  ) {
    return async (access: Access) => {
      if ((await readSyncState(access)).runId !== runId) throw new SyncCancelledError();
      return callback(access);
    };
  }

  return {
    service: context.sync,
    startedAt,
    read: (callback) => database.read(withCancellationCheck(callback)),
    write: (callback) => database.write(withCancellationCheck(callback)),
  };
}
