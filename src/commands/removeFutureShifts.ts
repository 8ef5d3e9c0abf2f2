import type { Writer } from '../database/database';
import { deleteEntities, findEntities, saveEntities } from '../database/entities';
import { listUneditedFutureShifts } from '../database/rosterShifts';
import type { EntitySet } from '../domain/records/recordTypes';
import type { AppContext } from '../services/services';

/** The rotation and its deleted shifts as they were, for Undo. */
export type RotationRemoval = Required<Pick<EntitySet, 'Rotation' | 'Shift'>>;

export async function deleteUneditedFutureShifts(writer: Writer, rotationId: string) {
  const shifts = await listUneditedFutureShifts(writer, writer.now, { rotationId });
  return deleteEntities(
    writer,
    'Shift',
    shifts.map(({ id }) => id),
  );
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
    return { Rotation: rotations, Shift: await deleteUneditedFutureShifts(writer, rotationId) };
  });
}
