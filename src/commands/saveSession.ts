import type { Writer } from '../database/database';
import { findEntity, saveEntities } from '../database/entities';
import { listSavedSessions } from '../database/sessions';
import { listOpenShifts } from '../database/shifts';
import { hasEnded, type EndedSession } from '../domain/pay/payInput';
import { sortBreaks } from '../domain/session/editBreaks';
import type { SessionDraft } from '../domain/session/sessionDraft';
import { canLinkShift } from '../domain/session/shiftLink';
import { getPartCount, MAX_PART_COUNT, splitLongSession } from '../domain/session/splitLongSession';
import {
  listOverlappingSessions,
  validateBreaks,
  validateRange,
  type BreakErrorCode,
  type RangeErrorCode,
} from '../domain/session/validateSession';
import type { AppContext } from '../services/services';
import { ensureWorkplace } from './ensureWorkplace';

export interface SaveSessionInput {
  draft: SessionDraft;
  /** Saves a draft of over 24 hours as consecutive sessions. */
  allowsSplit?: boolean;
}

export type SaveSessionResult =
  | { isSaved: true; sessions: EndedSession[] }
  | { isSaved: false; code: RangeErrorCode | BreakErrorCode }
  | { isSaved: false; code: 'overlap'; conflictingSession: EndedSession };

/** A link to a shift that has not arrived yet is kept. A worked shift is no longer skipped. */
async function confirmShiftLink(writer: Writer, session: EndedSession): Promise<string | null> {
  const shift =
    session.shiftId === null ? null : await findEntity(writer, 'Shift', session.shiftId);
  if (!shift) return session.shiftId;
  if (!canLinkShift(session, shift)) return null;
  if (shift.isSkipped) await saveEntities(writer, 'Shift', [{ ...shift, isSkipped: false }]);
  return shift.id;
}

/** The second day of a 48-hour tour has a shift of its own, which would otherwise count as missed. */
async function findShiftOfPart(writer: Writer, part: EndedSession): Promise<string | null> {
  const middleAt = Math.floor((part.startAt + part.endAt) / 2);
  const shifts = await listOpenShifts(writer, { startAt: middleAt, endAt: middleAt + 1 });
  return shifts.find((shift) => canLinkShift(part, shift))?.id ?? part.shiftId;
}

export async function applySaveSession(
  context: AppContext,
  writer: Writer,
  { draft, allowsSplit = false }: SaveSessionInput,
): Promise<SaveSessionResult> {
  const rangeCode = validateRange(draft);
  const isSplit = rangeCode === 'tooLong' && allowsSplit && getPartCount(draft) <= MAX_PART_COUNT;
  const code = (isSplit ? null : rangeCode) ?? validateBreaks(draft);
  if (code) return { isSaved: false, code };

  const workplaceId = draft.workplaceId ?? (await ensureWorkplace(context, writer));
  const savedSessions = await listSavedSessions(writer, draft, workplaceId);
  const [conflictingSession] = listOverlappingSessions(draft, savedSessions.filter(hasEnded));
  if (conflictingSession) return { isSaved: false, code: 'overlap', conflictingSession };

  const breaks = sortBreaks(draft.breaks);
  const sessions = splitLongSession({ ...draft, workplaceId, breaks, state: 'saved' as const });
  for (const session of sessions) {
    if (session.id !== draft.id) session.shiftId = await findShiftOfPart(writer, session);
    session.shiftId = await confirmShiftLink(writer, session);
    await saveEntities(writer, 'Session', [session]);
  }
  return { isSaved: true, sessions };
}

export function saveSession(
  context: AppContext,
  input: SaveSessionInput,
): Promise<SaveSessionResult> {
  return context.database.write((writer) => applySaveSession(context, writer, input));
}
