import { saveEntitySet } from '../database/entities';
import type { EntitySet } from '../domain/records/recordTypes';
import type { AppContext } from '../services/services';

/** Undo: stores `entitySet` again as a new edit, so that it has precedence over its tombstones. */
export function restoreEntities({ database }: AppContext, entitySet: EntitySet): Promise<void> {
  return database.write((writer) => saveEntitySet(writer, entitySet));
}
