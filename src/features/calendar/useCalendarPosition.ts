import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import {
  getPage,
  getPageCount,
  getPageIndex,
  isInCalendar,
  type CalendarView,
} from '../../domain/calendar/calendarPages';
import { dateField } from '../../domain/records/fields';
import { isDateInRange, type LocalDate } from '../../domain/time/localDate';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';

/** Calls `onDate` once for each link to `/calendar?date=`. */
function useLinkedDate(onDate: (date: LocalDate) => void) {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const [handledDate, setHandledDate] = useState<string>();
  if (date !== handledDate) {
    setHandledDate(date);
    const linkedDate = dateField.safeParse(date).data;
    if (linkedDate) onDate(linkedDate);
  }
  // Clearing the parameter lets a second link to the same date open it again.
  useEffect(() => {
    if (date !== undefined) router.setParams({ date: undefined });
  }, [date]);
}

/** The view, the visible page and the selected day. Until the user moves it, the page follows today. */
export function useCalendarPosition() {
  const today = useToday();
  const { weekStart } = useReferenceData().settings;
  const [view, setView] = useState<CalendarView>('month');
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [selectedDate, selectDate] = useState<LocalDate | null>(null);
  const focusDate = chosenDate ?? today;
  const pageIndex = getPageIndex(view, focusDate, weekStart);

  function goToDate(date: LocalDate | null) {
    setChosenDate(date);
    selectDate(null);
  }

  function goToPage(index: number, pageView = view) {
    const { range } = getPage(pageView, index, weekStart);
    // The first week of the calendar can begin in the year before it.
    const firstDate = isInCalendar(range.fromDate) ? range.fromDate : range.toDate;
    goToDate(isDateInRange(today, range) ? null : firstDate);
  }

  function openDate(date: LocalDate) {
    if (!isInCalendar(date)) return;
    setChosenDate(date);
    selectDate(date);
  }

  useLinkedDate(openDate);

  return {
    today,
    view,
    pageIndex,
    pageCount: getPageCount(view, weekStart),
    page: getPage(view, pageIndex, weekStart),
    /** The day that decides which page the other view opens on. */
    focusDate,
    selectedDate,
    selectDate,
    openDate,
    goToPage,
    goToToday: () => goToDate(null),
    changeView: (nextView: CalendarView) => {
      if (selectedDate && isInCalendar(selectedDate)) setChosenDate(selectedDate);
      setView(nextView);
    },
  };
}

export type CalendarPosition = ReturnType<typeof useCalendarPosition>;
