import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { findOpenBreak } from '../../domain/session/clockState';
import { getPlannedEndAt } from '../../domain/session/forgottenClockOut';
import { getDurationMin } from '../../domain/time/instant';
import { MS_PER_HOUR } from '../../domain/time/units';
import { formatDurationInWords } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import type { Session } from '../../domain/records/session';
import type { Shift } from '../../domain/records/shift';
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
/** The arc is three quarters of a circle, open at the bottom, which `HEIGHT` crops. */
const ARC_LENGTH = 0.75 * CIRCUMFERENCE;
const HEIGHT = 218;
/** The duration that fills the dial of a session without a planned end. */
const UNSCHEDULED_SCALE_MS = 8 * MS_PER_HOUR;

function Arc({ fraction, color }: { fraction: number; color: ColorName }) {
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
      strokeLinecap="round"
      strokeDasharray={[Math.max(fraction * ARC_LENGTH, 1), CIRCUMFERENCE]}
      transform={`rotate(135 ${centre} ${centre})`}
    />
  );
}

/** The timer of the active session or its break, inside its progress towards the planned end. */
export function SessionDial({ session, shift }: { session: Session; shift: Shift | null }) {
  const { formatTime } = useFormatter();
  const now = useNow();
  const openBreak = findOpenBreak(session);
  const plannedEndAt = getPlannedEndAt(session, shift);
  const elapsedMs = now - session.startAt;
  const scaleMs = plannedEndAt === null ? UNSCHEDULED_SCALE_MS : plannedEndAt - session.startAt;
  const isOverrun = plannedEndAt !== null && now > plannedEndAt;
  const color = openBreak ? 'statusBreak' : 'statusRunning';
  const breakStatus = openBreak && t(openBreak.paid ? 'home.onPaidBreak' : 'home.onBreak');

  function getCaption(): string {
    if (openBreak || plannedEndAt === null) {
      return t('home.since', { time: formatTime((openBreak ?? session).startAt) });
    }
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
        <Arc fraction={1} color="surfaceVariant" />
        <Arc fraction={Math.min(1, elapsedMs / scaleMs)} color={color} />
        {isOverrun && (
          <Arc fraction={Math.min(1, elapsedMs / scaleMs - 1)} color="statusOvertime" />
        )}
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
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', width: DIAMETER, height: HEIGHT },
  readout: { position: 'absolute', top: 72, left: 0, right: 0, alignItems: 'center', gap: 2 },
  caption: { maxWidth: 184 },
});
