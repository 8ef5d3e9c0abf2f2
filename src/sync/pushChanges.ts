import { countBytes, PROTOCOL_LIMITS, type Envelope } from '@shift-planner/protocol';
import { findVersionsByKey, loadRecords } from '../database/records';
import { listDirtyKeys, markRecordsPushed, removeFromQuarantine } from '../database/syncRecords';
import { writeSyncState } from '../database/syncState';
import { encodeRecord } from '../domain/records/envelope';
import { RECORD_TYPES } from '../domain/records/recordTypes';
import type { SyncProgress } from '../domain/sync/syncState';
import { mergeRecords } from './mergeRecords';
import type { SyncRun } from './syncRun';

const { pushRecordCount, pushBytes, recordBytes } = PROTOCOL_LIMITS;

/** The rest of a request holds the cursor, the field names and one comma a record. */
const MAX_BATCH_BYTES = pushBytes - 1024;

/** A record above `recordBytes` is left out and stays dirty, so that it blocks no other record. */
function splitBySize(envelopes: readonly Envelope[]): Envelope[][] {
  const batches: Envelope[][] = [];
  let batchBytes = Infinity;
  for (const envelope of envelopes) {
    const byteCount = countBytes(JSON.stringify(envelope));
    if (byteCount > recordBytes) continue;
    if (batchBytes + byteCount > MAX_BATCH_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches.at(-1)?.push(envelope);
    batchBytes += byteCount;
  }
  return batches;
}

async function pushBatch(
  run: SyncRun,
  batch: Envelope[],
  cursor: string,
  progress: SyncProgress | null,
): Promise<string> {
  // The server compares only `updatedAt`, so an unsaved session could replace a Save that another
  // device pushed after this one's pull.
  const requiresCurrentCursor = batch.some(
    ({ type, data }) => type === 'Session' && data.state !== 'saved',
  );
  const response = await run.service.push(batch, cursor, { requiresCurrentCursor });
  await run.write(async (writer) => {
    await removeFromQuarantine(writer, batch);
    // The merge reads `restoredAt`, which `markRecordsPushed` clears.
    await mergeRecords(writer, response.records);
    await markRecordsPushed(writer, batch);
    await writeSyncState(writer, { cursor: response.cursor, progress });
  });
  return response.cursor;
}

/** Pushes the records that are dirty when it starts. */
export async function pushChanges(run: SyncRun, initialCursor: string): Promise<void> {
  const keys = await run.read(listDirtyKeys);
  // Parents first: a device that received new shifts before their restarted rotation would take
  // them for the shifts of a stopped rotation, and remove them.
  keys.sort(
    (first, second) => RECORD_TYPES.indexOf(first.type) - RECORD_TYPES.indexOf(second.type),
  );

  const totalCount = keys.length;
  let cursor = initialCursor;
  for (let startIndex = 0; startIndex < totalCount; startIndex += pushRecordCount) {
    const completedCount = startIndex + pushRecordCount;
    const progress: SyncProgress | null =
      completedCount < totalCount ? { phase: 'push', completedCount, totalCount } : null;
    const records = await run.read(async (reader) =>
      loadRecords(reader, await findVersionsByKey(reader, keys.slice(startIndex, completedCount))),
    );
    for (const batch of splitBySize(records.map(encodeRecord))) {
      cursor = await pushBatch(run, batch, cursor, progress);
    }
  }
}
