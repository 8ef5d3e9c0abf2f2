import type { ReferenceData } from '../domain/referenceData';
import type { WeekDay } from '../domain/session/weekDays';
import { getLeaveIdentity } from './leaveIdentity';
import { getShiftIdentity } from './shiftIdentity';
import { t } from './translate';

/** What a screen reader says for a day of a week strip: `Monday: worked, Day`. */
export function describeWeekDay(
  day: WeekDay,
  weekday: string,
  referenceData: ReferenceData,
): string {
  if (day.kind === 'off') return t('home.week.other', { weekday, name: t('common.dayOff') });
  if (day.kind === 'leave')
    return t('home.week.other', { weekday, name: getLeaveIdentity(day.leaveKind).name });
  return t(`home.week.${day.kind}`, { weekday, name: getShiftIdentity(day, referenceData).name });
}
