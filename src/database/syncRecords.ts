import { getRecordKey, type Envelope } from '@shift-planner/protocol';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { RECORD_TYPES } from '../domain/records/recordTypes';
import type { Instant } from '../domain/time/instant';
import type { Reader, Writer } from './database';
import { deleteEntityRows } from './entityRows';
import { matchKeys, matchRows } from './matchRows';
import type { RecordKey, RecordVersion } from './records';
import { recordVersions } from './schema/recordVersions';
import { quarantinedRecords, unseenRecords } from './schema/sync';

// A function that takes envelopes takes at most one page of them, 500.

const KEY_COLUMNS = { type: recordVersions.type, id: recordVersions.id };

export function countDirtyRecords(reader: Reader): Promise<number> {
  return reader.orm.$count(recordVersions, eq(recordVersions.isDirty, true));
}

export function listDirtyKeys(reader: Reader): Promise<RecordKey[]> {
  return reader.orm
    .select(KEY_COLUMNS)
    .from(recordVersions)
    .where(eq(recordVersions.isDirty, true));
}

/** A record that was edited after it was read for the push has another stamp, and stays dirty. */
export async function markRecordsPushed(writer: Writer, records: readonly Envelope[]) {
  const columns = [recordVersions.type, recordVersions.id, recordVersions.updatedAt];
  const rows = records.map(({ type, id, updatedAt }) => [type, id, Date.parse(updatedAt)]);
  await writer.orm
    .update(recordVersions)
    .set({ isDirty: false, restoredAt: null })
    .where(matchRows(columns, rows));
}

export async function deleteTombstones(
  writer: Writer,
  { cutoff, includesDirty }: { cutoff: Instant; includesDirty: boolean },
) {
  await writer.orm
    .delete(recordVersions)
    .where(
      and(
        eq(recordVersions.isDeleted, true),
        lte(recordVersions.updatedAt, cutoff),
        includesDirty ? undefined : eq(recordVersions.isDirty, false),
      ),
    );
}

/** Removes the records outright, and leaves no tombstone. */
export async function removeRecords(writer: Writer, keys: readonly RecordKey[]) {
  for (const type of RECORD_TYPES) {
    const ids = keys.filter((key) => key.type === type).map(({ id }) => id);
    await deleteEntityRows(writer, type, ids);
  }
  await writer.orm.delete(recordVersions).where(matchKeys(recordVersions, keys));
}

export async function listQuarantinedRecords(reader: Reader): Promise<Envelope[]> {
  return (await reader.orm.select().from(quarantinedRecords)).map(({ envelope }) => envelope);
}

export async function addToQuarantine(writer: Writer, envelopes: readonly Envelope[]) {
  if (envelopes.length === 0) return;
  await writer.orm
    .insert(quarantinedRecords)
    .values(envelopes.map((envelope) => ({ key: getRecordKey(envelope), envelope })));
}

export async function removeFromQuarantine(writer: Writer, envelopes: readonly Envelope[]) {
  await writer.orm
    .delete(quarantinedRecords)
    .where(inArray(quarantinedRecords.key, envelopes.map(getRecordKey)));
}

/** Prepares a full pull, which also delivers again each quarantined record that still exists. */
export async function markAllRecordsUnseen(writer: Writer) {
  await writer.orm.delete(quarantinedRecords);
  await writer.orm.delete(unseenRecords);
  await writer.orm
    .insert(unseenRecords)
    .select(writer.orm.select(KEY_COLUMNS).from(recordVersions));
}

export async function markRecordsSeen(writer: Writer, envelopes: readonly Envelope[]) {
  await writer.orm.delete(unseenRecords).where(matchKeys(unseenRecords, envelopes));
}

/** Returns the records that the full pull did not deliver, and empties that list. */
export async function takeUnseenVersions(writer: Writer): Promise<RecordVersion[]> {
  const unseenKeys = writer.orm.select().from(unseenRecords);
  const versions = await writer.orm
    .select()
    .from(recordVersions)
    .where(sql`(${recordVersions.type}, ${recordVersions.id}) in ${unseenKeys}`);
  await writer.orm.delete(unseenRecords);
  return versions;
}
