import { router } from 'expo-router';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/IconTile';
import { StackScreen } from '../../ui/layout/StackScreen';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

function openEditor(id: string) {
  router.navigate({ pathname: '/calendars/[id]', params: { id } });
}

export function CalendarGroupsScreen() {
  const { calendarGroups } = useReferenceData();
  return (
    <StackScreen
      title={t('calendarGroups.title')}
      footer={
        <Button icon="plus" label={t('calendarGroups.add')} onPress={() => openEditor('new')} />
      }
    >
      {calendarGroups.length === 0 ? (
        <EmptyState
          icon="calendar-multiple"
          title={t('calendarGroups.emptyTitle')}
          message={t('calendarGroups.emptyMessage')}
        />
      ) : (
        <Section footnote={t('calendarGroups.footnote')}>
          <ListCard>
            {calendarGroups.map(({ id, name, colour }) => (
              <ListRow
                key={id}
                title={name}
                leading={<IconTile icon="calendar-blank-outline" storedColour={colour} />}
                onPress={() => openEditor(id)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </StackScreen>
  );
}
