import { StyleSheet, View } from 'react-native';
import { addDays, listDates, type LocalDate } from '../domain/time/localDate';
import { DAYS_PER_WEEK } from '../domain/time/units';
import { Text } from './Text';
import { SPACING } from './theme/metrics';
import { useFormatter } from './useFormatter';

/** Just under a seventh, so that rounding never wraps the last day of a row. */
export const WEEKDAY_COLUMN_WIDTH = '14.28%';

/** The first row of a grid of dates that starts on `fromDate`. Screen readers skip it. */
export function WeekdayHeadings({ fromDate }: { fromDate: LocalDate }) {
  const { formatDate } = useFormatter();
  return (
    <View aria-hidden style={styles.row}>
      {listDates({ fromDate, toDate: addDays(fromDate, DAYS_PER_WEEK - 1) }).map((date) => (
        <Text key={date} variant="micro" weight="semibold" align="center" style={styles.weekday}>
          {formatDate(date, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', width: '100%', paddingVertical: SPACING.sm },
  weekday: { width: WEEKDAY_COLUMN_WIDTH },
});
