import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Session } from '../../domain/records/session';
import type { Shift } from '../../domain/records/shift';
import { findOpenBreak } from '../../domain/session/clockState';
import { getPlannedEndAt } from '../../domain/session/forgottenClockOut';
import { getDurationMin, type Instant } from '../../domain/time/instant';
import { MS_PER_HOUR } from '../../domain/time/units';
import { formatDurationInWords } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { useNow } from '../../state/useNow';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { useTheme } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { Timer } from './Timer';

const DIAMETER = 244;
const STROKE_WIDTH = 12;
const ARC_RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * ARC_RADIUS;
/** The arc is open at the bottom, which `HEIGHT` crops. */
const ARC_START_DEG = 135;
const ARC_SWEEP_DEG = 270;
const ARC_LENGTH = (ARC_SWEEP_DEG / 360) * CIRCUMFERENCE;
const HEIGHT = 218;
/** The duration that fills the dial of a session without a planned end. */
const UNSCHEDULED_SCALE_MS = 8 * MS_PER_HOUR;

interface ArcProps {
  /** Of the full arc, from 0 to 1. */
  startFraction?: number;
  endFraction: number;
  color: ColorName;
  lineCap?: 'round' | 'butt';
}

function Arc({ startFraction = 0, endFraction, color, lineCap = 'round' }: ArcProps) {
  const { colors } = useTheme();
  const centre = DIAMETER / 2;
  return (
    <Circle
      cx={centre}
      cy={centre}
      r={ARC_RADIUS}
      fill="none"
      stroke={colors[color]}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap={lineCap}
      strokeDasharray={[Math.max((endFraction - startFraction) * ARC_LENGTH, 1), CIRCUMFERENCE]}
      transform={`rotate(${ARC_START_DEG + startFraction * ARC_SWEEP_DEG} ${centre} ${centre})`}
    />
  );
}

interface SessionDialProps {
  session: Session;
  shift: Shift | null;
  /** Drawn in the opening of the arc. */
  children?: ReactNode;
}

/** The timer of the active session or its break, inside its progress towards the planned end. */
export function SessionDial({ session, shift, children }: SessionDialProps) {
  const { formatTime } = useFormatter();
  const now = useNow();
  const openBreak = findOpenBreak(session);
  const plannedEndAt = getPlannedEndAt(session, shift);
  const scaleMs = plannedEndAt === null ? UNSCHEDULED_SCALE_MS : plannedEndAt - session.startAt;
  const toFraction = (instant: Instant) => (instant - session.startAt) / scaleMs;
  const isOverrun = plannedEndAt !== null && now > plannedEndAt;
  const color = openBreak ? 'statusBreak' : 'statusRunning';
  const breakStatus = openBreak && t(openBreak.paid ? 'home.onPaidBreak' : 'home.onBreak');

  function getCaption(): string {
    if (openBreak) return t('home.since', { time: formatTime(openBreak.startAt) });
    if (plannedEndAt === null) return t('home.noPlannedEnd');
    const duration = formatDurationInWords(
      Math.abs(getDurationMin({ startAt: now, endAt: plannedEndAt })),
    );
    return t(isOverrun ? 'home.timeOver' : 'home.timeLeft', {
      duration,
      time: formatTime(plannedEndAt),
    });
  }

  return (
    <View style={styles.dial}>
      <Svg aria-hidden width={DIAMETER} height={HEIGHT}>
        <Arc endFraction={1} color="surfaceVariant" />
        <Arc endFraction={Math.min(1, toFraction(now))} color={color} />
        {session.breaks.map(
          ({ id, startAt, endAt }) =>
            endAt !== null &&
            toFraction(endAt) <= 1 && (
              <Arc
                key={id}
                startFraction={toFraction(startAt)}
                endFraction={toFraction(endAt)}
                color="statusBreak"
                lineCap="butt"
              />
            ),
        )}
        {isOverrun && <Arc endFraction={Math.min(1, toFraction(now) - 1)} color="statusOvertime" />}
      </Svg>
      <View style={styles.readout}>
        <Text variant="caption" weight="semibold" color={color} maxScale={1.3}>
          {breakStatus ?? t('home.onTheClock')}
        </Text>
        <Timer startAt={(openBreak ?? session).startAt} omitsZeroHours={openBreak !== undefined} />
        <Text
          variant="caption"
          color={isOverrun && !openBreak ? 'statusOvertime' : 'textSecondary'}
          align="center"
          maxScale={1.3}
          style={styles.caption}
        >
          {getCaption()}
        </Text>
      </View>
      <View style={styles.opening}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', width: DIAMETER, height: HEIGHT },
  readout: { position: 'absolute', top: 66, left: 0, right: 0, alignItems: 'center', gap: 2 },
  caption: { maxWidth: 200 },
  opening: { position: 'absolute', bottom: 0, left: 0, right: 0, alignItems: 'center' },
});
