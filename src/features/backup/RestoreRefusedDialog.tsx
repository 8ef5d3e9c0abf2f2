import type { BackupProblem } from '../../domain/backup/backupError';
import { getBackupProblemMessage } from '../../i18n/backupProblems';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Dialog } from '../../ui/overlays/Dialog';

interface RestoreRefusedDialogProps {
  problem: BackupProblem;
  onChooseAnother: () => void;
  onClose: () => void;
}

export function RestoreRefusedDialog({
  problem,
  onChooseAnother,
  onClose,
}: RestoreRefusedDialogProps) {
  return (
    <Dialog
      title={t('backup.refusedTitle')}
      message={`${getBackupProblemMessage(problem)} ${t('backup.nothingChanged')}`}
      onClose={onClose}
    >
      <ButtonRow>
        <Button variant="neutral" label={t('common.close')} onPress={onClose} />
        <Button label={t('backup.chooseAnother')} onPress={onChooseAnother} />
      </ButtonRow>
    </Dialog>
  );
}
