import { deleteEntities } from '../database/entities';
import type { EntitySet } from '../domain/records/recordTypes';
import type { AppContext } from '../services/services';

/** A linked session stays and keeps its `shiftId`, so that Undo also restores the link. */
export function deleteShift({ database }: AppContext, id: string): Promise<EntitySet> {
  return database.write(async (writer) => ({ Shift: await deleteEntities(writer, 'Shift', [id]) }));
}
