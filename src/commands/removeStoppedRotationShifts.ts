import type { Writer } from '../database/database';
import { deleteEntities, listEntities } from '../database/entities';
import { listUneditedFutureShifts } from '../database/rosterShifts';
import { findVersions } from '../database/versions';
import type { Rotation } from '../domain/records/rotation';
import type { Shift } from '../domain/records/shift';
import { findById } from '../domain/referenceData';
import { getTemplateIdOn } from '../domain/roster/rotationCycle';

/** Makes each tombstone only 1 ms newer than its shift, so that it loses to an Undo elsewhere. */
const OLDEST_UPDATED_AT = 0;

/** True also for a shift that this device added past a rotation that was shortened elsewhere. */
function isStoppedBefore(rotation: Rotation, { date }: Shift): boolean {
  if (rotation.lastGeneratedDate === null) return true;
  return date > rotation.lastGeneratedDate && getTemplateIdOn(rotation, date) === null;
}

/**
 * A step of sync, after a completed pull: deletes the future unedited shifts of the rotations that
 * were removed or stopped elsewhere. A rotation that is absent without a tombstone may still arrive.
 */
export async function removeStoppedRotationShifts(writer: Writer): Promise<void> {
  const shifts = await listUneditedFutureShifts(writer, writer.now);
  const rotationIds = new Set(shifts.flatMap(({ rotationId }) => rotationId ?? []));
  const versions = await findVersions(writer, 'Rotation', [...rotationIds]);
  const rotations = await listEntities(writer, 'Rotation');

  const obsoleteShifts = shifts.filter((shift) => {
    if (shift.rotationId === null) return false;
    const rotation = findById(rotations, shift.rotationId);
    return rotation ? isStoppedBefore(rotation, shift) : versions.get(shift.rotationId)?.isDeleted;
  });
  await deleteEntities(
    writer,
    'Shift',
    obsoleteShifts.map(({ id }) => id),
    OLDEST_UPDATED_AT,
  );
}
