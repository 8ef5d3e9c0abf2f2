import { DAYS_PER_WEEK } from '../../domain/time/units';

/** Makes the rows as even as possible: 8 days are two rows of 4, not rows of 7 and 1. */
export function getCycleColumnCount(dayCount: number, maxColumnCount = DAYS_PER_WEEK): number {
  const rowCount = Math.ceil(dayCount / maxColumnCount);
  return rowCount <= 1 ? maxColumnCount : Math.ceil(dayCount / rowCount);
}
