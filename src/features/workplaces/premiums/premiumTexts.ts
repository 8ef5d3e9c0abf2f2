import type { Premium } from '../../../domain/records/premium';
import type { Weekday } from '../../../domain/time/localDate';
import type { LocalTime } from '../../../domain/time/localTime';
import { DAYS_PER_WEEK } from '../../../domain/time/units';
import type { Formatter } from '../../../i18n/formatter';
import { t } from '../../../i18n/translate';
import { formatMultiplier } from '../payTexts';

/** `× 1.25` or `+ $4.00/h` */
export function formatPremiumPay({ mode, value }: Premium, currency: string, formatter: Formatter) {
  return mode === 'multiplier'
    ? formatMultiplier(value, formatter)
    : t('workplaces.premiums.flat', { rate: formatter.formatRate(value, currency) });
}

/** `Sat, Sun`, or from three consecutive days, `Mon – Fri`. */
function formatWeekdays(weekdays: Weekday[], { formatWeekday }: Formatter): string {
  const first = Math.min(...weekdays);
  const last = Math.max(...weekdays);
  return weekdays.length > 2 && last - first + 1 === weekdays.length
    ? `${formatWeekday(first)} – ${formatWeekday(last)}`
    : weekdays.map((weekday) => formatWeekday(weekday)).join(', ');
}

/** `Sat, Sun · All day`, `22:00 – 06:00` or `3 dates` */
export function formatPremiumSchedule(premium: Premium, formatter: Formatter): string {
  const { kind, dates, windowStart, windowEnd } = premium;
  if (kind === 'dates') return t('workplaces.premiums.dateCount', { count: dates?.length ?? 0 });
  const weekdays = premium.weekdays ?? [];
  const timeText =
    kind === 'timeWindow' && windowStart && windowEnd
      ? `${formatter.formatLocalTime(windowStart)} – ${formatter.formatLocalTime(windowEnd)}`
      : t('workplaces.premiums.allDay');
  if (weekdays.length === 0 || weekdays.length === DAYS_PER_WEEK) return timeText;
  return `${formatWeekdays(weekdays, formatter)} · ${timeText}`;
}

function getWindowNameKey(start: LocalTime, end: LocalTime) {
  const isOvernight = end < start && end !== '00:00';
  if (isOvernight || start >= '21:00' || (start < '04:00' && end <= '08:00')) return 'night';
  if (start >= '16:00') return 'evening';
  return start >= '12:00' ? 'afternoon' : 'other';
}

/** The name of a premium that the user has not named. */
export function suggestPremiumName(
  { kind, weekdays, windowStart, windowEnd }: Omit<Premium, 'name'>,
  formatter: Formatter,
): string {
  const [firstWeekday, ...otherWeekdays] = weekdays ?? [];
  if (kind === 'dates') return t('workplaces.premiums.names.holiday');
  if (windowStart && windowEnd) {
    return t(`workplaces.premiums.names.${getWindowNameKey(windowStart, windowEnd)}`);
  }
  if (firstWeekday && otherWeekdays.length === 0) {
    return formatter.formatWeekday(firstWeekday, 'weekday');
  }
  return t(`workplaces.premiums.names.${weekdays?.join() === '6,7' ? 'weekend' : 'other'}`);
}
