import { deleteEntities, saveEntities } from '../database/entities';
import {
  listLeaveDays,
  validateLeaveRange,
  type LeaveDraft,
  type LeaveErrorCode,
} from '../domain/leave/leaveDraft';
import { deriveId } from '../domain/records/derivedIds';
import type { Leave } from '../domain/records/leave';
import { readReplacedRecords } from '../queries/getLeaveOverlap';
import type { AppContext } from '../services/services';
import { ensureWorkplace } from './ensureWorkplace';

interface SaveLeaveInput {
  /** The record that `draft` replaces. Null adds leave. */
  id: string | null;
  draft: LeaveDraft;
}

/**
 * Stores one record for each date, in place of any leave on that date at that workplace. Its id
 * derives from both, so that the same day entered on two devices is paid once.
 */
export function saveLeave(
  context: AppContext,
  { id, draft }: SaveLeaveInput,
): Promise<{ error: LeaveErrorCode | null }> {
  return context.database.write(async (writer) => {
    const error = validateLeaveRange(draft);
    if (error) return { error };

    const workplaceId = draft.workplaceId ?? (await ensureWorkplace(context, writer));
    const overlap = await readReplacedRecords(writer, { ...draft, workplaceId });
    const storedIdsByDate = new Map(overlap.leaves.map((leave) => [leave.date, leave.id]));
    const leaves = listLeaveDays(draft, overlap.shifts).map((day): Leave => ({
      ...day,
      id: storedIdsByDate.get(day.date) ?? deriveId('Leave', workplaceId, day.date),
      workplaceId,
      kind: draft.kind,
      note: draft.note,
    }));

    const savedIds = new Set(leaves.map((leave) => leave.id));
    const replacedIds = [...overlap.leaves.map((leave) => leave.id), ...(id === null ? [] : [id])];
    await deleteEntities(
      writer,
      'Leave',
      replacedIds.filter((replacedId) => !savedIds.has(replacedId)),
    );
    await saveEntities(writer, 'Leave', leaves);
    return { error: null };
  });
}
