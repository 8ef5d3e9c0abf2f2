import { ScrollView, View } from 'react-native';
import { isDateInRange } from '../../../domain/time/localDate';
import { fromMinuteOfDay } from '../../../domain/time/localTime';
import { DAYS_PER_WEEK, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../domain/time/units';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/theme';
import { useFormatter } from '../../../ui/useFormatter';
import type { GridProps } from '../gridProps';
import { COLUMN_HEADER_HEIGHT, COLUMN_PADDING_BOTTOM, DayColumn } from './DayColumn';

const AXIS_WIDTH = 32;
const AXIS_HOURS = [0, 3, 6, 9, 12, 15, 18, 21, 24];
const AXIS_ROW_HEIGHT = 16;
/** A shorter timeline would leave an hour too thin to read, so the page scrolls instead. */
const MIN_TIMELINE_HEIGHT = 264;

export function WeekGrid({ days, size, today, highlightedRange, onPressDate }: GridProps) {
  const styles = useStyles();
  const { formatCompactTime } = useFormatter();
  const columnWidth = (size.width - AXIS_WIDTH - SPACING.xs) / DAYS_PER_WEEK;
  const timelineHeight = Math.max(
    MIN_TIMELINE_HEIGHT,
    Math.floor(size.height) - COLUMN_HEADER_HEIGHT - COLUMN_PADDING_BOTTOM,
  );

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.columns}>
      {AXIS_HOURS.map((hour) => {
        const minute = hour * MINUTES_PER_HOUR;
        const top =
          COLUMN_HEADER_HEIGHT + (minute / MINUTES_PER_DAY) * timelineHeight - AXIS_ROW_HEIGHT / 2;
        return (
          <View key={hour} aria-hidden style={[styles.axisRow, { top }]}>
            <Text variant="micro" color="textSecondary" align="center" style={styles.axisLabel}>
              {formatCompactTime(fromMinuteOfDay(minute % MINUTES_PER_DAY))}
            </Text>
            <View style={styles.axisLine} />
          </View>
        );
      })}
      {days.map((day) => (
        <DayColumn
          key={day.date}
          day={day}
          width={columnWidth}
          height={timelineHeight}
          isToday={day.date === today}
          isHighlighted={highlightedRange !== null && isDateInRange(day.date, highlightedRange)}
          onPress={onPressDate}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row', paddingLeft: AXIS_WIDTH },
  axisRow: {
    position: 'absolute',
    left: 0,
    right: SPACING.xs,
    height: AXIS_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  axisLabel: { width: AXIS_WIDTH },
  axisLine: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
