import { useState } from 'react';
import { noteInput } from '../../domain/input/inputSchemas';
import { estimateSession } from '../../domain/pay/estimateSession';
import { excludeShiftsOnLeave } from '../../domain/pay/scheduledTime';
import { findById } from '../../domain/referenceData';
import { moveSession } from '../../domain/session/moveSession';
import type { SessionDraft } from '../../domain/session/sessionDraft';
import { canLinkShift } from '../../domain/session/shiftLink';
import { getPartCount, MAX_PART_COUNT } from '../../domain/session/splitLongSession';
import { listOverlappingSessions, validateRange } from '../../domain/session/validateSession';
import { doRangesOverlap, type Instant } from '../../domain/time/instant';
import { toLocalDate } from '../../domain/time/zonedTime';
import { getNearbyRecords, type SessionEditorData } from '../../queries/getSessionEditorData';
import { useAppQuery } from '../../state/useAppQuery';
import { useDraftForm } from '../../state/useDraftForm';
import { useFormatter } from '../../ui/useFormatter';

export type SessionFormState = ReturnType<typeof useSessionForm>;

/** The values of the form, and everything that follows from them and the nearby records. */
export function useSessionForm(data: SessionEditorData) {
  const { timezone } = useFormatter();
  const draftForm = useDraftForm(noteInput, () => ({ draft: data.draft, text: data.draft.note }));
  const { draft: values, control, isDirty, leaveScreen } = draftForm;
  // A new session, or one moved to another workplace, links to the shift that it overlaps until
  // the user chooses a link.
  const [isLinkAutomatic, setIsLinkAutomatic] = useState(
    data.mode === 'new' && values.shiftId === null,
  );

  const startDate = toLocalDate(values.startAt, timezone);
  const nearbyQuery = useAppQuery(['nearbyRecords', startDate], (context) =>
    getNearbyRecords(context, startDate),
  );
  const { payInput, linkedShiftIds } = nearbyQuery.data ?? data.nearbyRecords;

  const linkableShifts = payInput.shifts.filter((shift) => canLinkShift(values, shift));
  const isAvailable = (shiftId: string) =>
    shiftId === data.draft.shiftId || !linkedShiftIds.includes(shiftId);
  const automaticShift = excludeShiftsOnLeave(linkableShifts, payInput.leaves).find(
    (shift) => isAvailable(shift.id) && doRangesOverlap(shift, values),
  );
  const draft = isLinkAutomatic ? { ...values, shiftId: automaticShift?.id ?? null } : values;
  const shift = findById(linkableShifts, draft.shiftId) ?? null;

  const partCount = getPartCount(draft);
  const hasTotals = partCount >= 1 && partCount <= MAX_PART_COUNT;
  const pricedSession = {
    ...draft,
    shiftId: shift?.id ?? null,
    workplaceId: draft.workplaceId ?? '',
  };
  const overlaps = hasTotals ? listOverlappingSessions(draft, payInput.sessions) : [];
  // Minutes shared with a conflicting session would count as 0, and hide the length being edited.
  const sessions = payInput.sessions.filter((session) => !overlaps.includes(session));

  function changeDraft(changes: Partial<SessionDraft>) {
    if ('shiftId' in changes) setIsLinkAutomatic(false);
    else if (changes.workplaceId && changes.workplaceId !== draft.workplaceId) {
      setIsLinkAutomatic(true);
    }
    draftForm.updateDraft(changes);
  }

  /** In a stored session or an invalid range, a new start corrects only the start. */
  function changeStart(startAt: Instant) {
    const movesSession = data.mode === 'new' && validateRange(draft) === null;
    changeDraft(movesSession ? moveSession(draft, startAt, timezone) : { startAt });
  }

  return {
    control,
    isDirty,
    leaveScreen,
    draft,
    shift,
    linkableShifts,
    estimate: hasTotals
      ? estimateSession({ ...payInput, sessions }, pricedSession, draft.endAt)
      : null,
    conflictingSession: overlaps.find(({ workplaceId }) => workplaceId === draft.workplaceId),
    otherWorkplaceSession: overlaps.find(({ workplaceId }) => workplaceId !== draft.workplaceId),
    changeDraft,
    changeStart,
    /** Calls `onValid` unless the note is invalid. */
    submitDraft: (onValid: (draft: SessionDraft) => void) =>
      draftForm.submitForm((note) => onValid({ ...draft, note })),
  };
}
