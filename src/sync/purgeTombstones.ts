import { PROTOCOL_LIMITS } from '@shift-planner/protocol';
import { readDeviceState } from '../database/deviceState';
import { deleteTombstones } from '../database/syncRecords';
import { readSyncState } from '../database/syncState';
import { MS_PER_DAY } from '../domain/time/units';
import type { AppContext } from '../services/services';

const RETENTION_MS = PROTOCOL_LIMITS.tombstoneRetentionDays * MS_PER_DAY;

/** A tombstone that was never pushed is kept for as long as the server may hold its record. */
export function purgeTombstones({ database }: AppContext): Promise<void> {
  return database.write(async (writer) => {
    const { syncEnabled } = await readDeviceState(writer);
    const { cursor } = await readSyncState(writer);
    await deleteTombstones(writer, {
      cutoff: writer.now - RETENTION_MS,
      includesDirty: !syncEnabled && cursor === null,
    });
  });
}
