import type { Reader } from '../database/database';
import { listUnsavedSessions } from '../database/sessions';
import { buildCalendarDays } from '../domain/calendar/buildCalendarDays';
import type { CalendarDay } from '../domain/calendar/calendarDay';
import type { CalendarFilter } from '../domain/calendar/calendarFilter';
import type { CalendarPage } from '../domain/calendar/calendarPages';
import { listHolidays } from '../domain/calendar/listHolidays';
import { computeReport } from '../domain/pay/computeReport';
import { sumMinutes } from '../domain/pay/minuteTotals';
import { priceSessions } from '../domain/pay/priceSessions';
import type { Report } from '../domain/pay/report';
import { addDays, type DateRange } from '../domain/time/localDate';
import type { AppContext } from '../services/services';
import type { TimeProvider } from '../services/timeProvider';
import { readPayInput } from './getPayInput';

export interface CalendarRange {
  /** One for each date of the page's `gridRange`. */
  days: CalendarDay[];
  /** Of the page's `range`, exactly as the Report gives them. */
  totals: Report['totals'];
}

/** The days of `range`, with the pay records that they were built from. */
export async function readCalendarDays(
  reader: Reader,
  time: TimeProvider,
  range: DateRange,
  filter: CalendarFilter,
) {
  // A session of the first or last day can lie partly in the neighbouring overtime period.
  const payInput = await readPayInput(reader, {
    range: { fromDate: addDays(range.fromDate, -1), toDate: addDays(range.toDate, 1) },
  });
  const pricedSessions = priceSessions(payInput);
  const source = {
    shifts: payInput.shifts,
    leaves: payInput.leaves,
    holidays: listHolidays(payInput.workplaces, payInput.payPolicies, range),
    sessions: [...payInput.sessions, ...(await listUnsavedSessions(reader))],
    minutesBySessionId: new Map(
      pricedSessions.map(({ counted, spans }) => [counted.session.id, sumMinutes(spans)]),
    ),
    timezone: time.getTimezone(),
    now: time.getNow(),
  };
  return { days: buildCalendarDays(source, range, filter), payInput, pricedSessions };
}

export async function getCalendarRange(
  { database, time }: AppContext,
  { range, gridRange, filter }: CalendarPage & { filter: CalendarFilter },
): Promise<CalendarRange> {
  const { days, payInput } = await database.read((reader) =>
    readCalendarDays(reader, time, gridRange, filter),
  );
  return { days, totals: computeReport(payInput, { range, ...filter }).totals };
}
