import { shareBackup } from '../../commands/shareBackup';
import { toLocalDate } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import { useProgressCommand } from '../../state/useProgressCommand';
import { useDeviceState } from '../../state/useSharedData';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { ProgressDialog } from '../../ui/overlays/ProgressDialog';
import { useFormatter } from '../../ui/useFormatter';

export function BackupRow() {
  const { lastBackupAt } = useDeviceState();
  const { formatDate, timezone } = useFormatter();
  const { run, progress } = useProgressCommand(shareBackup);
  const subtitle =
    lastBackupAt === null
      ? t('backup.neverBackedUp')
      : t('backup.lastBackup', {
          date: formatDate(toLocalDate(lastBackupAt, timezone), 'dayMonthYear'),
        });
  return (
    <>
      <ListRow
        title={t('backup.backUp')}
        subtitle={subtitle}
        leading={<IconTile icon="tray-arrow-up" color="statusRunning" />}
        onPress={run}
      />
      {progress !== null && progress < 1 && (
        <ProgressDialog title={t('backup.backingUp')} fraction={progress} />
      )}
    </>
  );
}
