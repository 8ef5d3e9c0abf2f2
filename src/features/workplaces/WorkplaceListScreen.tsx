import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { Workplace } from '../../domain/records/workplace';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/layout/StackScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { Section } from '../../ui/Section';
import { SPACING } from '../../ui/theme/metrics';
import { WorkplaceCard } from './WorkplaceCard';

function WorkplaceGrid({
  workplaces,
  hasTwoColumns,
}: {
  workplaces: Workplace[];
  hasTwoColumns: boolean;
}) {
  return (
    <View style={styles.grid}>
      {workplaces.map((workplace) => (
        <View key={workplace.id} style={[styles.cell, hasTwoColumns && styles.halfCell]}>
          <WorkplaceCard workplace={workplace} />
        </View>
      ))}
    </View>
  );
}

export function WorkplaceListScreen() {
  const { workplaces } = useReferenceData();
  const activeWorkplaces = workplaces.filter(({ archived }) => !archived);
  const archivedWorkplaces = workplaces.filter(({ archived }) => archived);
  const hasTwoColumns = useLayout().isTablet && activeWorkplaces.length > 1;

  return (
    <StackScreen
      isWide={hasTwoColumns}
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
        <Section footnote={t('workplaces.list.footnote')}>
          <WorkplaceGrid workplaces={activeWorkplaces} hasTwoColumns={hasTwoColumns} />
        </Section>
      )}
      {archivedWorkplaces.length > 0 && (
        <Section title={t('workplaces.list.archived')}>
          <WorkplaceGrid workplaces={archivedWorkplaces} hasTwoColumns={hasTwoColumns} />
        </Section>
      )}
    </StackScreen>
  );
}

const CELL_PADDING = SPACING.md / 2;

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: -CELL_PADDING,
  },
  cell: { width: '100%', paddingHorizontal: CELL_PADDING },
  halfCell: { width: '50%' },
});
