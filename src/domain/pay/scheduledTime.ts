import { getOrInsert, sumBy } from '../collections';
import type { Leave } from '../records/leave';
import type { Shift } from '../records/shift';
import { getDurationMin, truncateToMinute, type InstantRange } from '../time/instant';
import type { DateRange } from '../time/localDate';
import { MS_PER_MINUTE } from '../time/units';
import { toInstantRange } from '../time/zonedTime';

/** The unpaid break of `shift`, centred in it. Null when it has none. */
export function getPlannedBreak(shift: Shift): InstantRange | null {
  const lengthMin = getDurationMin(shift);
  const breakMin = Math.min(shift.unpaidBreakMin, lengthMin);
  if (breakMin === 0) return null;
  const offsetMin = Math.floor((lengthMin - breakMin) / 2);
  const startAt = truncateToMinute(shift.startAt) + offsetMin * MS_PER_MINUTE;
  return { startAt, endAt: startAt + breakMin * MS_PER_MINUTE };
}

/** The `shifts` whose `date` has no leave at their workplace. */
export function excludeShiftsOnLeave(shifts: readonly Shift[], leaves: readonly Leave[]): Shift[] {
  const leaveDates = new Set(leaves.map(({ date }) => date));
  const leaveKeys = new Set(leaves.map(({ date, workplaceId }) => date + workplaceId));
  return shifts.filter(
    ({ date, workplaceId }) => !(leaveDates.has(date) && leaveKeys.has(date + workplaceId)),
  );
}

function getOverlapMin(first: InstantRange, second: InstantRange): number {
  const startAt = Math.max(first.startAt, second.startAt);
  return Math.max(0, getDurationMin({ startAt, endAt: Math.min(first.endAt, second.endAt) }));
}

/** The minutes of `shifts` outside their planned breaks, clipped to `range` in each one's zone. */
export function sumScheduledMin(shifts: readonly Shift[], range: DateRange): number {
  const boundsByZone = new Map<string, InstantRange>();
  return sumBy(shifts, (shift) => {
    const { timezone, startAt, endAt, unpaidBreakMin } = shift;
    const bounds = getOrInsert(boundsByZone, timezone, () => toInstantRange(range, timezone));
    if (bounds.startAt <= startAt && endAt <= bounds.endAt) {
      return Math.max(0, getDurationMin(shift) - unpaidBreakMin);
    }
    const plannedBreak = getPlannedBreak(shift);
    return getOverlapMin(shift, bounds) - (plannedBreak ? getOverlapMin(plannedBreak, bounds) : 0);
  });
}
