import { ApiError } from '@shift-planner/protocol';
import { removeStoppedRotationShifts } from '../commands/removeStoppedRotationShifts';
import { writeSyncState } from '../database/syncState';
import { IDLE_SYNC_FIELDS } from '../domain/sync/syncState';
import type { AppContext } from '../services/services';
import { pullChanges } from './pullChanges';
import { purgeTombstones } from './purgeTombstones';
import { pushChanges } from './pushChanges';
import { recordFailure } from './recordFailure';
import { releaseQuarantine } from './releaseQuarantine';
import { startSyncRun, SyncCancelledError, type SyncRun } from './syncRun';

async function runPhases(context: AppContext, run: SyncRun): Promise<void> {
  try {
    await releaseQuarantine(run);
    const cursor = await pullChanges(run);
    await run.write(removeStoppedRotationShifts);
    await pushChanges(run, cursor);
    await run.write((writer) =>
      writeSyncState(writer, { ...IDLE_SYNC_FIELDS, lastSyncedAt: run.startedAt }),
    );
  } catch (error) {
    await run.write((writer) => recordFailure(writer, error));
    if (!(error instanceof ApiError)) throw error;
  }
}

/**
 * Syncs once if sync is on, and purges old tombstones either way. A refusal or an unreachable
 * server ends up in the sync state; only an unexpected error rejects.
 */
export async function synchronizeRecords(context: AppContext): Promise<void> {
  const run = await startSyncRun(context);
  try {
    if (run) await runPhases(context, run);
  } catch (error) {
    if (!(error instanceof SyncCancelledError)) throw error;
  }
  await purgeTombstones(context);
}
