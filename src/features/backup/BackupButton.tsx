import type { ComponentProps } from 'react';
import { shareBackup } from '../../commands/shareBackup';
import { t } from '../../i18n/translate';
import { useProgressCommand } from '../../state/useProgressCommand';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';

type BackupButtonProps = Pick<ComponentProps<typeof Button>, 'label' | 'isDisabled' | 'maxScale'>;

export function BackupButton(props: BackupButtonProps) {
  const { run, progress } = useProgressCommand(shareBackup);
  return (
    <>
      <Button {...props} variant="tonal" icon="tray-arrow-up" onPress={run} />
      {progress !== null && <ProgressBar label={t('backup.backingUp')} fraction={progress} />}
    </>
  );
}
