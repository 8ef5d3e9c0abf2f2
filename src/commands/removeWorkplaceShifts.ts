import { deleteEntities, listEntities, saveEntities } from '../database/entities';
import { listFutureWorkplaceShifts } from '../database/rosterShifts';
import type { Rotation } from '../domain/records/rotation';
import type { AppContext } from '../services/services';
import type { RotationRemoval } from './removeFutureShifts';

/** A rotation that would have no shift left keeps its cycle and is stopped instead. */
function removeTemplates(rotation: Rotation, templateIds: (string | null)[]): Rotation {
  const days = rotation.days.map((id) => (templateIds.includes(id) ? null : id));
  return days.every((id) => id === null)
    ? { ...rotation, lastGeneratedDate: null }
    : { ...rotation, days };
}

/** Deletes a workplace's future shifts, edited ones too, and its days in each running rotation. */
export function removeWorkplaceShifts(
  { database }: AppContext,
  workplaceId: string,
): Promise<RotationRemoval> {
  return database.write(async (writer) => {
    const templateIds = (await listEntities(writer, 'Template'))
      .filter((template) => template.workplaceId === workplaceId)
      .map(({ id }) => id);
    const previousRotations = (await listEntities(writer, 'Rotation')).filter(
      ({ days, lastGeneratedDate }) =>
        lastGeneratedDate !== null && templateIds.some((id) => days.includes(id)),
    );
    await saveEntities(
      writer,
      'Rotation',
      previousRotations.map((rotation) => removeTemplates(rotation, templateIds)),
    );
    const removedShifts = await listFutureWorkplaceShifts(writer, writer.now, workplaceId);
    await deleteEntities(
      writer,
      'Shift',
      removedShifts.map(({ id }) => id),
    );
    return { previousRotations, removedShifts, addedShifts: [] };
  });
}
