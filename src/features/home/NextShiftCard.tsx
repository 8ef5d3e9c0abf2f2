import { router } from 'expo-router';
import { View } from 'react-native';
import type { Shift } from '../../domain/records/shift';
import { getDurationMin, type Instant } from '../../domain/time/instant';
import { toLocalDate } from '../../domain/time/zonedTime';
import { formatDurationInWords, formatTimer } from '../../i18n/durations';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useNow } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';
import { ShiftTitle } from './ShiftTitle';

/** The formatter attaches "AM", "PM" and "+1" with a no-break space. */
const SUFFIX_PATTERN = /(\u00A0\S+)/;

/** The main figure, with its suffixes set small so that a 12-hour range fits on one line. */
function LargeTimeRange({ text }: { text: string }) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const { uses24HourClock } = useFormatter();
  return (
    <Text
      variant={isNarrow ? 'title' : 'display'}
      maxScale={1}
      style={!uses24HourClock && (isNarrow ? styles.narrowTwelveHourRange : styles.twelveHourRange)}
    >
      {text.split(SUFFIX_PATTERN).map((part, index) =>
        SUFFIX_PATTERN.test(part) ? (
          <Text key={index} weight="semibold" color="textSecondary" maxScale={1}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

function getCountdown(leadMin: number, isToday: boolean): string {
  if (leadMin === 0) return t('home.startsNow');
  const duration = formatDurationInWords(Math.abs(leadMin));
  if (leadMin < 0) return t('home.startedAgo', { duration });
  return t(isToday ? 'home.startsIn' : 'home.startsInShort', { duration });
}

function NextShift({ shift, now }: { shift: Shift; now: Instant }) {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const { description } = getShiftIdentity(shift, useReferenceData());
  const { formatRelativeDate, formatTimeRange, timezone } = useFormatter();
  const date = toLocalDate(shift.startAt, timezone);
  const today = toLocalDate(now, timezone);
  const leadMin = getDurationMin({ startAt: now, endAt: shift.startAt });
  const isLate = leadMin < 0;

  function getTitle(): string {
    if (isLate) return t(isNarrow ? 'home.inProgress' : 'home.shiftInProgress');
    if (date === today) return t('home.nextShift');
    const dateText = formatRelativeDate(date, today);
    return isNarrow ? dateText : t('home.nextShiftOn', { date: dateText });
  }

  const title = getTitle();
  const countdown = getCountdown(leadMin, date === today);
  const times = formatTimeRange(shift);
  const color = isLate ? 'statusBreak' : 'text';

  return (
    <Touchable
      label={[title, countdown, times, description].join(', ')}
      onPress={() => router.navigate(`/shift/${shift.id}`)}
      style={styles.summary}
    >
      <View style={styles.header}>
        <Text variant="caption" weight="medium" color="textSecondary" maxScale={1.5}>
          {title}
        </Text>
        <View style={styles.countdown}>
          <Icon name="clock-outline" size={15} color={color} />
          <Text variant="caption" weight="semibold" color={color} maxScale={1.5}>
            {countdown}
          </Text>
        </View>
      </View>
      <LargeTimeRange text={times} />
      <ShiftTitle workplaceId={shift.workplaceId} templateId={shift.templateId} />
    </Touchable>
  );
}

interface NextShiftCardProps {
  /** Earliest first. Those that have ended are ignored. */
  shifts: readonly Shift[];
  /** Puts the button beside the shift. */
  isWide: boolean;
  onClockIn: () => void;
}

export function NextShiftCard({ shifts, isWide, onClockIn }: NextShiftCardProps) {
  const styles = useStyles();
  const now = useNow();
  const shift = shifts.find(({ endAt }) => endAt > now);
  return (
    <HeroCard style={isWide ? styles.wideCard : styles.card}>
      <View style={isWide && styles.wideSummary}>
        {shift ? (
          <NextShift shift={shift} now={now} />
        ) : (
          <View style={styles.summary}>
            <Text variant="caption" weight="medium" color="textSecondary">
              {t('home.notClockedIn')}
            </Text>
            <Text aria-hidden variant="display">
              {formatTimer(0)}
            </Text>
          </View>
        )}
      </View>
      <Button
        variant="running"
        size="large"
        icon="play"
        label={t('home.clockIn')}
        onPress={onClockIn}
        style={isWide && styles.wideButton}
      />
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xl },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxxl, padding: SPACING.xxl },
  wideSummary: { flex: 3 },
  wideButton: { flex: 2, minHeight: 72 },
  summary: { gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceVariant,
  },
  twelveHourRange: { fontSize: 34, lineHeight: 44 },
  narrowTwelveHourRange: { fontSize: 25 },
}));
