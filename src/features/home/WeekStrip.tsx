import { router } from 'expo-router';
import { View } from 'react-native';
import type { WeekDay } from '../../domain/session/weekDays';
import type { LocalDate } from '../../domain/time/localDate';
import { getLeaveIdentity } from '../../i18n/leaveIdentity';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { describeWeekDay } from '../../i18n/weekDayText';
import { useReferenceData } from '../../state/useSharedData';
import { toIconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { useLayout } from '../../ui/layout/useLayout';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { Text } from '../../ui/Text';
import { RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';

/** A pane of a tablet in portrait is as narrow as a small phone. */
const MIN_WIDE_PANE_WINDOW = 940;

function DayBadge({ day, size }: { day: WeekDay; size: number }) {
  const styles = useStyles();
  const referenceData = useReferenceData();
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

/** Each day opens in the calendar. Seven touch targets do not fit a narrow card, which has one. */
export function WeekStrip({ days, today }: { days: readonly WeekDay[]; today: LocalDate }) {
  const styles = useStyles();
  const referenceData = useReferenceData();
  const { width, isNarrow, isTablet } = useLayout();
  const isCompact = isNarrow || (isTablet && width < MIN_WIDE_PANE_WINDOW);
  const { formatDate } = useFormatter();
  const describeDay = (day: WeekDay) =>
    describeWeekDay(day, formatDate(day.date, 'weekdayShort'), referenceData);
  const renderDay = (day: WeekDay) => (
    <>
      <Text
        variant="micro"
        weight={day.date === today ? 'bold' : 'medium'}
        color={day.date === today ? 'primary' : 'textSecondary'}
      >
        {formatDate(day.date, 'weekdayShort')}
      </Text>
      <DayBadge day={day} size={isCompact ? 33 : 40} />
    </>
  );

  if (isCompact) {
    return (
      <Touchable
        label={days.map(describeDay).join('. ')}
        accessibilityHint={t('home.week.hint')}
        onPress={() => router.navigate('/calendar')}
        style={styles.days}
      >
        {days.map((day) => (
          <View key={day.date} style={styles.day}>
            {renderDay(day)}
          </View>
        ))}
      </Touchable>
    );
  }
  return (
    <View style={styles.days}>
      {days.map((day) => (
        <Touchable
          key={day.date}
          label={describeDay(day)}
          accessibilityHint={t('home.week.dayHint')}
          onPress={() => router.navigate({ pathname: '/calendar', params: { date: day.date } })}
          style={styles.day}
        >
          {renderDay(day)}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A day's touch target is wider than its badge; the margin makes it 44 points at a width of 360.
  days: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -6 },
  day: { flex: 1, maxWidth: 48, alignItems: 'center', gap: 6, borderRadius: RADIUS.small },
  dayOff: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
