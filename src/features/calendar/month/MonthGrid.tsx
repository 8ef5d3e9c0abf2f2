import { ScrollView, View } from 'react-native';
import { isDateInRange, type DateRange } from '../../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../../domain/time/units';
import { useLayout } from '../../../ui/layout/useLayout';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { toDayProps, type GridProps } from '../gridProps';
import { DayCell } from './DayCell';

export const WEEKDAY_ROW_HEIGHT = 28;
const SIDE_PADDING = 3;
const DIVIDER_WIDTH = 1;
/** A day number and one regular block. A grid that needs more height than it has scrolls. */
const MIN_CELL_HEIGHT = 57;

export function MonthGrid({ month, ...grid }: GridProps & { month: DateRange }) {
  const { days, size } = grid;
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { isTablet } = useLayout();
  const weeks = Array.from({ length: days.length / DAYS_PER_WEEK }, (_, index) =>
    days.slice(index * DAYS_PER_WEEK, (index + 1) * DAYS_PER_WEEK),
  );
  const cellWidth = (size.width - 2 * SIDE_PADDING) / DAYS_PER_WEEK;
  const cellHeight = Math.max(
    MIN_CELL_HEIGHT,
    Math.floor((size.height - WEEKDAY_ROW_HEIGHT) / weeks.length) - DIVIDER_WIDTH,
  );

  return (
    <>
      <View aria-hidden style={styles.header}>
        {days.slice(0, DAYS_PER_WEEK).map(({ date }) => (
          <Text
            key={date}
            variant="micro"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
        ))}
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.weeks}>
        {weeks.map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map((day) => (
              <DayCell
                key={day.date}
                {...toDayProps(day, grid)}
                width={cellWidth}
                height={cellHeight}
                isOutside={!isDateInRange(day.date, month)}
                isTablet={isTablet}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    height: WEEKDAY_ROW_HEIGHT,
    paddingHorizontal: SIDE_PADDING,
  },
  weekday: { flex: 1 },
  weeks: { paddingHorizontal: SIDE_PADDING },
  week: { flexDirection: 'row', borderTopWidth: DIVIDER_WIDTH, borderColor: colors.divider },
}));
