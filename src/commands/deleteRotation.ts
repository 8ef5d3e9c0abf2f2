import { deleteEntities } from '../database/entities';
import type { AppContext } from '../services/services';
import { deleteUneditedFutureShifts, type RotationRemoval } from './removeFutureShifts';

/** Past, edited and worked shifts stay. */
export function deleteRotation(
  { database }: AppContext,
  rotationId: string,
): Promise<RotationRemoval> {
  return database.write(async (writer) => ({
    previousRotations: await deleteEntities(writer, 'Rotation', [rotationId]),
    ...(await deleteUneditedFutureShifts(writer, rotationId)),
  }));
}
