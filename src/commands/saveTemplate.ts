import { findEntity, saveEntities } from '../database/entities';
import { listUneditedFutureShifts } from '../database/rosterShifts';
import type { Template } from '../domain/records/template';
import { applyTemplateEdit, isBreakTooLong } from '../domain/roster/templateShift';
import type { AppContext } from '../services/services';
import { ensureWorkplace } from './ensureWorkplace';

export interface SaveTemplateInput {
  /** A null `workplaceId` means the default workplace, which is created if there is none. */
  template: Omit<Template, 'workplaceId'> & { workplaceId: string | null };
  /** The user's answer to `needsChoice`. */
  futureShifts?: 'update' | 'keep';
}

type SaveTemplateResult =
  { status: 'saved' } | { status: 'breakTooLong' } | { status: 'needsChoice'; shiftCount: number };

/** Saves nothing while the edit would change future unedited shifts and `futureShifts` is unset. */
export function saveTemplate(
  context: AppContext,
  { template, futureShifts }: SaveTemplateInput,
): Promise<SaveTemplateResult> {
  return context.database.write(async (writer) => {
    if (isBreakTooLong(template)) return { status: 'breakTooLong' };

    const workplaceId = template.workplaceId ?? (await ensureWorkplace(context, writer));
    const edited = { ...template, workplaceId };
    const stored = await findEntity(writer, 'Template', template.id);
    const shifts = await listUneditedFutureShifts(writer, writer.now, { templateId: template.id });
    const updatedShifts = stored ? applyTemplateEdit(shifts, stored, edited) : [];
    if (updatedShifts.length > 0 && futureShifts === undefined) {
      return { status: 'needsChoice', shiftCount: updatedShifts.length };
    }

    await saveEntities(writer, 'Template', [edited]);
    if (futureShifts === 'update') await saveEntities(writer, 'Shift', updatedShifts);
    return { status: 'saved' };
  });
}
