import { View } from 'react-native';
import type { CalendarFilter } from '../../domain/calendar/calendarFilter';
import { getPage, type CalendarView } from '../../domain/calendar/calendarPages';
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
}

function GridPage({ view, pageIndex, filter, ...grid }: GridPageProps) {
  const page = getPage(view, pageIndex, useReferenceData().settings.weekStart);
  const query = useCalendarRange(page, filter);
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
  'filter' | 'highlightedDate' | 'onPressDate'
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
        renderPage={(pageIndex, size) => (
          <GridPage view={view} pageIndex={pageIndex} size={size} today={today} {...grid} />
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1, borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
}));
