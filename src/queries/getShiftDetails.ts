import { findEntity } from '../database/entities';
import { listLinkedSessions } from '../database/sessions';
import type { Session } from '../domain/records/session';
import type { Shift } from '../domain/records/shift';
import type { AppContext } from '../services/services';

export interface ShiftDetails {
  shift: Shift;
  linkedSessions: Session[];
  /** The name of the rotation that generated the shift, while that rotation exists. */
  rotationName: string | null;
}

export function getShiftDetails(
  { database }: AppContext,
  id: string,
): Promise<ShiftDetails | null> {
  return database.read(async (reader) => {
    const shift = await findEntity(reader, 'Shift', id);
    if (!shift) return null;
    const rotation = shift.rotationId
      ? await findEntity(reader, 'Rotation', shift.rotationId)
      : null;
    return {
      shift,
      linkedSessions: await listLinkedSessions(reader, [id]),
      rotationName: rotation?.name ?? null,
    };
  });
}
