import type { Href } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { listOpenShiftsOfDay, type CalendarDay } from '../../../domain/calendar/calendarDay';
import type { CalendarFilter } from '../../../domain/calendar/calendarFilter';
import type { Instant } from '../../../domain/time/instant';
import { t } from '../../../i18n/translate';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { SPACING } from '../../../ui/theme/metrics';
import { toFilterParams } from '../toFilterParams';

export interface DayActionsProps {
  day: CalendarDay;
  filter: CalendarFilter;
  now: Instant;
  onNavigate: (href: Href) => void;
}

/** Hours start from the day's shift that has begun, and leave at the workplace of its first shift. */
export function DayActions({ day, filter, now, onNavigate }: DayActionsProps) {
  const openShifts = listOpenShiftsOfDay(day);
  const startedShift = openShifts.find(({ startAt }) => startAt <= now);
  const replacedWork = openShifts[0] ?? day.entries[0];

  function openEditor(pathname: string, params?: Record<string, string>) {
    onNavigate({ pathname, params: { date: day.date, ...toFilterParams(filter), ...params } });
  }

  return (
    <View style={styles.actions}>
      <ButtonRow>
        <Button
          variant="tonal"
          icon="calendar-plus"
          label={t('calendar.day.addShift')}
          onPress={() => openEditor('/shift/new')}
        />
        <Button
          variant="tonal"
          icon="clock-plus-outline"
          label={t('calendar.day.addHours')}
          onPress={() => openEditor('/session/new', startedShift && { shiftId: startedShift.id })}
        />
      </ButtonRow>
      <Button
        variant="text"
        size="small"
        icon="beach"
        label={t('calendar.day.addLeave')}
        onPress={() =>
          openEditor('/leave/new', replacedWork && { workplaceId: replacedWork.workplaceId })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs, paddingTop: SPACING.xs } });
