import type { Writer } from '../database/database';
import { deleteEntities } from '../database/entities';
import { removeRecords, takeUnseenVersions } from '../database/syncRecords';
import { readSyncState } from '../database/syncState';

/**
 * Completes a full pull. A synced, unmodified record that the pull did not deliver was deleted
 * elsewhere, and its tombstone has been purged.
 */
export async function removeAbsentRecords(writer: Writer): Promise<void> {
  const absentVersions = await takeUnseenVersions(writer);
  if (absentVersions.length === 0) return;
  await removeRecords(
    writer,
    absentVersions.filter(({ isDirty }) => !isDirty),
  );

  // Unless a backup restored it, a dirty rotation stamped before the last sync has only extended
  // itself, which is not an edit. Its new tombstone makes this device remove the extension's shifts.
  const lastSyncedAt = (await readSyncState(writer)).lastSyncedAt ?? 0;
  const extendedRotationIds = absentVersions
    .filter(
      ({ type, updatedAt, restoredAt }) =>
        type === 'Rotation' && updatedAt < lastSyncedAt && restoredAt === null,
    )
    .map(({ id }) => id);
  await deleteEntities(writer, 'Rotation', extendedRotationIds);
}
