import { deleteEntities } from '../database/entities';
import type { EntitySet } from '../domain/records/recordTypes';
import type { AppContext } from '../services/services';

/** Deletes saved sessions, or discards unsaved ones. */
export function deleteSessions(
  { database }: AppContext,
  ids: readonly string[],
): Promise<EntitySet> {
  return database.write(async (writer) => ({
    Session: await deleteEntities(writer, 'Session', ids),
  }));
}
