import type { RecordType } from '../domain/records/recordTypes';
import type { Reader } from './database';
import { findVersionsByKey } from './records';

/** The versions of `ids` by id, tombstones included. An id that was never stored has none. */
export async function findVersions(reader: Reader, type: RecordType, ids: readonly string[]) {
  const versions = await findVersionsByKey(
    reader,
    ids.map((id) => ({ type, id })),
  );
  return new Map(versions.map((version) => [version.id, version]));
}
