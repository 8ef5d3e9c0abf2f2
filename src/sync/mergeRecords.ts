import { getRecordKey, type Envelope } from '@shift-planner/protocol';
import type { Writer } from '../database/database';
import {
  findVersionsByKey,
  indexByRecordKey,
  loadRecords,
  storeRecords,
} from '../database/records';
import { addToQuarantine, removeFromQuarantine } from '../database/syncRecords';
import { decodeRecord, type DecodedRecord } from '../domain/records/envelope';
import { resolveConflict } from '../domain/sync/resolveConflict';

function decodeRecords(envelopes: readonly Envelope[]) {
  const remoteRecords: DecodedRecord[] = [];
  const invalidEnvelopes: Envelope[] = [];
  for (const envelope of envelopes) {
    const result = decodeRecord(envelope);
    if (result.isValid) remoteRecords.push(result.record);
    // The tombstone of an unknown type only removes that record from the quarantine.
    else if (!envelope.deleted) invalidEnvelopes.push(envelope);
  }
  return { remoteRecords, invalidEnvelopes };
}

/** Merges up to one page of the server's records. A local version that wins becomes dirty. */
export async function mergeRecords(writer: Writer, envelopes: readonly Envelope[]): Promise<void> {
  if (envelopes.length === 0) return;
  const { remoteRecords, invalidEnvelopes } = decodeRecords(envelopes);
  await removeFromQuarantine(writer, envelopes);
  await addToQuarantine(writer, invalidEnvelopes);

  const localVersions = await findVersionsByKey(writer, remoteRecords);
  const localVersionsByKey = indexByRecordKey(localVersions);
  const localRecordsByKey = indexByRecordKey(await loadRecords(writer, localVersions));
  const remoteWinners: DecodedRecord[] = [];
  const localWinners: DecodedRecord[] = [];
  for (const remote of remoteRecords) {
    const key = getRecordKey(remote);
    const local = localRecordsByKey.get(key);
    const version = localVersionsByKey.get(key);
    const winner = local && version ? resolveConflict(local, remote, version) : remote;
    (winner === remote ? remoteWinners : localWinners).push(winner);
  }
  await storeRecords(writer, remoteWinners, { isDirty: false });
  await storeRecords(writer, localWinners, { isDirty: true });
}
