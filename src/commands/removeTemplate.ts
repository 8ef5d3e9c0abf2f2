import { deleteEntities, findEntities, saveEntities } from '../database/entities';
import { isTemplateInUse } from '../database/rosterShifts';
import type { EntitySet } from '../domain/records/recordTypes';
import type { AppContext } from '../services/services';

/** A template in use is archived instead of deleted, so that its shifts keep their name and colour. */
export function removeTemplate(
  { database }: AppContext,
  id: string,
): Promise<{ outcome: 'archived' | 'deleted'; previous: EntitySet }> {
  return database.write(async (writer) => {
    if (!(await isTemplateInUse(writer, id))) {
      const deleted = await deleteEntities(writer, 'Template', [id]);
      return { outcome: 'deleted', previous: { Template: deleted } };
    }
    const templates = await findEntities(writer, 'Template', [id]);
    await saveEntities(
      writer,
      'Template',
      templates.map((template) => ({ ...template, archived: true })),
    );
    return { outcome: 'archived', previous: { Template: templates } };
  });
}
