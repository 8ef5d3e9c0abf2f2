import { findEntity, saveEntities } from '../database/entities';
import type { Shift } from '../domain/records/shift';
import { hasSameFields } from '../domain/roster/templateShift';
import {
  resolveShiftTimes,
  validateShift,
  type ShiftDraft,
  type ShiftErrorCode,
} from '../domain/shifts/shiftDraft';
import type { AppContext } from '../services/services';
import { ensureWorkplace } from './ensureWorkplace';

interface SaveShiftInput {
  /** Null creates a shift. */
  id: string | null;
  draft: ShiftDraft;
}

type SaveShiftResult = { error: ShiftErrorCode } | { error: null; shift: Shift };

/** A shift that a sync deleted during the edit is stored again, so that the edit is not lost. */
export function saveShift(
  context: AppContext,
  { id, draft }: SaveShiftInput,
): Promise<SaveShiftResult> {
  return context.database.write(async (writer) => {
    const stored = id === null ? null : await findEntity(writer, 'Shift', id);
    const { date, startTime, endTime, ...details } = draft;
    const times = resolveShiftTimes(
      { date, startTime, endTime },
      context.time.getTimezone(),
      stored,
    );
    const error = validateShift(times, draft.unpaidBreakMin);
    if (error) return { error };

    const workplaceId = draft.workplaceId ?? (await ensureWorkplace(context, writer));
    const fields = { ...details, ...times, workplaceId };
    if (stored && hasSameFields(stored, fields)) return { error: null, shift: stored };

    const shift: Shift = stored
      ? { ...stored, ...fields, editedAfterGenerate: true }
      : { ...fields, id: id ?? context.createId(), rotationId: null, editedAfterGenerate: false };
    await saveEntities(writer, 'Shift', [shift]);
    return { error: null, shift };
  });
}
