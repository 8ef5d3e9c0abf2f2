import { useState } from 'react';
import { restoreBackup } from '../../commands/restoreBackup';
import type { Backup } from '../../domain/backup/backupFile';
import { getBackupProblemMessage } from '../../i18n/backupProblems';
import { t } from '../../i18n/translate';
import { useProgressCommand } from '../../state/useProgressCommand';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { ProgressDialog } from '../../ui/overlays/ProgressDialog';
import { useToast } from '../../ui/overlays/ToastProvider';
import { pickBackup } from './pickBackup';
import { RestorePreviewDialog } from './RestorePreviewDialog';

export function RestoreRow() {
  const showToast = useToast();
  const confirm = useConfirm();
  const [previewedBackup, setPreviewedBackup] = useState<Backup | null>(null);

  const pick = useProgressCommand(pickBackup, (picked) => {
    if (!picked) return;
    if ('backup' in picked) {
      setPreviewedBackup(picked.backup);
      return;
    }
    confirm({
      title: t('backup.refusedTitle'),
      message: `${getBackupProblemMessage(picked.problem)} ${t('backup.nothingChanged')}`,
      cancelLabel: t('common.close'),
      confirmLabel: t('backup.chooseAnother'),
      onConfirm: () => pick.run(),
    });
  });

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
      {previewedBackup && (
        <RestorePreviewDialog
          backup={previewedBackup}
          onClose={() => setPreviewedBackup(null)}
          onConfirm={() => {
            setPreviewedBackup(null);
            restore.run(previewedBackup);
          }}
        />
      )}
    </>
  );
}
