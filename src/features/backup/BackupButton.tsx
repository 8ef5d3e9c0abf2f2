import { shareBackup } from '../../commands/shareBackup';
import { t } from '../../i18n/translate';
import { useProgressCommand } from '../../state/useProgressCommand';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';

export function BackupButton({ label, isDisabled }: { label: string; isDisabled?: boolean }) {
  const { run, progress } = useProgressCommand(shareBackup);
  return (
    <>
      <Button
        variant="tonal"
        icon="tray-arrow-up"
        label={label}
        isDisabled={isDisabled}
        onPress={run}
      />
      {progress !== null && <ProgressBar label={t('backup.backingUp')} fraction={progress} />}
    </>
  );
}
