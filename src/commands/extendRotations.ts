import type { Writer } from '../database/database';
import { listEntities, saveEntities } from '../database/entities';
import { listConflictingShifts } from '../database/rosterShifts';
import { readSettings } from '../database/settings';
import { findVersions } from '../database/versions';
import type { Rotation } from '../domain/records/rotation';
import { listRotationShifts, planGeneration } from '../domain/roster/planGeneration';
import { getGenerationRange, hasMissingTemplate } from '../domain/roster/rotationCycle';
import { addDays } from '../domain/time/localDate';
import { toLocalDate } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';

async function extendRotation(writer: Writer, rotation: Rotation): Promise<void> {
  const today = toLocalDate(writer.now, rotation.timezone);
  const { toDate } = getGenerationRange(rotation, today, false);
  if (rotation.lastGeneratedDate === null || rotation.lastGeneratedDate >= toDate) return;
  const templates = await listEntities(writer, 'Template');
  // Advancing `lastGeneratedDate` now would skip the missing template's days permanently.
  if (hasMissingTemplate(rotation, templates)) return;

  const range = { fromDate: addDays(rotation.lastGeneratedDate, 1), toDate };
  const { defaultReminderMin } = await readSettings(writer);
  const candidates = listRotationShifts(rotation, range, templates, defaultReminderMin);
  const shiftVersions = await findVersions(
    writer,
    'Shift',
    candidates.map(({ id }) => id),
  );
  const { shiftsToSave } = planGeneration({
    candidates,
    storedShifts: await listConflictingShifts(writer, candidates),
    replaceableShifts: [],
    wasDeleted: ({ id }) => shiftVersions.has(id),
  });

  // This stamp loses to any later edit or deletion by the user, on any device.
  const rotationVersions = await findVersions(writer, 'Rotation', [rotation.id]);
  const updatedAt = (rotationVersions.get(rotation.id)?.updatedAt ?? 0) + 1;
  await saveEntities(writer, 'Rotation', [{ ...rotation, lastGeneratedDate: toDate }], updatedAt);
  await saveEntities(writer, 'Shift', shiftsToSave, updatedAt);
}

/** Keeps each rotation that is not stopped generated 12 months ahead. */
export function extendRotations({ database }: AppContext): Promise<void> {
  return database.write(async (writer) => {
    for (const rotation of await listEntities(writer, 'Rotation')) {
      await extendRotation(writer, rotation);
    }
  });
}
