import { router } from 'expo-router';
import { STARTER_TEMPLATES } from '../../domain/roster/starterTemplates';
import { t } from '../../i18n/translate';
import { getRotations } from '../../queries/getRotations';
import { useAppQuery } from '../../state/useAppQuery';
import { useToday } from '../../state/useNow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CardGrid } from '../../ui/layout/CardGrid';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useLayout } from '../../ui/layout/useLayout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { CycleStrip } from './CycleStrip';
import { PatternList } from './PatternList';
import { RotationCard } from './RotationCard';

const { day, night } = STARTER_TEMPLATES;
const SAMPLE_CYCLE = [day, day, night, night, undefined, undefined, undefined, undefined];
/** Two weeks of `SAMPLE_CYCLE`, which show how a cycle moves through the week. */
const SAMPLE_DAYS = [...SAMPLE_CYCLE, ...SAMPLE_CYCLE].slice(0, 14);

export function RotationsScreen() {
  const today = useToday();
  const { isTablet } = useLayout();
  const query = useAppQuery(['rotations'], getRotations);
  return (
    <StackScreen
      isWide
      title={t('rotations.title')}
      footer={
        <Button
          icon="plus"
          label={t('rotations.add')}
          onPress={() => router.navigate('/rotations/new')}
        />
      }
    >
      <QueryView query={query}>
        {(rotations) => (
          <TwoPane
            secondary={<PatternList />}
            primary={
              rotations.length === 0 ? (
                <Section title={isTablet ? t('rotations.listTitle') : undefined}>
                  <EmptyState
                    illustration={<CycleStrip templates={SAMPLE_DAYS} />}
                    title={t('rotations.emptyTitle')}
                    message={t('rotations.emptyMessage')}
                  />
                </Section>
              ) : (
                <Section title={t('rotations.listTitle')} footnote={t('rotations.footnote')}>
                  <CardGrid hasTwoColumns={false}>
                    {rotations.map((rotation) => (
                      <RotationCard key={rotation.id} rotation={rotation} today={today} />
                    ))}
                  </CardGrid>
                </Section>
              )
            }
          />
        )}
      </QueryView>
    </StackScreen>
  );
}
