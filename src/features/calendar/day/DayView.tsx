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
  isWide?: boolean;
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

function useDay({ date, filter, isWide }: DayViewProps, onNavigate: (href: Href) => void) {
  const now = useNow();
  const query = useAppQuery(['dayDetails', date, filter], (context) =>
    getDayDetails(context, { date, filter }),
  );
  const missed = useMissedShifts(query.data ? listOpenShiftsOfDay(query.data.day) : []);
  return {
    isPending: query.isPending,
    // The previous day stays on screen while the next loads.
    date: query.data?.day.date ?? date,
    pay: <DayPay pay={query.data?.pay ?? []} />,
    content: (
      <QueryView query={query}>
        {({ day }) => (
          <DayContent
            day={day}
            filter={filter}
            now={now}
            missed={missed}
            isWide={isWide}
            onNavigate={onNavigate}
          />
        )}
      </QueryView>
    ),
  };
}

export function DaySheet({ onClose, ...props }: DayViewProps & { onClose: () => void }) {
  const isFocused = useIsFocused();
  const { isNarrow, isLargeText } = useLayout();
  const { formatDate } = useFormatter();
  const { isPending, date, pay, content } = useDay(props, (href) => {
    onClose();
    router.navigate(href);
  });
  // The sheet opens once, at the height of its content.
  if (isPending || !isFocused) return null;
  const title = isNarrow || isLargeText ? formatDate(date) : formatDate(date, 'long');
  return (
    <Sheet title={title} trailing={!isLargeText && pay} onClose={onClose}>
      {isLargeText && pay}
      {content}
    </Sheet>
  );
}

interface DayPaneProps extends DayViewProps {
  onSelectDate: (date: LocalDate) => void;
}

export function DayPane({ onSelectDate, ...props }: DayPaneProps) {
  const { isPending, date, pay, content } = useDay(props, (href) => router.navigate(href));
  const { formatDate } = useFormatter();
  return (
    <ScrollView contentContainerStyle={styles.pane}>
      <View style={styles.header}>
        <Text role="heading" variant="figure" weight="bold" style={styles.title}>
          {formatDate(date, 'long')}
        </Text>
        {pay}
      </View>
      {content}
      {!isPending && (
        <FollowingDays date={date} filter={props.filter} onSelectDate={onSelectDate} />
      )}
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
