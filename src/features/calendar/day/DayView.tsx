import { router, useIsFocused, type Href } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { listOpenShiftsOfDay } from '../../../domain/calendar/calendarDay';
import type { CalendarFilter } from '../../../domain/calendar/calendarFilter';
import type { LocalDate } from '../../../domain/time/localDate';
import { t } from '../../../i18n/translate';
import { getDayDetails, type DayDetails } from '../../../queries/getDayDetails';
import { useAppQuery } from '../../../state/useAppQuery';
import { useNow } from '../../../state/useNow';
import { useLayout } from '../../../ui/layout/useLayout';
import { Sheet } from '../../../ui/overlays/Sheet';
import { QueryView } from '../../../ui/QueryView';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/metrics';
import { useFormatter } from '../../../ui/useFormatter';
import { useMissedShifts } from '../../missedPunches/useMissedShifts';
import { DayContent } from './DayContent';
import { FollowingDays } from './FollowingDays';

interface DayViewProps {
  date: LocalDate;
  filter: CalendarFilter;
}

function DayPay({ pay }: Pick<DayDetails, 'pay'>) {
  const { formatMoney } = useFormatter();
  if (pay.length === 0) return null;
  const amount = pay.map(({ gross, currency }) => formatMoney(gross, currency)).join(' + ');
  return (
    <Text
      accessibilityLabel={t('calendar.day.estimate', { amount })}
      weight="semibold"
      style={styles.pay}
    >
      {amount}
    </Text>
  );
}

function useDay({ date, filter }: DayViewProps, onNavigate: (href: Href) => void) {
  const now = useNow();
  const query = useAppQuery(['dayDetails', date, filter], (context) =>
    getDayDetails(context, { date, filter }),
  );
  const missed = useMissedShifts(query.data ? listOpenShiftsOfDay(query.data.day) : []);
  return {
    isPending: query.isPending,
    title: useFormatter().formatDate(query.data?.day.date ?? date, 'long'),
    pay: <DayPay pay={query.data?.pay ?? []} />,
    content: (
      <QueryView query={query}>
        {({ day }) => (
          <DayContent day={day} filter={filter} now={now} missed={missed} onNavigate={onNavigate} />
        )}
      </QueryView>
    ),
  };
}

export function DaySheet({ onClose, ...props }: DayViewProps & { onClose: () => void }) {
  const isFocused = useIsFocused();
  const { isNarrow, isLargeText } = useLayout();
  const { isPending, title, pay, content } = useDay(props, (href) => {
    onClose();
    router.navigate(href);
  });
  // The sheet opens once, at the height of its content.
  if (isPending || !isFocused) return null;
  const hasRoomBesideTitle = !isNarrow && !isLargeText;
  return (
    <Sheet title={title} trailing={hasRoomBesideTitle && pay} onClose={onClose}>
      {!hasRoomBesideTitle && pay}
      {content}
    </Sheet>
  );
}

export function DayPane({
  onSelectDate,
  ...props
}: DayViewProps & { onSelectDate: (date: LocalDate) => void }) {
  const { title, pay, content } = useDay(props, (href) => router.navigate(href));
  return (
    <ScrollView contentContainerStyle={styles.pane}>
      <View style={styles.header}>
        <Text role="heading" variant="figure" weight="bold" style={styles.title}>
          {title}
        </Text>
        {pay}
      </View>
      {content}
      <FollowingDays {...props} onSelectDate={onSelectDate} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pane: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { paddingLeft: SPACING.xs },
  pay: { flexShrink: 1, paddingLeft: SPACING.xs },
});
