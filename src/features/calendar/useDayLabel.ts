import {
  listContinuedEntries,
  listSummaryEntries,
  sumOvertimeMin,
  type CalendarDay,
  type CalendarEntry,
  type WorkedEntry,
} from '../../domain/calendar/calendarDay';
import { formatHours } from '../../i18n/durations';
import { getLeaveIdentity } from '../../i18n/leaveIdentity';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { useFormatter } from '../../ui/useFormatter';

/** `7:30 paid`, or the state of a session that is not saved. */
export function formatWorkedStatus({ state, minutes }: WorkedEntry): string {
  return state === 'saved'
    ? t('calendar.paidHours', { hours: formatHours(minutes?.paidMin ?? 0) })
    : t(`calendar.statuses.${state}`);
}

/** What a screen reader says for a day: its date, then everything that the day shows. */
export function useDayLabel(day: CalendarDay, isToday: boolean): string {
  const { formatDate, formatTime, formatTimeRange } = useFormatter();
  const referenceData = useReferenceData();
  const getName = (entry: CalendarEntry) => getShiftIdentity(entry, referenceData).name;

  function describeEntry(entry: CalendarEntry): string {
    const name = getName(entry);
    if (entry.kind === 'worked') {
      return t('calendar.cell.worked', { name, status: formatWorkedStatus(entry) });
    }
    return entry.status === 'skipped'
      ? t('calendar.cell.skipped', { name })
      : t('calendar.cell.planned', { name, times: formatTimeRange(entry) });
  }

  const overtimeMin = sumOvertimeMin(day);
  const contents = [
    ...listContinuedEntries(day).map((entry) =>
      t('calendar.cell.continued', { name: getName(entry), time: formatTime(entry.endAt) }),
    ),
    ...day.leaves.map(({ kind }) => getLeaveIdentity(kind).name),
    ...listSummaryEntries(day).map(describeEntry),
    ...(overtimeMin > 0 ? [t('calendar.overtimeHours', { hours: formatHours(overtimeMin) })] : []),
  ];
  return [
    formatDate(day.date, 'long'),
    ...(isToday ? [t('common.today')] : []),
    ...new Set(day.holidays.map(({ premium }) => premium.name)),
    ...(contents.length > 0 ? contents : [t('calendar.cell.empty')]),
  ].join(', ');
}
