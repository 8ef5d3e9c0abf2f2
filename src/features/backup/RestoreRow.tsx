import { useState } from 'react';
import { restoreBackup } from '../../commands/restoreBackup';
import type { Backup } from '../../domain/backup/backupFile';
import { t } from '../../i18n/translate';
import { useProgressCommand } from '../../state/useProgressCommand';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ProgressDialog } from '../../ui/overlays/ProgressDialog';
import { useToast } from '../../ui/overlays/ToastProvider';
import { pickBackup, type PickedBackup } from './pickBackup';
import { RestorePreviewDialog } from './RestorePreviewDialog';
import { RestoreRefusedDialog } from './RestoreRefusedDialog';

export function RestoreRow() {
  const showToast = useToast();
  const [picked, setPicked] = useState<PickedBackup | null>(null);
  const closeDialog = () => setPicked(null);
  const pick = useProgressCommand(pickBackup, (result) => setPicked(result));

  const restore = useProgressCommand(
    (context, onProgress, backup: Backup) => restoreBackup(context, { backup, onProgress }),
    ({ restoredCount: count }) =>
      showToast({
        message: count > 0 ? t('backup.restored', { count }) : t('backup.nothingToRestore'),
      }),
  );

  return (
    <>
      <ListRow
        title={t('backup.restore')}
        subtitle={t('backup.restoreHint')}
        leading={<IconTile icon="backup-restore" color="statusRunning" />}
        onPress={pick.run}
      />
      {pick.progress !== null && (
        <ProgressDialog title={t('backup.reading')} fraction={pick.progress} />
      )}
      {restore.progress !== null && (
        <ProgressDialog title={t('backup.restoring')} fraction={restore.progress} />
      )}
      {picked && 'backup' in picked && (
        <RestorePreviewDialog
          backup={picked.backup}
          onClose={closeDialog}
          onConfirm={() => {
            closeDialog();
            restore.run(picked.backup);
          }}
        />
      )}
      {picked && 'problem' in picked && (
        <RestoreRefusedDialog
          problem={picked.problem}
          onClose={closeDialog}
          onChooseAnother={() => {
            closeDialog();
            pick.run();
          }}
        />
      )}
    </>
  );
}
