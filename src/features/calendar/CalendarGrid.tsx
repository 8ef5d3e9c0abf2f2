import { useCallback } from 'react';
import { View } from 'react-native';
import type { CalendarFilter } from '../../domain/calendar/calendarFilter';
import { getPage, type CalendarView } from '../../domain/calendar/calendarPages';
import type { LocalDate } from '../../domain/time/localDate';
import { useReferenceData } from '../../state/useSharedData';
import { QueryView } from '../../ui/QueryView';
import { RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import type { GridProps } from './gridProps';
import { MonthGrid } from './month/MonthGrid';
import { Pager } from './Pager';
import type { CalendarPosition } from './useCalendarPosition';
import { useCalendarRange } from './useCalendarRange';
import { WeekGrid } from './week/WeekGrid';

interface GridPageProps extends Omit<GridProps, 'days'> {
  view: CalendarView;
  pageIndex: number;
  filter: CalendarFilter;
  isSettled: () => boolean;
}

function GridPage({ view, pageIndex, filter, isSettled, onPressDate, ...rest }: GridPageProps) {
  const page = getPage(view, pageIndex, useReferenceData().settings.weekStart);
  const query = useCalendarRange(page, filter);
  // A day moves with the pointer that drags it, so the end of a swipe can also arrive as a press.
  const pressDate = useCallback(
    (date: LocalDate) => {
      if (isSettled()) onPressDate(date);
    },
    [isSettled, onPressDate],
  );
  const grid = { ...rest, onPressDate: pressDate };
  return (
    <QueryView query={query}>
      {({ days }) =>
        view === 'month' ? (
          <MonthGrid days={days} month={page.range} {...grid} />
        ) : (
          <WeekGrid days={days} {...grid} />
        )
      }
    </QueryView>
  );
}

interface CalendarGridProps extends Pick<
  GridPageProps,
  'filter' | 'highlightedRange' | 'onPressDate'
> {
  position: CalendarPosition;
}

export function CalendarGrid({ position, ...grid }: CalendarGridProps) {
  const styles = useStyles();
  const { view, today } = position;
  return (
    <View style={styles.card}>
      <Pager
        key={view}
        pageIndex={position.pageIndex}
        pageCount={position.pageCount}
        onChange={position.goToPage}
        renderPage={(pageIndex, size, isSettled) => (
          <GridPage
            view={view}
            pageIndex={pageIndex}
            size={size}
            isSettled={isSettled}
            today={today}
            {...grid}
          />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1, borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
}));
