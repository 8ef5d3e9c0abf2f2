import type { BackupProblem } from '../domain/backup/backupError';
import { MAX_BACKUP_MEGABYTES } from '../domain/backup/backupFile';
import { t } from './translate';

/** What is wrong with the file, and what to do about it. */
export function getBackupProblemSummary({ code }: BackupProblem): string {
  switch (code) {
    case 'invalidRecord':
    case 'invalidField':
      return t('backup.problems.invalid');
    case 'tooLarge':
      return t('backup.problems.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
    default:
      return t(`backup.problems.${code}`);
  }
}

/** The invalid field, for whoever repairs the file. Null if the problem concerns the whole file. */
export function getBackupProblemDetail(problem: BackupProblem): string | null {
  switch (problem.code) {
    case 'invalidRecord':
      return t('backup.problemDetails.invalidRecord', problem);
    case 'invalidField':
      return t('backup.problemDetails.invalidField', problem);
    default:
      return null;
  }
}

export function getBackupProblemMessage(problem: BackupProblem): string {
  return [getBackupProblemSummary(problem), getBackupProblemDetail(problem)]
    .filter(Boolean)
    .join('\n');
}
