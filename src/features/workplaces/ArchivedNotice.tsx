import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Notice } from '../../ui/Notice';
import { useArchive } from './useArchive';

export function ArchivedNotice() {
  const { isArchived, futureShiftCount, setArchived, confirmShiftRemoval } = useArchive();
  if (!isArchived) return null;
  return (
    <Notice
      tone="info"
      icon="archive-outline"
      title={t('workplaces.menu.archivedTitle')}
      message={t('workplaces.menu.archivedMessage')}
    >
      <ButtonRow>
        <Button
          variant="tonal"
          size="small"
          label={t('workplaces.menu.restore')}
          onPress={() => setArchived(false)}
        />
        {futureShiftCount > 0 && (
          <Button
            variant="neutral"
            size="small"
            label={t('workplaces.upcoming.remove', { count: futureShiftCount })}
            onPress={confirmShiftRemoval}
          />
        )}
      </ButtonRow>
    </Notice>
  );
}
