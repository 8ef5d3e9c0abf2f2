import type { Writer } from '../database/database';
import { deleteEntities, findEntities, saveEntities } from '../database/entities';
import { listUneditedFutureShifts } from '../database/rosterShifts';
import type { Rotation } from '../domain/records/rotation';
import type { ShiftChange } from '../domain/shifts/shiftChange';
import type { AppContext } from '../services/services';
import { fillVacatedDates } from './fillVacatedDates';

/** What `undoRotationRemoval` reverses. `addedShifts` belong to other rotations. */
export interface RotationRemoval extends ShiftChange {
  previousRotations: Rotation[];
}

export async function deleteUneditedFutureShifts(
  writer: Writer,
  rotationId: string,
): Promise<ShiftChange> {
  const removedShifts = await listUneditedFutureShifts(writer, writer.now, { rotationId });
  await deleteEntities(
    writer,
    'Shift',
    removedShifts.map(({ id }) => id),
  );
  return { removedShifts, addedShifts: await fillVacatedDates(writer, removedShifts) };
}

/** Also stops the rotation from extending itself, until the user generates again. */
export function removeFutureShifts(
  { database }: AppContext,
  rotationId: string,
): Promise<RotationRemoval> {
  return database.write(async (writer) => {
    const rotations = await findEntities(writer, 'Rotation', [rotationId]);
    await saveEntities(
      writer,
      'Rotation',
      rotations.map((rotation) => ({ ...rotation, lastGeneratedDate: null })),
    );
    return {
      previousRotations: rotations,
      ...(await deleteUneditedFutureShifts(writer, rotationId)),
    };
  });
}
