import { listEntities, saveEntities } from '../database/entities';
import type { Template } from '../domain/records/template';
import { listActiveTemplates } from '../domain/roster/listActiveTemplates';
import { createStarterTemplate, OFFERED_STARTER_KINDS } from '../domain/roster/starterTemplates';
import { t } from '../i18n/translate';
import type { AppContext } from '../services/services';
import { ensureWorkplace } from './ensureWorkplace';

/** Creates Day, Evening and Night unless an active template exists, and returns the active ones. */
export function addStarterTemplates(context: AppContext): Promise<Template[]> {
  return context.database.write(async (writer) => {
    const activeTemplates = listActiveTemplates({
      templates: await listEntities(writer, 'Template'),
      workplaces: await listEntities(writer, 'Workplace'),
    });
    if (activeTemplates.length > 0) return activeTemplates;

    const workplaceId = await ensureWorkplace(context, writer);
    const templates = OFFERED_STARTER_KINDS.map((kind) =>
      createStarterTemplate(kind, {
        id: context.createId(),
        name: t(`templates.starters.${kind}`),
        workplaceId,
      }),
    );
    await saveEntities(writer, 'Template', templates);
    return templates;
  });
}
