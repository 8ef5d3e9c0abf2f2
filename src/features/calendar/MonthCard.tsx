import { useState } from 'react';
import { View } from 'react-native';
import { NO_FILTER } from '../../domain/calendar/calendarFilter';
import { getPage, getPageIndex, isInCalendar } from '../../domain/calendar/calendarPages';
import type { DateRange, LocalDate } from '../../domain/time/localDate';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { useLayout } from '../../ui/layout/useLayout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { MonthGrid } from './month/MonthGrid';
import { useCalendarRange } from './useCalendarRange';

/** In points. Each day of a six-week month has room for two shifts. */
const GRID_HEIGHT = 440;

interface MonthCardProps {
  /** Highlighted. The card shows the month of its first date. */
  range: DateRange;
  hint: string;
  onPressDate: (date: LocalDate) => void;
}

function MonthSection({ range, hint, onPressDate }: MonthCardProps) {
  const styles = useStyles();
  const today = useToday();
  const { formatDate } = useFormatter();
  const { weekStart } = useReferenceData().settings;
  const [width, setWidth] = useState(0);
  const page = getPage('month', getPageIndex('month', range.fromDate, weekStart), weekStart);
  const query = useCalendarRange(page, NO_FILTER);
  return (
    <Section title={formatDate(range.fromDate, 'monthYear')} footnote={hint}>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.card}>
        <QueryView query={query}>
          {({ days }) =>
            width > 0 && (
              <MonthGrid
                days={days}
                month={page.range}
                size={{ width, height: GRID_HEIGHT }}
                today={today}
                highlightedRange={range}
                onPressDate={onPressDate}
              />
            )
          }
        </QueryView>
      </View>
    </Section>
  );
}

/** The roster under an editor, for choosing dates beside the other shifts. Only on a tablet. */
export function MonthCard(props: MonthCardProps) {
  const { isTablet } = useLayout();
  return isTablet && isInCalendar(props.range.fromDate) && <MonthSection {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    height: GRID_HEIGHT,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
