import { router } from 'expo-router';
import type { Workplace } from '../../domain/records/workplace';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CardGrid } from '../../ui/layout/CardGrid';
import { StackScreen } from '../../ui/layout/StackScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { Section } from '../../ui/Section';
import { WorkplaceCard } from './WorkplaceCard';

export function WorkplaceListScreen() {
  const { workplaces } = useReferenceData();
  const activeWorkplaces = workplaces.filter(({ archived }) => !archived);
  const archivedWorkplaces = workplaces.filter(({ archived }) => archived);
  const hasTwoColumns = useLayout().isTablet && activeWorkplaces.length > 1;
  const renderCards = (listedWorkplaces: Workplace[]) => (
    <CardGrid hasTwoColumns={hasTwoColumns}>
      {listedWorkplaces.map((workplace) => (
        <WorkplaceCard key={workplace.id} workplace={workplace} />
      ))}
    </CardGrid>
  );

  return (
    <StackScreen
      isWide={hasTwoColumns}
      isCentered={workplaces.length === 0}
      title={t('workplaces.title')}
      footer={
        <Button
          icon="plus"
          label={t('workplaces.add')}
          onPress={() => router.navigate('/workplaces/new')}
        />
      }
    >
      {activeWorkplaces.length === 0 ? (
        <EmptyState
          icon="briefcase-outline"
          title={t('workplaces.list.emptyTitle')}
          message={t('workplaces.list.emptyMessage')}
        />
      ) : (
        <Section footnote={t('workplaces.list.footnote')}>{renderCards(activeWorkplaces)}</Section>
      )}
      {archivedWorkplaces.length > 0 && (
        <Section title={t('workplaces.list.archived')}>{renderCards(archivedWorkplaces)}</Section>
      )}
    </StackScreen>
  );
}
