import { deleteEntities, saveEntities } from '../database/entities';
import type { ShiftChange } from '../domain/shifts/shiftChange';
import type { AppContext } from '../services/services';

/** Undo for a command that adds or removes shifts. */
export function revertShiftChange({ database }: AppContext, change: ShiftChange): Promise<void> {
  return database.write(async (writer) => {
    await deleteEntities(
      writer,
      'Shift',
      change.addedShifts.map(({ id }) => id),
    );
    await saveEntities(writer, 'Shift', change.removedShifts);
  });
}
