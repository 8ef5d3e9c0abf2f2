import type { Reminder } from '../domain/roster/reminders';
import { getDurationMin } from '../domain/time/instant';
import { toLocalDate } from '../domain/time/zonedTime';
import { formatDurationInWords } from './durations';
import type { Formatter } from './formatter';
import type { ShiftIdentity } from './shiftIdentity';
import { t } from './translate';

export function getReminderText(
  { kind, fireAt, shift }: Reminder,
  { name, workplaceName }: ShiftIdentity,
  { formatDate, formatTime, formatTimeRange, timezone }: Formatter,
): { title: string; body: string } {
  if (kind === 'clockOut') {
    return {
      title: t('reminders.notifications.clockOutTitle'),
      body: t('reminders.notifications.clockOutBody', { name, time: formatTime(shift.endAt) }),
    };
  }
  const offsetMin = getDurationMin({ startAt: fireAt, endAt: shift.startAt });
  return {
    title: t(`reminders.notifications.${offsetMin === 0 ? 'shiftNowTitle' : 'shiftTitle'}`, {
      name,
      duration: formatDurationInWords(offsetMin),
    }),
    body: t('reminders.notifications.shiftBody', {
      date: formatDate(toLocalDate(shift.startAt, timezone)),
      times: formatTimeRange(shift),
      workplace: workplaceName,
    }),
  };
}
