import { router } from 'expo-router';
import { hasBaseRate } from '../../domain/pay/hasBaseRate';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';

/** Shown until there is a workplace, and every current one has a rate. */
export function RatePrompt() {
  const { workplaces, payPolicies } = useReferenceData();
  const currentWorkplaces = workplaces.filter(({ archived }) => !archived);
  const workplace = currentWorkplaces.find(({ id }) => !hasBaseRate(payPolicies, id));
  if (currentWorkplaces.length > 0 && !workplace) return null;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="cash-multiple" color="statusRunning" />}
        title={t('home.rate.title')}
        subtitle={
          workplace && currentWorkplaces.length > 1
            ? t('home.rate.workplaceMessage', { name: workplace.name })
            : t('home.rate.message')
        }
        onPress={() => router.navigate(`/workplaces/${workplace?.id ?? 'new'}`)}
      />
    </ListCard>
  );
}
