import { ScrollView, View } from 'react-native';
import { fromMinuteOfDay } from '../../../domain/time/localTime';
import { DAYS_PER_WEEK, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../domain/time/units';
import { FITTED_LINE_HEIGHT, FittedText } from '../../../ui/FittedText';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles, useTheme } from '../../../ui/theme/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { toDayProps, type GridProps } from '../gridProps';
import { COLUMN_HEADER_HEIGHT, COLUMN_PADDING_BOTTOM, DayColumn } from './DayColumn';

const AXIS_HOURS = [0, 3, 6, 9, 12, 15, 18, 21, 24];
// In points. The axis narrows before a day becomes narrower than `MIN_TOUCH_SIZE`.
const MIN_AXIS_WIDTH = 12;
const MAX_AXIS_WIDTH = 32;
const NARROW_AXIS_FONT_SIZE = 9.5;
/** A shorter timeline would leave an hour too thin to read, so the page scrolls instead. */
const MIN_TIMELINE_HEIGHT = 264;

function HourLine({ hour, top, labelWidth }: { hour: number; top: number; labelWidth: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatCompactTime } = useFormatter();
  const label = formatCompactTime(fromMinuteOfDay((hour * MINUTES_PER_HOUR) % MINUTES_PER_DAY));
  return (
    <View aria-hidden style={[styles.hourLine, { top: top - FITTED_LINE_HEIGHT / 2 }]}>
      <View style={[styles.label, { width: labelWidth }]}>
        {/* `3a` fits `MIN_AXIS_WIDTH`, and `12a` shortens to `12`. */}
        <FittedText
          candidates={[label, label.replace(/\D/g, '')]}
          width={labelWidth}
          maxFontSize={labelWidth < MAX_AXIS_WIDTH ? NARROW_AXIS_FONT_SIZE : undefined}
          color={colors.textSecondary}
        />
      </View>
      <View style={styles.line} />
    </View>
  );
}

export function WeekGrid(grid: GridProps) {
  const { days, size } = grid;
  const styles = useStyles();
  const spareWidth = Math.max(MIN_AXIS_WIDTH, size.width - DAYS_PER_WEEK * MIN_TOUCH_SIZE);
  const axisWidth = Math.min(MAX_AXIS_WIDTH, spareWidth);
  const endPadding = Math.min(SPACING.xs, spareWidth - axisWidth);
  const columnWidth = (size.width - axisWidth - endPadding) / DAYS_PER_WEEK;
  const timelineHeight = Math.max(
    MIN_TIMELINE_HEIGHT,
    Math.floor(size.height) - COLUMN_HEADER_HEIGHT - COLUMN_PADDING_BOTTOM,
  );
  const pointsPerHour = (timelineHeight * MINUTES_PER_HOUR) / MINUTES_PER_DAY;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.columns, { paddingLeft: axisWidth }]}
    >
      {AXIS_HOURS.map((hour) => (
        <HourLine
          key={hour}
          hour={hour}
          top={COLUMN_HEADER_HEIGHT + hour * pointsPerHour}
          labelWidth={axisWidth}
        />
      ))}
      {days.map((day) => (
        <DayColumn
          key={day.date}
          {...toDayProps(day, grid)}
          width={columnWidth}
          height={timelineHeight}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flexDirection: 'row' },
  hourLine: {
    position: 'absolute',
    left: 0,
    right: SPACING.xs,
    height: FITTED_LINE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // A label may reach into the inset of the first day, which keeps it off the screen's edge.
  label: { alignItems: 'center', marginLeft: 2 },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
