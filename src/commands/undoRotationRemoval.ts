import { saveEntities } from '../database/entities';
import type { AppContext } from '../services/services';
import type { RotationRemoval } from './removeFutureShifts';
import { applyShiftReversal } from './revertShiftChange';

/** Undo for `removeFutureShifts`, `deleteRotation` and `removeWorkplaceShifts`. */
export function undoRotationRemoval(
  { database }: AppContext,
  removal: RotationRemoval,
): Promise<void> {
  return database.write(async (writer) => {
    await saveEntities(writer, 'Rotation', removal.previousRotations);
    await applyShiftReversal(writer, removal);
  });
}
