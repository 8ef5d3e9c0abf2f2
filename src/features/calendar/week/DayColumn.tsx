import { memo } from 'react';
import { View } from 'react-native';
import { sumOvertimeMin } from '../../../domain/calendar/calendarDay';
import { layOutSegments } from '../../../domain/calendar/layOutSegments';
import { toMinuteOfDay } from '../../../domain/time/localTime';
import { MINUTES_PER_DAY } from '../../../domain/time/units';
import { toLocalTime } from '../../../domain/time/zonedTime';
import { useNow } from '../../../state/useNow';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { DayButton } from '../DayButton';
import { HolidayMark, OvertimeMark } from '../DayMarks';
import { DayNumber } from '../DayNumber';
import type { DayProps } from '../gridProps';
import { LeaveBar, SegmentGroupBars } from './TimelineBars';

export const COLUMN_HEADER_HEIGHT = 62;
export const COLUMN_PADDING_BOTTOM = 14;
const COLUMN_INSET = 2;

function NowLine({ timelineHeight }: { timelineHeight: number }) {
  const styles = useStyles();
  const minute = toMinuteOfDay(toLocalTime(useNow(), useFormatter().timezone));
  return (
    <View style={[styles.nowLine, { top: (minute / MINUTES_PER_DAY) * timelineHeight - 1 }]}>
      <View style={styles.nowDot} />
    </View>
  );
}

/** `height` is that of the 24 hours, without the header. */
export const DayColumn = memo(function DayColumn({ width, height, ...dayProps }: DayProps) {
  const { day, isToday } = dayProps;
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const overtimeMin = sumOvertimeMin(day);
  const timeline = { width: width - 2 * COLUMN_INSET, height };
  const [leave] = day.leaves;

  return (
    <DayButton {...dayProps} style={{ width, paddingBottom: COLUMN_PADDING_BOTTOM }}>
      <View style={styles.header}>
        <Text variant="micro" color={isToday ? 'primary' : 'textSecondary'}>
          {formatDate(day.date, 'weekdayShort')}
        </Text>
        <DayNumber {...dayProps} />
        <View style={styles.marks}>
          {day.holidays.length > 0 && <HolidayMark />}
          {overtimeMin > 0 && <OvertimeMark overtimeMin={overtimeMin} width={timeline.width} />}
        </View>
      </View>
      <View style={timeline}>
        {leave && <LeaveBar leave={leave} timeline={timeline} />}
        {layOutSegments(day.segments).map((group) => (
          <SegmentGroupBars key={group.id} group={group} timeline={timeline} />
        ))}
        {isToday && <NowLine timelineHeight={height} />}
      </View>
    </DayButton>
  );
});

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: 'center', height: COLUMN_HEADER_HEIGHT, paddingTop: SPACING.sm },
  marks: { flexDirection: 'row', alignItems: 'center' },
  nowLine: {
    position: 'absolute',
    left: -COLUMN_INSET,
    right: -COLUMN_INSET,
    height: 2,
    justifyContent: 'center',
    backgroundColor: colors.primary,
  },
  nowDot: { width: 7, height: 7, borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
