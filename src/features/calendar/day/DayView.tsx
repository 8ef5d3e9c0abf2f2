import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CalendarFilter } from '../../../domain/calendar/calendarFilter';
import type { LocalDate } from '../../../domain/time/localDate';
import { t } from '../../../i18n/translate';
import { getDayDetails, type DayDetails } from '../../../queries/getDayDetails';
import { useAppQuery } from '../../../state/useAppQuery';
import { useTabPadding } from '../../../ui/layout/TabScreen';
import { useLayout } from '../../../ui/layout/useLayout';
import { Sheet } from '../../../ui/overlays/Sheet';
import { QueryView } from '../../../ui/QueryView';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/metrics';
import { useFormatter } from '../../../ui/useFormatter';
import { DayContent } from './DayContent';
import { FollowingDays } from './FollowingDays';

interface DayViewProps {
  date: LocalDate;
  filter: CalendarFilter;
}

function DayPay({ pay = [] }: Partial<Pick<DayDetails, 'pay'>>) {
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

function useDayDetails(date: LocalDate, filter: CalendarFilter) {
  return useAppQuery(['dayDetails', date, filter], (context) =>
    getDayDetails(context, { date, filter }),
  );
}

export function DaySheet({ date, filter, onClose }: DayViewProps & { onClose: () => void }) {
  const isFocused = useIsFocused();
  const { isNarrow, isLargeText } = useLayout();
  const { formatDate } = useFormatter();
  const query = useDayDetails(date, filter);
  // The sheet opens once, at the height of its content.
  if (query.isPending || !isFocused) return null;
  const title = isNarrow || isLargeText ? formatDate(date) : formatDate(date, 'long');
  const pay = <DayPay pay={query.data?.pay} />;
  return (
    <Sheet title={title} trailing={!isLargeText && pay} onClose={onClose}>
      {isLargeText && pay}
      <QueryView query={query}>
        {({ day }) => (
          <DayContent
            day={day}
            filter={filter}
            onNavigate={(href) => {
              onClose();
              router.navigate(href);
            }}
          />
        )}
      </QueryView>
    </Sheet>
  );
}

interface DayPaneProps extends DayViewProps {
  isWide: boolean;
  onSelectDate: (date: LocalDate) => void;
}

export function DayPane({ date, filter, isWide, onSelectDate }: DayPaneProps) {
  const { formatDate } = useFormatter();
  const query = useDayDetails(date, filter);
  const { paddingBottom } = useTabPadding();
  // The previous day stays on screen while the next loads.
  const shownDate = query.data?.day.date ?? date;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  // A day that is chosen from the end of the pane would otherwise open above the visible part.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [shownDate]);
  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={[styles.pane, { paddingBottom }]}>
      <View style={styles.header}>
        <Text role="heading" variant="figure" weight="bold" style={styles.title}>
          {formatDate(shownDate, 'long')}
        </Text>
        <DayPay pay={query.data?.pay} />
      </View>
      <QueryView query={query}>
        {({ day }) => (
          <DayContent
            day={day}
            filter={filter}
            isWide={isWide}
            footer={<FollowingDays date={day.date} filter={filter} onSelectDate={onSelectDate} />}
            onNavigate={(href) => router.navigate(href)}
          />
        )}
      </QueryView>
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
