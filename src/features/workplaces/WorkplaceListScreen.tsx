import { router } from 'expo-router';
import { useReferenceData } from '../../state/useSharedData';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/layout/StackScreen';
import { Section } from '../../ui/Section';
import { WorkplaceCard } from './WorkplaceCard';

export function WorkplaceListScreen() {
  const { workplaces } = useReferenceData();
  const renderCards = (isArchived: boolean) =>
    workplaces
      .filter(({ archived }) => archived === isArchived)
      .map((workplace) => <WorkplaceCard key={workplace.id} workplace={workplace} />);
  const activeCards = renderCards(false);
  const archivedCards = renderCards(true);

  return (
    <StackScreen
      title={t('workplaces.title')}
      footer={
        <Button
          icon="plus"
          label={t('workplaces.add')}
          onPress={() => router.navigate('/workplaces/new')}
        />
      }
    >
      {activeCards.length === 0 ? (
        <EmptyState
          icon="briefcase-outline"
          title={t('workplaces.list.emptyTitle')}
          message={t('workplaces.list.emptyMessage')}
        />
      ) : (
        <Section footnote={t('workplaces.list.footnote')}>{activeCards}</Section>
      )}
      {archivedCards.length > 0 && (
        <Section title={t('workplaces.list.archived')}>{archivedCards}</Section>
      )}
    </StackScreen>
  );
}
