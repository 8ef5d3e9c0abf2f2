import type { BackupProblem } from '../domain/backup/backupError';
import { MAX_BACKUP_MEGABYTES } from '../domain/backup/backupFile';
import { t } from './translate';

export function getBackupProblemMessage(problem: BackupProblem): string {
  switch (problem.code) {
    case 'invalidRecord':
      return t('backup.problems.invalidRecord', problem);
    case 'invalidField':
      return t('backup.problems.invalidField', problem);
    case 'tooLarge':
      return t('backup.problems.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
    default:
      return t(`backup.problems.${problem.code}`);
  }
}
