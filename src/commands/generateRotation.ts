import type { Writer } from '../database/database';
import { deleteEntities, saveEntities } from '../database/entities';
import { listUneditedFutureShifts } from '../database/rosterShifts';
import type { Template } from '../domain/records/template';
import { validateCycle, type CycleErrorCode } from '../domain/roster/rotationCycle';
import { readGenerationPlan, type GenerationRequest } from '../queries/getGenerationPlan';
import type { AppContext } from '../services/services';
import { ensureWorkplace } from './ensureWorkplace';
import { fillVacatedDates } from './fillVacatedDates';

type GenerationResult =
  | { isValid: true; savedCount: number; deletedCount: number }
  | { isValid: false; code: CycleErrorCode };

/** A starter template has no workplace until it is saved. */
async function saveNewTemplates(context: AppContext, writer: Writer, templates: Template[]) {
  if (templates.length === 0) return;
  const workplaceId = await ensureWorkplace(context, writer);
  await saveEntities(
    writer,
    'Template',
    templates.map((template) => ({ ...template, workplaceId })),
  );
}

/** Saves a new or edited rotation and brings its future unedited shifts in line with it. */
export function generateRotation(
  context: AppContext,
  { name, ...request }: GenerationRequest & { name: string },
): Promise<GenerationResult> {
  return context.database.write(async (writer) => {
    const code = validateCycle(request.rotation);
    if (code) return { isValid: false, code };

    await saveNewTemplates(context, writer, request.newTemplates);
    const { shiftsToSave, shiftIdsToDelete, lastGeneratedDate } = await readGenerationPlan(
      writer,
      { ...request, newTemplates: [] },
      writer.now,
    );
    const previousShifts = await listUneditedFutureShifts(writer, writer.now, {
      rotationId: request.rotation.id,
    });
    await saveEntities(writer, 'Rotation', [{ ...request.rotation, name, lastGeneratedDate }]);
    await saveEntities(writer, 'Shift', shiftsToSave);
    await deleteEntities(writer, 'Shift', shiftIdsToDelete);
    await fillVacatedDates(writer, previousShifts);
    return {
      isValid: true,
      savedCount: shiftsToSave.length,
      deletedCount: shiftIdsToDelete.length,
    };
  });
}
