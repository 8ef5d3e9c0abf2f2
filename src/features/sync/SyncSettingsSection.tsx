import { useState } from 'react';
import { eraseServerCopy } from '../../commands/eraseServerCopy';
import { setSyncEnabled } from '../../commands/setSyncEnabled';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { ListCard } from '../../ui/ListCard';
import { ActionRow } from '../../ui/ListRow';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { useToast } from '../../ui/overlays/ToastProvider';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { useRequirePro } from '../upgrade/useRequirePro';
import { SyncDetails } from './SyncDetails';
import { SyncToggleRow } from './SyncToggleRow';
import { TurnOffSyncDialog } from './TurnOffSyncDialog';
import { useSyncStatus } from './useSyncStatus';

export function SyncSettingsSection() {
  const { query, status } = useSyncStatus();
  const requirePro = useRequirePro();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const toggle = useCommand(setSyncEnabled);
  const erase = useCommand(eraseServerCopy, {
    onSuccess: (result) =>
      showToast(
        result === 'erased'
          ? { message: t('sync.erase.done') }
          : { message: t('sync.eraseFailed'), isError: true },
      ),
  });

  function changeToggle(isOn: boolean) {
    if (erase.isPending) return;
    if (isOn) requirePro(() => toggle.run(true));
    else setIsDialogOpen(true);
  }

  function confirmErase() {
    confirm({
      title: t('sync.erase.title'),
      message: t('sync.erase.message'),
      confirmLabel: t('sync.erase.confirm'),
      isDestructive: true,
      onConfirm: () => erase.run(),
    });
  }

  const card = (
    <ListCard>
      <SyncToggleRow status={status} isErasing={erase.isPending} onChange={changeToggle} />
      {status.kind !== 'off' && <SyncDetails status={status} />}
      {status.kind === 'off' && status.hasServerCopy && !erase.isPending && (
        <ActionRow
          icon="cloud-remove-outline"
          color="error"
          label={t('sync.erase.action')}
          onPress={confirmErase}
        />
      )}
    </ListCard>
  );

  return (
    <Section footnote={t('sync.explanation')}>
      {query.isError ? <QueryView query={query}>{() => card}</QueryView> : card}
      {isDialogOpen && (
        <TurnOffSyncDialog
          onKeepCopy={() => toggle.run(false)}
          onEraseCopy={() => erase.run()}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Section>
  );
}
