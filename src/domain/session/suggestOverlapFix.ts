import type { InstantRange } from '../time/instant';
import type { EdgeChange } from './suggestDateChange';
import { validateRange } from './validateSession';

/** The change of one edge that ends the overlap of `range` with `other`. Null when `other` covers it. */
export function suggestOverlapFix(range: InstantRange, other: InstantRange): EdgeChange | null {
  const change: EdgeChange =
    other.startAt <= range.startAt
      ? { edge: 'startAt', instant: other.endAt }
      : { edge: 'endAt', instant: other.startAt };
  return validateRange({ ...range, [change.edge]: change.instant }) ? null : change;
}
