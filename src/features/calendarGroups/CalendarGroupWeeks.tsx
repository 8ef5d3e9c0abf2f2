import { View } from 'react-native';
import { addDays } from '../../domain/time/localDate';
import type { CalendarGroupUsage } from '../../queries/getCalendarGroupUsage';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles, useTheme } from '../../ui/theme/theme';
import { WEEKDAY_COLUMN_WIDTH, WeekdayHeadings } from '../../ui/WeekdayHeadings';

/** The dates of `dailyShiftCounts` in rows of seven, outlined where there is a shift. */
export function CalendarGroupWeeks({ group, fromDate, dailyShiftCounts }: CalendarGroupUsage) {
  const styles = useStyles();
  const color = useTheme().getShiftColor(group.colour);
  const days = dailyShiftCounts.map((shiftCount, index) => ({
    date: addDays(fromDate, index),
    hasShift: shiftCount > 0,
  }));
  return (
    <View aria-hidden style={styles.grid}>
      <WeekdayHeadings fromDate={fromDate} />
      {days.map(({ date, hasShift }) => (
        <View key={date} style={styles.cell}>
          <View style={[styles.day, hasShift ? { borderColor: color } : styles.emptyDay]}>
            <Text
              variant="caption"
              weight={hasShift ? 'bold' : 'regular'}
              color="textSecondary"
              maxScale={1.3}
              style={hasShift && { color }}
            >
              {Number(date.slice(8))}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: 'auto', marginHorizontal: -2 },
  cell: { width: WEEKDAY_COLUMN_WIDTH, padding: 2 },
  day: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  emptyDay: { borderColor: colors.surfaceVariant, backgroundColor: colors.surfaceVariant },
}));
