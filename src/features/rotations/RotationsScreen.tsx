import { router } from 'expo-router';
import { STARTER_TEMPLATES } from '../../domain/roster/starterTemplates';
import { t } from '../../i18n/translate';
import { getRotations } from '../../queries/getRotations';
import { useAppQuery } from '../../state/useAppQuery';
import { useToday } from '../../state/useNow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/layout/StackScreen';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { CycleStrip } from './CycleStrip';
import { RotationCard } from './RotationCard';

const { day, night } = STARTER_TEMPLATES;
const SAMPLE_CYCLE = [day, day, night, night, undefined, undefined, undefined, undefined];
/** Three weeks of `SAMPLE_CYCLE`, which show how a cycle moves through the week. */
const SAMPLE_DAYS = [...SAMPLE_CYCLE, ...SAMPLE_CYCLE, ...SAMPLE_CYCLE].slice(0, 21);

export function RotationsScreen() {
  const today = useToday();
  const query = useAppQuery(['rotations'], getRotations);
  return (
    <StackScreen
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
        {(rotations) =>
          rotations.length === 0 ? (
            <EmptyState
              illustration={<CycleStrip templates={SAMPLE_DAYS} />}
              title={t('rotations.emptyTitle')}
              message={t('rotations.emptyMessage')}
            />
          ) : (
            <Section footnote={t('rotations.footnote')}>
              {rotations.map((rotation) => (
                <RotationCard key={rotation.id} rotation={rotation} today={today} />
              ))}
            </Section>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
