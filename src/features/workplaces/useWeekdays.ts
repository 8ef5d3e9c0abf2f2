import type { Weekday } from '../../domain/time/localDate';
import { useReferenceData } from '../../state/useSharedData';

/** The seven weekdays in the order of the user's week. */
export function useWeekdays(): Weekday[] {
  return useReferenceData().settings.weekStart === 1
    ? [1, 2, 3, 4, 5, 6, 7]
    : [7, 1, 2, 3, 4, 5, 6];
}
