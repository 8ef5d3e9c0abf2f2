import { canResumeSession, readClockState } from '../database/clockState';
import type { Reader } from '../database/database';
import { findEntity } from '../database/entities';
import { listLinkedSessions } from '../database/sessions';
import { listOpenShifts } from '../database/shifts';
import { hasEnded, type PayInput } from '../domain/pay/payInput';
import { findById } from '../domain/referenceData';
import {
  createPlannedSession,
  SESSION_DEFAULTS,
  toSessionDraft,
  type SessionDraft,
} from '../domain/session/sessionDraft';
import type { Instant, InstantRange } from '../domain/time/instant';
import { addDays, type LocalDate } from '../domain/time/localDate';
import { toInstantRange, toLocalDate, toShiftRange } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';
import { readPayInput } from './getPayInput';

/** The records around a session: its live totals, link choices and overlaps come from them. */
export interface NearbyRecords {
  payInput: PayInput;
  linkedShiftIds: (string | null)[];
}

export interface SessionEditorData {
  mode: 'new' | 'review' | 'edit';
  draft: SessionDraft;
  canResume: boolean;
  nearbyRecords: NearbyRecords;
}

interface NewSessionParams {
  shiftId?: string;
  date: LocalDate;
  workplaceId: string | null;
  range?: InstantRange;
}

async function readNearbyRecords(reader: Reader, startDate: LocalDate): Promise<NearbyRecords> {
  const range = { fromDate: startDate, toDate: addDays(startDate, 2) };
  const payInput = await readPayInput(reader, { range });
  const linkedSessions = await listLinkedSessions(
    reader,
    payInput.shifts.map(({ id }) => id),
  );
  return { payInput, linkedShiftIds: linkedSessions.map(({ shiftId }) => shiftId) };
}

export function getNearbyRecords(
  { database }: AppContext,
  startDate: LocalDate,
): Promise<NearbyRecords> {
  return database.read((reader) => readNearbyRecords(reader, startDate));
}

/** Null when the session does not exist, and `active` while it has no end to edit. */
export function getSessionEditorData(
  { database, time }: AppContext,
  sessionId: string,
): Promise<SessionEditorData | 'active' | null> {
  return database.read(async (reader) => {
    const { activeSession, reviewSessions } = await readClockState(reader);
    if (activeSession?.id === sessionId) return 'active';
    const session =
      findById(reviewSessions, sessionId) ?? (await findEntity(reader, 'Session', sessionId));
    if (!session || !hasEnded(session)) return null;
    return {
      mode: session.state === 'saved' ? 'edit' : 'review',
      draft: toSessionDraft(session),
      canResume: await canResumeSession(reader, session, time.getNow()),
      nearbyRecords: await readNearbyRecords(
        reader,
        toLocalDate(session.startAt, time.getTimezone()),
      ),
    };
  });
}

/** The times of the shift on `date` that started by `now` and has no session, else 09:00 to 17:00. */
async function readDefaultRange(
  reader: Reader,
  { date, workplaceId }: NewSessionParams,
  now: Instant,
  timezone: string,
): Promise<InstantRange> {
  const dateRange = toInstantRange({ fromDate: date, toDate: date }, timezone);
  const shift = (await listOpenShifts(reader, dateRange)).find(
    (other) => other.date === date && other.workplaceId === workplaceId && other.startAt <= now,
  );
  const { startAt, endAt } = shift ?? toShiftRange(date, '09:00', '17:00', timezone);
  return { startAt, endAt };
}

/** A draft from the shift `shiftId`, else for `range`, else on `date`. */
export function getNewSessionData(
  { database, time, createId }: AppContext,
  params: NewSessionParams,
): Promise<SessionEditorData> {
  return database.read(async (reader) => {
    const { shiftId, workplaceId, range } = params;
    const timezone = time.getTimezone();
    const shift = shiftId === undefined ? null : await findEntity(reader, 'Shift', shiftId);
    const draft = shift
      ? createPlannedSession(shift, createId())
      : {
          ...SESSION_DEFAULTS,
          ...(range ?? (await readDefaultRange(reader, params, time.getNow(), timezone))),
          id: createId(),
          workplaceId,
          timezone,
        };
    const nearbyRecords = await readNearbyRecords(reader, toLocalDate(draft.startAt, timezone));
    return { mode: 'new', draft, canResume: false, nearbyRecords };
  });
}
