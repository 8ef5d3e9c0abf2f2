import { ApiError, type PullResponse } from '@shift-planner/protocol';
import { markAllRecordsUnseen, markRecordsSeen } from '../database/syncRecords';
import { readSyncState, writeSyncState } from '../database/syncState';
import type { SyncProgress } from '../domain/sync/syncState';
import { mergeRecords } from './mergeRecords';
import { removeAbsentRecords } from './removeAbsentRecords';
import type { SyncRun } from './syncRun';

/** The page and its cursor commit together, so an interrupted pull resumes without a gap. */
function storePage(run: SyncRun, page: PullResponse, progress: SyncProgress | null) {
  return run.write(async (writer) => {
    await mergeRecords(writer, page.records);
    await markRecordsSeen(writer, page.records);
    if (!page.hasMore) await removeAbsentRecords(writer);
    await writeSyncState(writer, { cursor: page.cursor, progress });
  });
}

async function pullPages(run: SyncRun): Promise<string> {
  let { cursor } = await run.read(readSyncState);
  let completedCount = 0;
  for (;;) {
    const page = await run.service.pull(cursor);
    // An unchanged cursor means an empty page, which is not worth a commit and a screen refresh.
    if (page.cursor === cursor) return cursor;
    completedCount += page.records.length;
    const totalCount = Math.max(page.accountRecordCount, completedCount);
    await storePage(run, page, page.hasMore ? { phase: 'pull', completedCount, totalCount } : null);
    if (!page.hasMore) return page.cursor;
    cursor = page.cursor;
  }
}

/** Pulls until the device is up to date, and returns the cursor. */
export async function pullChanges(run: SyncRun): Promise<string> {
  try {
    return await pullPages(run);
  } catch (error) {
    if (!(error instanceof ApiError) || error.restartCursor === undefined) throw error;
    const { restartCursor } = error;
    await run.write(async (writer) => {
      await markAllRecordsUnseen(writer);
      await writeSyncState(writer, { cursor: restartCursor });
    });
    return pullPages(run);
  }
}
