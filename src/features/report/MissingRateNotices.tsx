import { router } from 'expo-router';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

/** One notice for each of `workplaceIds`, whose hours earn nothing for lack of a rate. */
export function MissingRateNotices({ workplaceIds }: { workplaceIds: readonly string[] }) {
  const { workplaces } = useReferenceData();
  return workplaces
    .filter(({ id }) => workplaceIds.includes(id))
    .map(({ id, name }) => (
      <Notice
        key={id}
        tone="warning"
        icon="cash-remove"
        title={t('report.noRate.workplaceTitle', { name })}
        message={t('report.noRate.workplaceMessage')}
      >
        <Button
          variant="tonal"
          size="small"
          label={t('report.noRate.action')}
          accessibilityLabel={t('report.noRate.workplaceAction', { name })}
          onPress={() => router.navigate(`/workplaces/${id}`)}
        />
      </Notice>
    ));
}
