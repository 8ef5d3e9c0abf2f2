import type { Reader } from '../database/database';
import { findEntities } from '../database/entities';
import { listIntersectingSessions } from '../database/sessions';
import { listOpenShifts } from '../database/shifts';
import { hasEnded } from '../domain/pay/payInput';
import { findOverlappingPairs } from '../domain/session/validateSession';
import { addDays, isDateInRange, type DateRange } from '../domain/time/localDate';
import { toInstantRange } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';

export interface RecordProblemParams {
  range: DateRange;
  workplaceId?: string | null;
}

export type RecordProblems = Awaited<ReturnType<typeof readRecordProblems>>;

/** Each of `openShifts` is a missed punch from its end on, which `useMissedShifts` watches for. */
export async function readRecordProblems(
  reader: Reader,
  { range, workplaceId }: RecordProblemParams,
  timezone: string,
) {
  // A shift's date is in its own zone, which can be a day away from `timezone`.
  const widenedRange = { fromDate: addDays(range.fromDate, -1), toDate: addDays(range.toDate, 1) };
  const shifts = await listOpenShifts(reader, toInstantRange(widenedRange, timezone));
  const sessions = await listIntersectingSessions(reader, toInstantRange(range, timezone));
  const isAtWorkplace = (record: { workplaceId: string }) =>
    !workplaceId || record.workplaceId === workplaceId;
  const overlappingPairs = findOverlappingPairs(sessions.filter(hasEnded).filter(isAtWorkplace));
  const overlapShiftIds = overlappingPairs
    .flatMap(({ earlier, later }) => [earlier, later])
    .flatMap(({ shiftId }) => shiftId ?? []);
  return {
    openShifts: shifts.filter((shift) => isDateInRange(shift.date, range) && isAtWorkplace(shift)),
    overlappingPairs,
    /** The shifts that the sessions of `overlappingPairs` are linked to. */
    overlapShifts: await findEntities(reader, 'Shift', overlapShiftIds),
  };
}

export function getRecordProblems(
  { database, time }: AppContext,
  params: RecordProblemParams,
): Promise<RecordProblems> {
  return database.read((reader) => readRecordProblems(reader, params, time.getTimezone()));
}
