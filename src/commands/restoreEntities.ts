import { findEntities, saveEntitySet } from '../database/entities';
import type { EntitySet } from '../domain/records/recordTypes';
import type { AppContext } from '../services/services';

/**
 * Undo: stores `entitySet` again as a new edit, so that it has precedence over its tombstones. An
 * unsaved session does not replace the saved version that a sync has delivered in the meantime.
 */
export function restoreEntities({ database }: AppContext, entitySet: EntitySet): Promise<void> {
  return database.write(async (writer) => {
    const sessions = entitySet.Session ?? [];
    const unsavedIds = sessions.filter(({ state }) => state !== 'saved').map(({ id }) => id);
    const storedSessions = await findEntities(writer, 'Session', unsavedIds);
    const supersededIds = new Set(
      storedSessions.filter(({ state }) => state === 'saved').map(({ id }) => id),
    );
    await saveEntitySet(writer, {
      ...entitySet,
      Session: sessions.filter(({ id }) => !supersededIds.has(id)),
    });
  });
}
