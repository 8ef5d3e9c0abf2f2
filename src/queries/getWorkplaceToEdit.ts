import { listEntities } from '../database/entities';
import { hasPricedWork } from '../database/workplaceUsage';
import { WORKPLACE_DEFAULTS, type Workplace } from '../domain/records/workplace';
import { findById } from '../domain/referenceData';
import { pickUnusedColour } from '../domain/roster/pickUnusedColour';
import { SHIFT_COLOURS } from '../domain/shiftColours';
import { t } from '../i18n/translate';
import type { AppContext } from '../services/services';

export interface WorkplaceToEdit {
  workplace: Workplace;
  isNew: boolean;
  hasPricedWork: boolean;
}

/** The first has the default name, so that a new user only types a rate. */
function createWorkplace(context: AppContext, others: Workplace[]): Workplace {
  const { indigo, teal } = SHIFT_COLOURS;
  return {
    ...WORKPLACE_DEFAULTS,
    id: context.createId(),
    name: others.length === 0 ? t('common.defaultWorkplaceName') : '',
    colour: pickUnusedColour(others, [indigo.light, teal.light]),
    currency: others.at(-1)?.currency ?? context.locale.getLocale().currency,
  };
}

/** The `id` "new" gives an unsaved workplace. Null means that no workplace has `id`. */
export function getWorkplaceToEdit(
  context: AppContext,
  id: string,
): Promise<WorkplaceToEdit | null> {
  return context.database.read(async (reader) => {
    const workplaces = await listEntities(reader, 'Workplace');
    if (id === 'new') {
      return { workplace: createWorkplace(context, workplaces), isNew: true, hasPricedWork: false };
    }
    const workplace = findById(workplaces, id);
    if (!workplace) return null;
    return { workplace, isNew: false, hasPricedWork: await hasPricedWork(reader, id) };
  });
}
