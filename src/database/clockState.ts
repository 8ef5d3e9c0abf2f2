import { excludeShiftsOnLeave } from '../domain/pay/scheduledTime';
import type { Session } from '../domain/records/session';
import type { Shift } from '../domain/records/shift';
import { getClockState, type ClockState } from '../domain/session/clockState';
import { selectClockInShift } from '../domain/session/shiftLink';
import type { Instant } from '../domain/time/instant';
import { addDays } from '../domain/time/localDate';
import { MS_PER_HOUR } from '../domain/time/units';
import { toLocalDate } from '../domain/time/zonedTime';
import type { Reader, Writer } from './database';
import { saveEntities } from './entities';
import { listLeaves } from './leaves';
import { listLinkedSessions, listSavedSessions, listUnsavedSessions } from './sessions';
import { listShiftsByDate } from './shifts';

const RESUME_TIMEOUT_MS = 12 * MS_PER_HOUR;

export async function readClockState(reader: Reader): Promise<ClockState> {
  return getClockState(await listUnsavedSessions(reader));
}

/**
 * Stores the running sessions that the active one supersedes as awaiting review. Otherwise one of
 * them would become active when the active one ends.
 */
export async function endSupersededSessions(writer: Writer): Promise<void> {
  const sessions = await listUnsavedSessions(writer);
  const supersededSessions = getClockState(sessions).reviewSessions.filter(({ id }) =>
    sessions.some((stored) => stored.id === id && stored.state !== 'review'),
  );
  await saveEntities(writer, 'Session', supersededSessions);
}

/** The shift that a Clock In at `punchAt` links to, at `workplaceId` or without it at any. */
export async function findClockInShift(
  reader: Reader,
  punchAt: Instant,
  timezone: string,
  workplaceId?: string,
): Promise<Shift | null> {
  const date = toLocalDate(punchAt, timezone);
  // A shift's date is in its own zone, which can be a day away from `timezone`.
  const range = { fromDate: addDays(date, -2), toDate: addDays(date, 2) };
  const shifts = excludeShiftsOnLeave(
    await listShiftsByDate(reader, range),
    await listLeaves(reader, range),
  ).filter((shift) => !shift.isSkipped && (!workplaceId || shift.workplaceId === workplaceId));
  const linkedSessions = await listLinkedSessions(
    reader,
    shifts.map(({ id }) => id),
  );
  const linkedShiftIds = new Set(linkedSessions.map(({ shiftId }) => shiftId));
  return selectClockInShift({ shifts, linkedShiftIds }, punchAt, timezone);
}

/** A session in review can run again while it ended recently and no other has followed it. */
export async function canResumeSession(
  reader: Reader,
  session: Session,
  now: Instant,
): Promise<boolean> {
  const { id, endAt } = session;
  if (endAt === null || session.source !== 'clock' || now - endAt > RESUME_TIMEOUT_MS) return false;
  const { activeSession, reviewSessions } = await readClockState(reader);
  const laterSessions = await listSavedSessions(reader, { startAt: endAt, endAt: now });
  return !activeSession && reviewSessions[0]?.id === id && laterSessions.length === 0;
}
