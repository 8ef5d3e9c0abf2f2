import type { BackupProblem } from '../../domain/backup/backupError';
import { getBackupProblemDetail, getBackupProblemSummary } from '../../i18n/backupProblems';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Dialog } from '../../ui/overlays/Dialog';
import { Text } from '../../ui/Text';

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
  const detail = getBackupProblemDetail(problem);
  return (
    <Dialog
      title={t('backup.refusedTitle')}
      message={`${getBackupProblemSummary(problem)} ${t('backup.nothingChanged')}`}
      onClose={onClose}
    >
      {detail && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
      <ButtonRow>
        <Button variant="neutral" label={t('common.close')} onPress={onClose} />
        <Button label={t('backup.chooseAnother')} onPress={onChooseAnother} />
      </ButtonRow>
    </Dialog>
  );
}
