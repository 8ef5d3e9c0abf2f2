import { findEntities, saveEntities } from '../database/entities';
import type { EntitySet } from '../domain/records/recordTypes';
import type { AppContext } from '../services/services';

/** "Didn't work". Returns the shift as it was, for Undo. */
export function skipShift({ database }: AppContext, shiftId: string): Promise<EntitySet> {
  return database.write(async (writer) => {
    const shifts = await findEntities(writer, 'Shift', [shiftId]);
    await saveEntities(
      writer,
      'Shift',
      shifts.map((shift) => ({ ...shift, isSkipped: true })),
    );
    return { Shift: shifts };
  });
}
