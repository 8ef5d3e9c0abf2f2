import { View } from 'react-native';
import type { PayInterval, SessionEstimate } from '../../domain/pay/estimateSession';
import type { InstantRange } from '../../domain/time/instant';
import { t } from '../../i18n/translate';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles, useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';

interface SessionTimelineProps {
  /** Null while the session's times are invalid. */
  worked: SessionEstimate | null;
  planned: InstantRange | null;
  /** A stored shift colour. */
  colour: string;
}

/** The planned shift as an outlined bar, over the session as a filled bar on the same time axis. */
export function SessionTimeline({ worked, planned, colour }: SessionTimelineProps) {
  const styles = useStyles();
  const { colors, getShiftColor } = useTheme();
  const { formatTimeRange } = useFormatter();
  const shiftColor = getShiftColor(colour);
  const ranges = [worked, planned].filter((range) => range !== null);
  const axisStartAt = Math.min(...ranges.map(({ startAt }) => startAt));
  const axisMs = Math.max(1, ...ranges.map(({ endAt }) => endAt - axisStartAt));

  function getPosition({ startAt, endAt }: InstantRange) {
    return {
      marginLeft: `${(100 * (startAt - axisStartAt)) / axisMs}%`,
      width: `${(100 * (endAt - startAt)) / axisMs}%`,
    } as const;
  }

  function getIntervalStyle({ startAt, endAt, rate, overtimeTier }: PayInterval) {
    const paidColor = overtimeTier ? colors.statusOvertime : shiftColor;
    return {
      flexGrow: endAt - startAt,
      backgroundColor: rate === null ? colors.surfaceVariant : paidColor,
    };
  }

  return (
    <View style={styles.bars}>
      {planned && (
        <View style={[styles.planned, getPosition(planned), { borderColor: shiftColor }]} />
      )}
      {worked ? (
        <View
          accessible
          role="img"
          aria-label={t('session.timeline', { times: formatTimeRange(worked) })}
          style={[styles.worked, getPosition(worked)]}
        >
          {worked.intervals.map((interval) => (
            <View key={interval.startAt} style={[styles.interval, getIntervalStyle(interval)]} />
          ))}
        </View>
      ) : (
        <View style={[styles.worked, styles.empty]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { gap: SPACING.xs },
  planned: { height: 12, borderWidth: 1.5, borderRadius: RADIUS.full },
  worked: {
    flexDirection: 'row',
    gap: 2,
    height: 22,
    borderRadius: RADIUS.small,
    overflow: 'hidden',
  },
  interval: { flexBasis: 0, borderRadius: 3 },
  empty: { backgroundColor: colors.surfaceVariant },
}));
