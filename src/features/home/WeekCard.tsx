import { router } from 'expo-router';
import { View } from 'react-native';
import { computeReport } from '../../domain/pay/computeReport';
import { listClockSessions } from '../../domain/session/clockState';
import { getWeekDays, type WeekDay } from '../../domain/session/weekDays';
import { formatHours } from '../../i18n/durations';
import { getLeaveIdentity } from '../../i18n/leaveIdentity';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { describeWeekDay } from '../../i18n/weekDayText';
import type { HomeData } from '../../queries/getHomeData';
import { useReferenceData } from '../../state/useSharedData';
import { Card } from '../../ui/Card';
import { toIconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { useLayout } from '../../ui/layout/useLayout';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';

/** A pane of a tablet in portrait is as narrow as a small phone. */
const MIN_WIDE_PANE_WINDOW = 940;

function DayBadge({ day }: { day: WeekDay }) {
  const styles = useStyles();
  const referenceData = useReferenceData();
  const { width, isNarrow, isTablet } = useLayout();
  const size = isNarrow || (isTablet && width < MIN_WIDE_PANE_WINDOW) ? 33 : 40;
  if (day.kind === 'off') {
    return (
      <View style={[styles.dayOff, { width: size, height: size }]}>
        <Text variant="micro" color="textSecondary">
          {t('common.dayOff')}
        </Text>
      </View>
    );
  }
  if (day.kind === 'leave') {
    const { icon, colour } = getLeaveIdentity(day.leaveKind);
    return <IconTile icon={toIconName(icon)} storedColour={colour} size={size} />;
  }
  return <ShiftBadge identity={getShiftIdentity(day, referenceData)} kind={day.kind} size={size} />;
}

/** Its hours are the Report's, of saved sessions only. A day with any session shows as worked. */
export function WeekCard({ data }: { data: HomeData }) {
  const { today, week, payInput } = data;
  const styles = useStyles();
  const referenceData = useReferenceData();
  const { formatDate, timezone } = useFormatter();

  const { paidMin, scheduledMin } = computeReport(payInput, { range: week }).totals;
  const sessions = [...payInput.sessions, ...listClockSessions(data)];
  const days = getWeekDays({ ...payInput, sessions }, week, timezone);
  const paidHours = formatHours(paidMin);
  const suffix =
    scheduledMin > 0
      ? t('home.week.paidOf', { hours: formatHours(scheduledMin) })
      : t('home.week.paid');

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${t('home.week.title')}. ${paidHours} ${suffix}`}
        accessibilityHint={t('home.week.hint')}
        onPress={() => router.navigate('/calendar')}
        style={styles.header}
      >
        <Text variant="heading">{t('home.week.title')}</Text>
        <Text variant="caption" color="textSecondary">
          <Text variant="caption" weight="bold">
            {paidHours}
          </Text>{' '}
          {suffix}
        </Text>
      </Touchable>
      <View style={styles.days}>
        {days.map((day) => (
          <Touchable
            key={day.date}
            label={describeWeekDay(day, formatDate(day.date, 'weekdayShort'), referenceData)}
            accessibilityHint={t('home.week.dayHint')}
            onPress={() => router.navigate({ pathname: '/calendar', params: { date: day.date } })}
            style={styles.day}
          >
            <Text
              variant="micro"
              weight={day.date === today ? 'bold' : 'medium'}
              color={day.date === today ? 'primary' : 'textSecondary'}
            >
              {formatDate(day.date, 'weekdayShort')}
            </Text>
            <DayBadge day={day} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, paddingTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    alignContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  // A day's touch target is wider than its badge; the margin aligns the outer badges.
  days: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -SPACING.xs },
  day: { flex: 1, maxWidth: 48, alignItems: 'center', gap: 6, borderRadius: RADIUS.small },
  dayOff: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
