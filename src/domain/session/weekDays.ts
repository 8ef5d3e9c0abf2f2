import type { PayInput } from '../pay/payInput';
import { excludeShiftsOnLeave } from '../pay/scheduledTime';
import type { Leave } from '../records/leave';
import type { Session } from '../records/session';
import type { Shift } from '../records/shift';
import { findById } from '../referenceData';
import { listDates, type DateRange, type LocalDate } from '../time/localDate';
import { toLocalDate } from '../time/zonedTime';

export type WeekDay = { date: LocalDate } & (
  | { kind: 'off' }
  | { kind: 'leave'; leaveKind: Leave['kind'] }
  | ({ kind: 'worked' | 'planned' } & Pick<Shift, 'workplaceId' | 'templateId'>)
);

/**
 * What each date of `range` shows in a week strip: its first session, else its first shift, else
 * its leave. A linked session counts on the date of its shift.
 */
export function getWeekDays(
  input: Pick<PayInput, 'shifts' | 'leaves'> & { sessions: readonly Session[] },
  range: DateRange,
  timezone: string,
): WeekDay[] {
  const workedDays = input.sessions.map(({ shiftId, workplaceId, startAt }): WeekDay => {
    const shift = findById(input.shifts, shiftId);
    const date = shift?.date ?? toLocalDate(startAt, timezone);
    return { kind: 'worked', date, workplaceId, templateId: shift?.templateId ?? null };
  });
  const plannedDays = excludeShiftsOnLeave(input.shifts, input.leaves)
    .filter(({ isSkipped }) => !isSkipped)
    .map(({ date, workplaceId, templateId }): WeekDay => ({
      kind: 'planned',
      date,
      workplaceId,
      templateId,
    }));
  const leaveDays = input.leaves.map(({ date, kind }): WeekDay => ({
    kind: 'leave',
    date,
    leaveKind: kind,
  }));
  const days = [...workedDays, ...plannedDays, ...leaveDays];
  return listDates(range).map(
    (date) => days.find((day) => day.date === date) ?? { kind: 'off', date },
  );
}
