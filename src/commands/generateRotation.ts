import { deleteEntities, saveEntities } from '../database/entities';
import { listUneditedFutureShifts } from '../database/rosterShifts';
import { validateCycle, type CycleErrorCode } from '../domain/roster/rotationCycle';
import { readGenerationPlan, type GenerationRequest } from '../queries/getGenerationPlan';
import type { AppContext } from '../services/services';
import { ensureWorkplace } from './ensureWorkplace';
import { fillVacatedDates } from './fillVacatedDates';

type GenerationResult =
  | { isValid: true; savedCount: number; deletedCount: number }
  | { isValid: false; code: CycleErrorCode };

interface GenerationInput extends GenerationRequest {
  name: string;
  /** Replaces `workplaceId` in `newTemplates`. Without it, they get the default workplace. */
  newTemplateWorkplaceId?: string | null;
}

/** Saves a new or edited rotation, and updates its future unedited shifts to match. */
export function generateRotation(
  context: AppContext,
  { name, newTemplateWorkplaceId, ...request }: GenerationInput,
): Promise<GenerationResult> {
  return context.database.write(async (writer) => {
    const code = validateCycle(request.rotation);
    if (code) return { isValid: false, code };

    if (request.newTemplates.length > 0) {
      const workplaceId = newTemplateWorkplaceId ?? (await ensureWorkplace(context, writer));
      const templates = request.newTemplates.map((template) => ({ ...template, workplaceId }));
      await saveEntities(writer, 'Template', templates);
    }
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
