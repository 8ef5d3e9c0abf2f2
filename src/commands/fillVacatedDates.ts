import type { Writer } from '../database/database';
import { listEntities, saveEntities } from '../database/entities';
import { listConflictingShifts } from '../database/rosterShifts';
import { readSettings } from '../database/settings';
import type { Shift } from '../domain/records/shift';
import {
  getDuplicateKey,
  listRotationShifts,
  planGeneration,
} from '../domain/roster/planGeneration';

/**
 * A rotation leaves out a date that already has a shift of the same template. This generates and
 * returns the shifts that were left out for one of `previousShifts` that is now deleted or changed.
 * `previousShifts` belong to one rotation, and are in date order.
 */
export async function fillVacatedDates(
  writer: Writer,
  previousShifts: readonly Shift[],
): Promise<Shift[]> {
  const [first] = previousShifts;
  if (!first) return [];
  const previousKeys = new Set(previousShifts.map(getDuplicateKey));
  const templates = await listEntities(writer, 'Template');
  const { defaultReminderMin } = await readSettings(writer);
  const addedShifts: Shift[] = [];

  for (const rotation of await listEntities(writer, 'Rotation')) {
    if (rotation.id === first.rotationId || rotation.lastGeneratedDate === null) continue;
    const range = { fromDate: first.date, toDate: rotation.lastGeneratedDate };
    const candidates = listRotationShifts(rotation, range, templates, defaultReminderMin).filter(
      (candidate) => previousKeys.has(getDuplicateKey(candidate)),
    );
    const { shiftsToSave } = planGeneration({
      candidates,
      storedShifts: await listConflictingShifts(writer, candidates),
      replaceableShifts: [],
      wasDeleted: () => false,
    });
    await saveEntities(writer, 'Shift', shiftsToSave);
    addedShifts.push(...shiftsToSave);
  }
  return addedShifts;
}
