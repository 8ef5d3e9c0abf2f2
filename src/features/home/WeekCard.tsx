import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { computeReport } from '../../domain/pay/computeReport';
import { listClockSessions } from '../../domain/session/clockState';
import { getWeekDays } from '../../domain/session/weekDays';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import type { HomeData } from '../../queries/getHomeData';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';
import { WeekStrip } from './WeekStrip';

/** Its hours are the Report's, of saved sessions only. A day with any session shows as worked. */
export function WeekCard({ data }: { data: HomeData }) {
  const { today, week, payInput } = data;
  const { timezone } = useFormatter();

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
      <WeekStrip days={days} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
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
});
