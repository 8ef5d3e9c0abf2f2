import { acquirePro } from '../../commands/acquirePro';
import { requestSync } from '../../commands/requestSync';
import { resolveDataReset } from '../../commands/resolveDataReset';
import { t } from '../../i18n/translate';
import type { FailedSyncStatus } from '../../queries/getSyncStatus';
import { useCommand } from '../../state/useCommand';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { useToast } from '../../ui/overlays/ToastProvider';

function DataResetButtons() {
  const confirm = useConfirm();
  const resolve = useCommand(resolveDataReset);

  function confirmRemoval() {
    confirm({
      title: t('sync.dataReset.confirmTitle'),
      message: t('sync.dataReset.confirmMessage'),
      confirmLabel: t('sync.dataReset.confirm'),
      isDestructive: true,
      onConfirm: () => resolve.run('remove'),
    });
  }

  return (
    <ButtonRow>
      <Button
        size="small"
        variant="neutral"
        label={t('sync.dataReset.remove')}
        onPress={confirmRemoval}
      />
      <Button
        size="small"
        label={t('sync.dataReset.upload')}
        onPress={() => resolve.run('upload')}
      />
    </ButtonRow>
  );
}

function RestorePurchaseButton() {
  const showToast = useToast();
  const restore = useCommand(acquirePro, {
    onSuccess: (outcome) =>
      showToast({ message: t(`upgrade.outcomes.${outcome}.title`), isError: outcome !== 'owned' }),
  });
  return (
    <Button
      size="small"
      variant="tonal"
      label={t('upgrade.restore')}
      isLoading={restore.isPending}
      onPress={() => restore.run('restore')}
    />
  );
}

function RetryButton({ isRetrying }: { isRetrying: boolean }) {
  const request = useCommand(requestSync);
  return (
    <Button
      size="small"
      variant="tonal"
      label={t('common.retry')}
      isLoading={isRetrying}
      onPress={() => request.run()}
    />
  );
}

export function SyncFailureActions({ status }: { status: FailedSyncStatus }) {
  switch (status.kind) {
    case 'dataReset':
      return <DataResetButtons />;
    case 'unauthorized':
      return <RestorePurchaseButton />;
    default:
      return <RetryButton isRetrying={status.isRetrying} />;
  }
}
