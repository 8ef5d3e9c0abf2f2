import { router } from 'expo-router';
import { t } from '../../i18n/translate';
import { getCalendarGroupUsage } from '../../queries/getCalendarGroupUsage';
import { useAppQuery } from '../../state/useAppQuery';
import { useToday } from '../../state/useNow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CardGrid } from '../../ui/layout/CardGrid';
import { StackScreen } from '../../ui/layout/StackScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { CalendarGroupCard } from './CalendarGroupCard';

export function CalendarGroupsScreen() {
  const today = useToday();
  const query = useAppQuery(['calendarGroupUsage', today], (context) =>
    getCalendarGroupUsage(context, today),
  );
  const hasTwoColumns = useLayout().isTablet && (query.data?.length ?? 0) > 1;
  return (
    <StackScreen
      isWide={hasTwoColumns}
      isCentered={query.data?.length === 0}
      title={t('calendarGroups.title')}
      footer={
        <Button
          icon="plus"
          label={t('calendarGroups.add')}
          onPress={() => router.navigate('/calendars/new')}
        />
      }
    >
      <QueryView query={query}>
        {(usages) =>
          usages.length === 0 ? (
            <EmptyState
              icon="calendar-multiple"
              title={t('calendarGroups.emptyTitle')}
              message={t('calendarGroups.emptyMessage')}
            />
          ) : (
            <Section footnote={t('calendarGroups.footnote')}>
              <CardGrid hasTwoColumns={hasTwoColumns}>
                {usages.map((usage) => (
                  <CalendarGroupCard key={usage.group.id} usage={usage} />
                ))}
              </CardGrid>
            </Section>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
