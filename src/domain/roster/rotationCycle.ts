import type { Rotation } from '../records/rotation';
import {
  addDays,
  addMonths,
  getDaysBetween,
  getModulo,
  listDates,
  type DateRange,
  type LocalDate,
} from '../time/localDate';

/** Shifts are generated at most this far from today, in either direction. */
const HORIZON_MONTHS = 12;

export type RotationCycle = Pick<Rotation, 'anchorDate' | 'days' | 'endDate' | 'count'>;

export type CycleErrorCode = 'noShifts' | 'endsBeforeStart';

function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

function limitDate(date: LocalDate, maxDate: LocalDate | null): LocalDate {
  return maxDate !== null && maxDate < date ? maxDate : date;
}

/** The earlier of `endDate` and the end of cycle number `count`. Null when neither is set. */
export function getLastDate({ anchorDate, days, endDate, count }: RotationCycle): LocalDate | null {
  return count === null
    ? endDate
    : limitDate(addDays(anchorDate, count * days.length - 1), endDate);
}

/** The index into `days` of `date`, or null before the rotation starts and after it ends. */
export function getCycleIndex(cycle: RotationCycle, date: LocalDate): number | null {
  if (date < cycle.anchorDate || limitDate(date, getLastDate(cycle)) !== date) return null;
  return getModulo(getDaysBetween(cycle.anchorDate, date), cycle.days.length);
}

export function getTemplateIdOn(cycle: RotationCycle, date: LocalDate): string | null {
  const index = getCycleIndex(cycle, date);
  return index === null ? null : (cycle.days[index] ?? null);
}

/** The dates of `range` that are not off, each with its template id. */
export function listWorkDays(cycle: RotationCycle, range: DateRange) {
  return listDates(range).flatMap((date) => {
    const templateId = getTemplateIdOn(cycle, date);
    return templateId === null ? [] : [{ date, templateId }];
  });
}

/** The first date from `today` on that is not off. Null once the rotation has ended. */
export function findNextWorkDate(cycle: RotationCycle, today: LocalDate): LocalDate | null {
  const fromDate = getLaterDate(cycle.anchorDate, today);
  const toDate = addDays(fromDate, cycle.days.length - 1);
  return listWorkDays(cycle, { fromDate, toDate })[0]?.date ?? null;
}

/** The dates that Generate covers. `fromDate` follows `toDate` when there are none. */
export function getGenerationRange(
  cycle: RotationCycle,
  today: LocalDate,
  includesPast: boolean,
): DateRange {
  return {
    fromDate: getLaterDate(
      cycle.anchorDate,
      includesPast ? addMonths(today, -HORIZON_MONTHS) : today,
    ),
    toDate: limitDate(addMonths(today, HORIZON_MONTHS), getLastDate(cycle)),
  };
}

export function validateCycle({ days, anchorDate, endDate }: RotationCycle): CycleErrorCode | null {
  if (days.every((templateId) => templateId === null)) return 'noShifts';
  return endDate !== null && endDate < anchorDate ? 'endsBeforeStart' : null;
}

/** True when `days` names a template that was deleted elsewhere, or that sync has yet to deliver. */
export function hasMissingTemplate(
  { days }: Pick<Rotation, 'days'>,
  templates: readonly { id: string }[],
): boolean {
  return days.some((dayId) => dayId !== null && !templates.some(({ id }) => id === dayId));
}
