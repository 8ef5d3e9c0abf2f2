import type { Premium } from '../../../domain/records/premium';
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
  return `${weekdays.map((weekday) => formatter.formatWeekday(weekday)).join(', ')} · ${timeText}`;
}

/** The name of a premium that the user has not named. */
export function suggestPremiumName(
  { kind, weekdays, windowStart, windowEnd }: Omit<Premium, 'name'>,
  formatter: Formatter,
): string {
  const [firstWeekday, ...otherWeekdays] = weekdays ?? [];
  if (kind === 'dates') return t('workplaces.premiums.names.holiday');
  if (kind === 'timeWindow') {
    const isOvernight = (windowEnd ?? '') < (windowStart ?? '') && windowEnd !== '00:00';
    return t(`workplaces.premiums.names.${isOvernight ? 'night' : 'other'}`);
  }
  if (firstWeekday && otherWeekdays.length === 0) {
    return formatter.formatWeekday(firstWeekday, 'weekday');
  }
  return t(`workplaces.premiums.names.${weekdays?.join() === '6,7' ? 'weekend' : 'other'}`);
}
