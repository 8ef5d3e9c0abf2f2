import { useState } from 'react';
import { View } from 'react-native';
import { NO_FILTER } from '../../domain/calendar/calendarFilter';
import { getPage, getPageIndex, isInCalendar } from '../../domain/calendar/calendarPages';
import { listDates, type DateRange, type LocalDate } from '../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { useLayout } from '../../ui/layout/useLayout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { MonthGrid, WEEKDAY_ROW_HEIGHT } from './month/MonthGrid';
import { useCalendarRange } from './useCalendarRange';

/** In points, with room for two shifts a day. */
const WEEK_HEIGHT = 80;

interface RosterCardProps {
  /** Highlighted. The card shows the month or the week of its first date. */
  range: DateRange;
  hint: string;
  onPressDate: (date: LocalDate) => void;
}

function RosterSection({ range, hint, onPressDate }: RosterCardProps) {
  const styles = useStyles();
  const today = useToday();
  const { formatDate, formatDateRange } = useFormatter();
  const { isTabletLandscape } = useLayout();
  const { weekStart } = useReferenceData().settings;
  const [width, setWidth] = useState(0);
  // A tablet on its side has room for one week under the form.
  const view = isTabletLandscape ? 'week' : 'month';
  const page = getPage(view, getPageIndex(view, range.fromDate, weekStart), weekStart);
  const weekCount = listDates(page.gridRange).length / DAYS_PER_WEEK;
  const height = WEEKDAY_ROW_HEIGHT + weekCount * WEEK_HEIGHT;
  const title =
    view === 'week' ? formatDateRange(page.range, today) : formatDate(range.fromDate, 'monthYear');
  const query = useCalendarRange(page, NO_FILTER);
  return (
    <Section title={`${title} · ${hint}`}>
      <View style={styles.card}>
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={{ height }}>
          <QueryView query={query}>
            {({ days }) =>
              width > 0 && (
                <MonthGrid
                  days={days}
                  month={page.range}
                  size={{ width, height }}
                  today={today}
                  highlightedRange={range}
                  onPressDate={onPressDate}
                />
              )
            }
          </QueryView>
        </View>
      </View>
    </Section>
  );
}

/** The roster under an editor, for choosing dates beside the other shifts. Only on a tablet. */
export function RosterCard(props: RosterCardProps) {
  const { isTablet } = useLayout();
  return isTablet && isInCalendar(props.range.fromDate) && <RosterSection {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  // The padding separates a highlighted day from the background, which has a similar colour.
  card: {
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
