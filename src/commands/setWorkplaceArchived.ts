import { findEntity, saveEntities } from '../database/entities';
import type { Workplace } from '../domain/records/workplace';
import type { AppContext } from '../services/services';

export function setWorkplaceArchived(
  { database }: AppContext,
  { id, archived }: Pick<Workplace, 'id' | 'archived'>,
): Promise<void> {
  return database.write(async (writer) => {
    const workplace = await findEntity(writer, 'Workplace', id);
    if (workplace) await saveEntities(writer, 'Workplace', [{ ...workplace, archived }]);
  });
}
