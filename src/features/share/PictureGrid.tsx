import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupBy } from '../../domain/collections';
import {
  getWeekRange,
  isDateInRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '../../domain/time/localDate';
import { DAYS_PER_WEEK } from '../../domain/time/units';
import type { SharedShift } from '../../queries/getSharedShifts';
import { useReferenceData } from '../../state/useSharedData';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { ShiftBlock } from '../../ui/ShiftBlock';
import { LIGHT_COLORS } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import { PictureText } from './PictureText';

const BLOCK_GAP = 4;

interface PictureGridProps {
  range: DateRange;
  shifts: SharedShift[];
}

/** Spells out each kind of shift, since a cell has room for only part of its name and times. */
function Legend({ shifts }: Pick<PictureGridProps, 'shifts'>) {
  const { formatTimeRange } = useFormatter();
  const shiftsByDescription = groupBy(shifts, ({ identity }) => identity.description);
  return (
    <View style={styles.legend}>
      {[...shiftsByDescription].map(([description, group]) => (
        <View key={description} style={styles.legendItem}>
          {group[0] && <ShiftBadge identity={group[0].identity} kind="planned" size={32} />}
          <View style={styles.legendTexts}>
            <PictureText variant="caption" weight="semibold">
              {description}
            </PictureText>
            <PictureText variant="caption" color="textSecondary">
              {[...new Set(group.map(formatTimeRange))].join(', ')}
            </PictureText>
          </View>
        </View>
      ))}
    </View>
  );
}

/** Whole weeks in seven columns, for a range of more than two weeks. */
export function PictureGrid({ range, shifts }: PictureGridProps) {
  const { weekStart } = useReferenceData().settings;
  const { formatDate } = useFormatter();
  const [gridWidth, setGridWidth] = useState(0);
  const shiftsByDate = groupBy(shifts, ({ date }) => date);
  const dates = listDates({
    fromDate: getWeekRange(range.fromDate, weekStart).fromDate,
    toDate: getWeekRange(range.toDate, weekStart).toDate,
  });
  const weeks = groupBy(dates, (date) => getWeekRange(date, weekStart).fromDate);
  const blockWidth = Math.max(gridWidth / DAYS_PER_WEEK - BLOCK_GAP, 0);

  function renderDay(date: LocalDate) {
    const isNewMonth = date.endsWith('-01') && date !== range.fromDate;
    return (
      <>
        <PictureText variant="micro" weight="semibold" color={isNewMonth ? 'primary' : 'text'}>
          {isNewMonth ? formatDate(date, 'dayMonth') : Number(date.slice(8))}
        </PictureText>
        {shiftsByDate.get(date)?.map((shift) => (
          <ShiftBlock
            key={shift.id}
            identity={shift.identity}
            range={shift}
            width={blockWidth}
            canGrow
          />
        ))}
      </>
    );
  }

  return (
    <>
      <View
        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
        style={styles.grid}
      >
        <View style={styles.week}>
          {dates.slice(0, DAYS_PER_WEEK).map((date) => (
            <View key={date} style={styles.cell}>
              <PictureText variant="micro" color="textSecondary">
                {formatDate(date, 'weekdayShort')}
              </PictureText>
            </View>
          ))}
        </View>
        {[...weeks].map(([firstDate, weekDates]) => (
          <View key={firstDate} style={[styles.week, styles.datedWeek]}>
            {weekDates.map((date) => (
              <View key={date} style={styles.cell}>
                {isDateInRange(date, range) && renderDay(date)}
              </View>
            ))}
          </View>
        ))}
      </View>
      <Legend shifts={shifts} />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: SPACING.sm },
  week: {
    flexDirection: 'row',
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: LIGHT_COLORS.divider,
  },
  datedWeek: { minHeight: 70, paddingTop: 6, paddingBottom: 10 },
  cell: { flex: 1, alignItems: 'center', gap: BLOCK_GAP },
  legend: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  legendTexts: { flex: 1 },
});
