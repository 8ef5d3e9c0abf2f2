import { readClockState } from '../database/clockState';
import { findEntities } from '../database/entities';
import { readSettings } from '../database/settings';
import { listUpcomingShifts } from '../database/shifts';
import type { PayInput } from '../domain/pay/payInput';
import type { Shift } from '../domain/records/shift';
import { listClockSessions, type ClockState } from '../domain/session/clockState';
import { addDays, getWeekRange, type DateRange, type LocalDate } from '../domain/time/localDate';
import { toLocalDate } from '../domain/time/zonedTime';
import type { AppContext } from '../services/services';
import { readPayInput } from './getPayInput';
import { readRecordProblems, type RecordProblems } from './getRecordProblems';

/** Older missed punches and overlaps are flagged in the Report of their dates. */
const LOOK_BACK_DAYS = 14;
/** More than Home shows, because shifts end while it is open. */
const UPCOMING_SHIFT_COUNT = 18;

export interface HomeData extends ClockState {
  today: LocalDate;
  week: DateRange;
  /** The shifts that the unsaved sessions are linked to. */
  linkedShifts: Shift[];
  upcomingShifts: Shift[];
  payInput: PayInput;
  problemRange: DateRange;
  problems: RecordProblems;
}

export function getHomeData({ database, time }: AppContext): Promise<HomeData> {
  return database.read(async (reader) => {
    const now = time.getNow();
    const timezone = time.getTimezone();
    const today = toLocalDate(now, timezone);
    const week = getWeekRange(today, (await readSettings(reader)).weekStart);
    const problemRange = { fromDate: addDays(today, -LOOK_BACK_DAYS), toDate: today };
    const clockState = await readClockState(reader);
    const shiftIds = listClockSessions(clockState).flatMap(({ shiftId }) => shiftId ?? []);
    return {
      ...clockState,
      today,
      week,
      linkedShifts: await findEntities(reader, 'Shift', shiftIds),
      upcomingShifts: await listUpcomingShifts(reader, now, UPCOMING_SHIFT_COUNT),
      payInput: await readPayInput(reader, { range: week }),
      problemRange,
      problems: await readRecordProblems(reader, { range: problemRange }, timezone),
    };
  });
}
