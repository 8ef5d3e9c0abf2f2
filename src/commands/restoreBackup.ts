import { getRecordKey } from '@shift-planner/protocol';
import type { Writer } from '../database/database';
import {
  findVersionsByKey,
  indexByRecordKey,
  loadRecords,
  storeRecords,
} from '../database/records';
import type { Backup } from '../domain/backup/backupFile';
import { processInChunks, type ProgressListener } from '../domain/progress';
import type { DecodedRecord } from '../domain/records/envelope';
import { hasSavePrecedence } from '../domain/sync/resolveConflict';
import type { AppContext } from '../services/services';

async function selectRestoredRecords(
  writer: Writer,
  records: DecodedRecord[],
): Promise<DecodedRecord[]> {
  const versions = await findVersionsByKey(writer, records);
  const localVersions = indexByRecordKey(versions);
  const sessionVersions = versions.filter(({ type }) => type === 'Session');
  const localSessions = indexByRecordKey(await loadRecords(writer, sessionVersions));

  return records.flatMap((record) => {
    const key = getRecordKey(record);
    const local = localVersions.get(key);
    if (!local) return record;
    const localSession = localSessions.get(key);
    // The record returns as a new edit, so that the server's copy of `local` does not win.
    if (local.isDeleted || (localSession && hasSavePrecedence(record, localSession))) {
      return { ...record, updatedAt: Math.max(writer.now, local.updatedAt + 1) };
    }
    if (localSession && hasSavePrecedence(localSession, record)) return [];
    return record.updatedAt > local.updatedAt ? record : [];
  });
}

interface RestoreInput {
  backup: Backup;
  onProgress?: ProgressListener;
}

/** Adds what is missing or deleted here, and replaces what is older. It never deletes. */
export function restoreBackup(
  { database }: AppContext,
  { backup, onProgress }: RestoreInput,
): Promise<{ restoredCount: number }> {
  return database.write(async (writer) => {
    let restoredCount = 0;
    async function restoreChunk(chunk: DecodedRecord[]) {
      const records = await selectRestoredRecords(writer, chunk);
      await storeRecords(writer, records, { isDirty: true, restoredAt: writer.now });
      restoredCount += records.length;
    }
    await processInChunks(backup.records, restoreChunk, onProgress);
    return { restoredCount };
  });
}
