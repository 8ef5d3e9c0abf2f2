import { INITIAL_SYNC_STATE, type SyncState } from '../domain/sync/syncState';
import type { Reader, Writer } from './database';
import { recordVersions } from './schema/recordVersions';
import { quarantinedRecords, syncStates, unseenRecords } from './schema/sync';

const ROW_ID = 1;

export async function readSyncState(reader: Reader): Promise<SyncState> {
  const [row] = await reader.orm.select().from(syncStates);
  return { ...INITIAL_SYNC_STATE, ...row?.state };
}

export async function writeSyncState(writer: Writer, changes: Partial<SyncState>): Promise<void> {
  const state = { ...(await readSyncState(writer)), ...changes };
  await writer.orm
    .insert(syncStates)
    .values({ id: ROW_ID, state })
    .onConflictDoUpdate({ target: syncStates.id, set: { state } });
  writer.changedTopics.add('syncState');
}

/**
 * Cancels a sync in flight and discards all that is known about the server's copy. Every record
 * becomes dirty, so that the next sync uploads whatever the server lacks.
 */
export async function resetCursor(writer: Writer): Promise<void> {
  for (const table of [syncStates, quarantinedRecords, unseenRecords]) {
    await writer.orm.delete(table);
  }
  await writer.orm.update(recordVersions).set({ isDirty: true });
  writer.changedTopics.add('syncState');
}
