import { deleteEntities } from '../database/entities';
import type { EntitySet } from '../domain/records/recordTypes';
import type { AppContext } from '../services/services';

export function deleteLeaves({ database }: AppContext, ids: string[]): Promise<EntitySet> {
  return database.write(async (writer) => ({ Leave: await deleteEntities(writer, 'Leave', ids) }));
}
