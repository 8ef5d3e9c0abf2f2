import type { CalendarDay } from '../domain/calendar/calendarDay';
import type { CalendarFilter } from '../domain/calendar/calendarFilter';
import { groupBy } from '../domain/collections';
import { UNKNOWN_CURRENCY } from '../domain/pay/money';
import type { PricedSession } from '../domain/pay/priceSessions';
import { totalPay, type CurrencyPay } from '../domain/pay/totalPay';
import type { LocalDate } from '../domain/time/localDate';
import type { AppContext } from '../services/services';
import { readCalendarDays } from './getCalendarRange';

export interface DayDetails {
  day: CalendarDay;
  /** What the day's saved sessions earned, their minutes past midnight included. */
  pay: CurrencyPay[];
}

function totalSessions(pricedSessions: readonly PricedSession[]): CurrencyPay[] {
  const earnings = pricedSessions
    .map(({ counted: { rules }, spans }) => ({
      workplaceId: rules.workplaceId,
      currency: rules.currency,
      spans,
    }))
    .filter(({ currency }) => currency !== UNKNOWN_CURRENCY);
  return [...groupBy(earnings, ({ currency }) => currency)]
    .map(([currency, group]) => totalPay(group, currency).pay)
    .filter(({ lines }) => lines.length > 0);
}

export async function getDayDetails(
  { database, time }: AppContext,
  { date, filter }: { date: LocalDate; filter: CalendarFilter },
): Promise<DayDetails> {
  const { days, pricedSessions } = await database.read((reader) =>
    readCalendarDays(reader, time, { fromDate: date, toDate: date }, filter),
  );
  const [day] = days;
  if (!day) throw new Error(`date "${date}" produced no calendar day`);
  const entryIds = new Set(day.entries.map(({ id }) => id));
  return {
    day,
    pay: totalSessions(pricedSessions.filter(({ counted }) => entryIds.has(counted.session.id))),
  };
}
