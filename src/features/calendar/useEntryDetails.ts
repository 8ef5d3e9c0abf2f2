import type { CalendarEntry } from '../../domain/calendar/calendarDay';
import type { Instant } from '../../domain/time/instant';
import { toLocalDate, toLocalTime } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import { listDurationTexts } from '../../ui/ShiftBlock';
import { useFormatter } from '../../ui/useFormatter';

/** Lines for a grid cell. Each is a list of forms, from the longest to the shortest. */
export function useEntryDetails() {
  const { formatLocalTime, formatCompactTime, timezone } = useFormatter();

  function listTimeForms(instant: Instant): string[] {
    const time = toLocalTime(instant, timezone);
    return [formatLocalTime(time), formatCompactTime(time)];
  }

  function listDetailLines(entry: CalendarEntry): string[][] {
    if (entry.kind === 'worked') {
      if (entry.minutes) return [listDurationTexts(entry.minutes.paidMin)];
      return [
        [t(entry.state === 'review' ? 'calendar.cell.reviewMark' : 'calendar.cell.runningMark')],
      ];
    }
    if (entry.status === 'skipped') {
      return [[t('calendar.statuses.skipped'), t('calendar.cell.skippedMark')]];
    }
    const endForms = listTimeForms(entry.endAt);
    const isOvernight = toLocalDate(entry.endAt, timezone) > entry.date;
    const markedForms = isOvernight ? endForms.map((text) => `${text} +1`) : [];
    return [listTimeForms(entry.startAt), [...markedForms, ...endForms]];
  }

  return { listTimeForms, listDetailLines };
}
