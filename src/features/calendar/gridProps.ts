import type { CalendarDay } from '../../domain/calendar/calendarDay';
import { isDateInRange, type DateRange, type LocalDate } from '../../domain/time/localDate';
import type { PageSize } from './Pager';

/** What the month and the week grid have in common. */
export interface GridProps {
  days: CalendarDay[];
  size: PageSize;
  today: LocalDate;
  highlightedRange: DateRange | null;
  /** Must keep its identity between renders, or every day re-renders. */
  onPressDate: (date: LocalDate) => void;
}

/** The props of a memoized day. All but `day` and `onPress` are primitives. */
export interface DayProps {
  day: CalendarDay;
  width: number;
  height: number;
  isToday: boolean;
  isHighlighted: boolean;
  onPress: (date: LocalDate) => void;
}

export function toDayProps(
  day: CalendarDay,
  { today, highlightedRange, onPressDate }: GridProps,
): Omit<DayProps, 'width' | 'height'> {
  return {
    day,
    isToday: day.date === today,
    isHighlighted: highlightedRange !== null && isDateInRange(day.date, highlightedRange),
    onPress: onPressDate,
  };
}
