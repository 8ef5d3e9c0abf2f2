import { router } from 'expo-router';
import { sumBy } from '../../domain/collections';
import { t } from '../../i18n/translate';
import type { CalendarGroupUsage } from '../../queries/getCalendarGroupUsage';
import { DayStrip } from '../../ui/DayStrip';
import { IconTile } from '../../ui/IconTile';
import { useLayout } from '../../ui/layout/useLayout';
import { LinkCard } from '../../ui/LinkCard';
import { Text } from '../../ui/Text';
import { CalendarGroupWeeks } from './CalendarGroupWeeks';

export function CalendarGroupCard({ usage }: { usage: CalendarGroupUsage }) {
  const { isTablet, isLargeText } = useLayout();
  const { group, dailyShiftCounts } = usage;
  const { id, name, colour } = group;
  const summary = t('calendarGroups.shiftCount', {
    count: sumBy(dailyShiftCounts, (shiftCount) => shiftCount),
  });
  return (
    <LinkCard
      label={t('common.labelWithValue', { label: name, value: summary })}
      onPress={() => router.navigate({ pathname: '/calendars/[id]', params: { id } })}
      leading={!isLargeText && <IconTile icon="calendar-blank-outline" storedColour={colour} />}
      titles={
        <>
          <Text weight="semibold">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
        </>
      }
    >
      {isTablet ? (
        <CalendarGroupWeeks {...usage} />
      ) : (
        <DayStrip
          colours={dailyShiftCounts.map((shiftCount) => (shiftCount > 0 ? colour : null))}
        />
      )}
    </LinkCard>
  );
}
