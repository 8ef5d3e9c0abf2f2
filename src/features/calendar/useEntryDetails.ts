import type { CalendarEntry } from '../../domain/calendar/calendarDay';
import type { Leave } from '../../domain/records/leave';
import type { Instant } from '../../domain/time/instant';
import { MINUTES_PER_HOUR } from '../../domain/time/units';
import { toLocalDate, toLocalTime } from '../../domain/time/zonedTime';
import { formatHours } from '../../i18n/durations';
import { getLeaveIdentity } from '../../i18n/leaveIdentity';
import { t } from '../../i18n/translate';
import { useFormatter } from '../../ui/useFormatter';

/** From the longest form to the shortest. */
export function listLeaveNames(kind: Leave['kind']): string[] {
  return [getLeaveIdentity(kind).name, t(`calendar.cell.leaveMarks.${kind}`)];
}

/** From the longest form to the shortest: `7h 30`, `7:30`. */
function listDurationTexts(paidMin: number): string[] {
  const hours = Math.floor(paidMin / MINUTES_PER_HOUR);
  const minutes = paidMin % MINUTES_PER_HOUR;
  const hoursText = t('templates.block.hours', { hours });
  if (hours === 0) return [t('templates.block.minutes', { minutes })];
  if (minutes === 0) return [hoursText];
  return [`${hoursText} ${String(minutes).padStart(2, '0')}`, formatHours(paidMin)];
}

/** Lines for a grid cell. Each is a list of forms, from the longest to the shortest. */
export function useEntryDetails() {
  const { formatLocalTime, formatCompactTime, timezone, uses24HourClock } = useFormatter();

  function listTimeForms(instant: Instant): string[] {
    const time = toLocalTime(instant, timezone);
    // `2:15 PM` fits a cell only for some times, and would stand under `8:30a`.
    const compactText = formatCompactTime(time);
    return uses24HourClock ? [formatLocalTime(time), compactText] : [compactText];
  }

  function listDetailLines(entry: CalendarEntry): string[][] {
    if (entry.kind === 'worked') {
      if (entry.minutes) return [listDurationTexts(entry.minutes.paidMin)];
      return [
        [t(entry.state === 'review' ? 'calendar.cell.reviewMark' : 'calendar.cell.runningMark')],
      ];
    }
    if (entry.status === 'skipped') {
      return [[t('calendar.cell.skippedMark'), t('calendar.cell.shortSkippedMark')]];
    }
    const endForms = listTimeForms(entry.endAt);
    const isOvernight = toLocalDate(entry.endAt, timezone) > entry.date;
    const markedForms = isOvernight ? endForms.map((text) => `${text} +1`) : [];
    return [listTimeForms(entry.startAt), [...markedForms, ...endForms]];
  }

  return { listTimeForms, listDetailLines };
}
