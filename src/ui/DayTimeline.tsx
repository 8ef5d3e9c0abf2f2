import { View, type DimensionValue } from 'react-native';
import type { DayInterval } from '../domain/time/dayInterval';
import { MINUTES_PER_DAY } from '../domain/time/units';
import { Text } from './Text';
import { getTint } from './theme/colors';
import { SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/theme';
import { useFormatter } from './useFormatter';

const AXIS_TIMES = ['00:00', '06:00', '12:00', '18:00'];

function toDayPercent(minutes: number): DimensionValue {
  return `${(100 * minutes) / MINUTES_PER_DAY}%`;
}

interface DayTrackProps {
  intervals: DayInterval[];
  color: string;
  /** For planned time. */
  isOutlined?: boolean;
}

/** A bar from midnight to midnight, marked with `color` during `intervals`. */
export function DayTrack({ intervals, color, isOutlined = false }: DayTrackProps) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      {AXIS_TIMES.map((time, index) => (
        <View key={time} style={[styles.quarter, index > 0 && styles.gridLine]} />
      ))}
      {intervals.map(({ startMin, endMin }) => (
        <View
          key={startMin}
          style={[
            styles.interval,
            {
              left: toDayPercent(startMin),
              width: toDayPercent(endMin - startMin),
              borderColor: color,
              backgroundColor: isOutlined ? getTint(color) : color,
            },
          ]}
        />
      ))}
    </View>
  );
}

/** The times of the grid lines of a `DayTrack` of the same width. */
export function DayAxis() {
  const styles = useStyles();
  const { formatLocalTime } = useFormatter();
  return (
    <View aria-hidden style={styles.axis}>
      {AXIS_TIMES.map((time) => (
        <Text key={time} variant="micro" color="textSecondary" style={styles.quarter}>
          {formatLocalTime(time).replace(':00\u00A0', '\u00A0')}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    height: 14,
    borderRadius: SPACING.xs,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  interval: { position: 'absolute', top: 0, bottom: 0, borderWidth: 1.5, borderRadius: SPACING.xs },
  axis: { flexDirection: 'row' },
  quarter: { flex: 1 },
  gridLine: { borderLeftWidth: 1, borderLeftColor: colors.surface },
}));
