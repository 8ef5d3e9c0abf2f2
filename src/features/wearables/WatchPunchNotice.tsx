import { t } from '../../i18n/translate';
import { getUnappliedPunches } from '../../queries/getUnappliedPunches';
import { useAppQuery } from '../../state/useAppQuery';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { UnappliedPunchRow } from './UnappliedPunchRow';

/** The watch punches that could not be applied. Renders nothing while there are none. */
export function WatchPunchNotice() {
  const { data } = useAppQuery(['unappliedPunches'], getUnappliedPunches);
  if (!data?.totalCount) return null;
  const { punches, totalCount: count } = data;
  const unlistedCount = count - punches.length;
  return (
    <Notice
      tone="warning"
      icon="watch"
      title={t('wearables.unapplied.title', { count })}
      message={t('wearables.unapplied.message', { count })}
    >
      {punches.map((punch) => (
        <UnappliedPunchRow key={punch.id} punch={punch} />
      ))}
      {unlistedCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('wearables.unapplied.more', { count: unlistedCount })}
        </Text>
      )}
    </Notice>
  );
}
