import type { Writer } from '../database/database';
import { deleteEntities, saveEntities } from '../database/entities';
import type { ShiftChange } from '../domain/shifts/shiftChange';
import type { AppContext } from '../services/services';

export async function applyShiftReversal(writer: Writer, change: ShiftChange): Promise<void> {
  await deleteEntities(
    writer,
    'Shift',
    change.addedShifts.map(({ id }) => id),
  );
  await saveEntities(writer, 'Shift', change.removedShifts);
}

/** Undo for a command that adds or removes shifts. */
export function revertShiftChange({ database }: AppContext, change: ShiftChange): Promise<void> {
  return database.write((writer) => applyShiftReversal(writer, change));
}
