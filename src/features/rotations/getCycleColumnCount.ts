import { DAYS_PER_WEEK } from '../../domain/time/units';

/** At most 7, with the rows as even as possible: 8 days are two rows of 4, not rows of 7 and 1. */
export function getCycleColumnCount(dayCount: number): number {
  const rowCount = Math.ceil(dayCount / DAYS_PER_WEEK);
  return rowCount <= 1 ? DAYS_PER_WEEK : Math.ceil(dayCount / rowCount);
}
