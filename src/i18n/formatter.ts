import { getOrInsert } from '../domain/collections';
import type { Decimal } from '../domain/records/fields';
import { LIMITS } from '../domain/records/limits';
import type { Instant, InstantRange } from '../domain/time/instant';
import {
  addDays,
  getDaysBetween,
  type DateRange,
  type LocalDate,
  type Weekday,
} from '../domain/time/localDate';
import type { LocalTime } from '../domain/time/localTime';
import { toLocalDate, toLocalTime } from '../domain/time/zonedTime';
import type { DeviceLocale } from '../services/localeProvider';
import { t } from './translate';

const DATE_STYLES = {
  /** 19 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 19 Jan 2027 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Tue 19 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Tuesday 19 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Any Sunday: adding an ISO weekday to it gives a date with that weekday. */
const REFERENCE_SUNDAY = '2023-12-31';

function memoize<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => getOrInsert(cache, key, () => createValue(key));
}

/**
 * The app's grids and inputs use the Gregorian calendar and Latin digits, which are not the default
 * of a locale such as `fa-IR`. Android's own extensions, such as `-u-fw-mon`, are removed.
 */
function toGregorianTag(languageTag: string): string {
  return `${languageTag.replace(/-[a-z]-.*/, '')}-u-ca-gregory-nu-latn`;
}

/**
 * Formats values for one locale, and instants for `timezone`. Constructing an `Intl` formatter
 * costs about 2 ms on Hermes, so each is created once, on first use.
 */
export function createFormatter(locale: Omit<DeviceLocale, 'currency'>, timezone: string) {
  const { uses24HourClock } = locale;
  const languageTag = toGregorianTag(locale.languageTag);
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(languageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const getMoneyFormat = memoize(
    (currency: string) => new Intl.NumberFormat(languageTag, { style: 'currency', currency }),
  );
  const getRateFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency,
        maximumFractionDigits: LIMITS.decimalPlaces,
      }),
  );
  const decimalSign = new Intl.NumberFormat(languageTag).format(1.5).includes(',') ? ',' : '.';

  function formatDate(date: LocalDate, style: DateStyle = 'short'): string {
    return getDateFormat(style).format(Date.parse(date));
  }

  /** `07:00` or `7:00 AM`, with a no-break space. */
  function formatLocalTime(time: LocalTime): string {
    if (uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}${time.slice(2)}\u00A0${t(hour < 12 ? 'common.timeEntry.am' : 'common.timeEntry.pm')}`;
  }

  /** For a calendar cell: `07`, `07:30`, `7a` or `7:30a`. */
  function formatCompactTime(time: LocalTime): string {
    return formatLocalTime(time)
      .replace(':00', '')
      .replace(/\u00A0(.).*/, '$1')
      .toLowerCase();
  }

  function formatTime(instant: Instant): string {
    return formatLocalTime(toLocalTime(instant, timezone));
  }

  /** `22:00 – 06:00 +1`: an end on a later day is marked with the number of days. */
  function formatTimeRange({ startAt, endAt }: InstantRange): string {
    const dayCount = getDaysBetween(toLocalDate(startAt, timezone), toLocalDate(endAt, timezone));
    return `${formatTime(startAt)} – ${formatTime(endAt)}${dayCount > 0 ? `\u00A0+${dayCount}` : ''}`;
  }

  /** `11 – 17 Jan` or `Jan 11 – 17`, with the year unless the range lies in the year of `today`. */
  function formatDateRange({ fromDate, toDate }: DateRange, today: LocalDate): string {
    const isCurrentYear = [fromDate, toDate].every((date) => date.startsWith(today.slice(0, 4)));
    const endText = formatDate(toDate, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
    if (fromDate === toDate) return endText;
    const startText = formatDate(fromDate, 'dayMonth');
    const isSameMonth = fromDate.slice(0, 7) === toDate.slice(0, 7);
    if (isSameMonth && /^\d+ \D+$/.test(startText))
      return `${Number(fromDate.slice(8))} – ${endText}`;
    if (isSameMonth && isCurrentYear && /^\D+ \d+$/.test(endText))
      return `${startText} – ${Number(toDate.slice(8))}`;
    // A range of under a month that crosses New Year is unambiguous with one year.
    const needsStartYear =
      fromDate.slice(0, 4) !== toDate.slice(0, 4) && getDaysBetween(fromDate, toDate) > 31;
    return `${needsStartYear ? formatDate(fromDate, 'dayMonthYear') : startText} – ${endText}`;
  }

  /** `Today`, `Tomorrow`, `Yesterday`, or else the short date. */
  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    if (date === today) return t('common.today');
    if (date === addDays(today, 1)) return t('common.tomorrow');
    return date === addDays(today, -1) ? t('common.yesterday') : formatDate(date);
  }

  return {
    languageTag,
    uses24HourClock,
    timezone,
    decimalSign,
    formatDate,
    formatDateRange,
    formatRelativeDate,
    formatLocalTime,
    formatCompactTime,
    formatTime,
    formatTimeRange,
    formatWeekday: (weekday: Weekday, style: DateStyle = 'weekdayShort') =>
      formatDate(addDays(REFERENCE_SUNDAY, weekday), style),
    /** `amount` is already rounded to the digits of `currency`, so `Number` changes none of them. */
    formatMoney: (amount: Decimal, currency: string) =>
      getMoneyFormat(currency).format(Number(amount)),
    /** As `formatMoney`, with up to five decimal places. */
    formatRate: (rate: Decimal, currency: string) => getRateFormat(currency).format(Number(rate)),
    /** With the locale's decimal sign and no grouping, as a form field takes it back. */
    formatDecimal: (value: Decimal) => value.replace('.', decimalSign),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
