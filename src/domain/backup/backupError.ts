/** Why a file cannot be restored. */
export type BackupProblem =
  | { code: 'tooLarge' | 'notUtf8' | 'notBackup' | 'damaged' | 'newerVersion' }
  | { code: 'invalidField'; field: string; reason: string }
  | {
      code: 'invalidRecord';
      /** Counted from 1. */
      recordNumber: number;
      /** The record's type and field, such as `Session.endAt`. */
      field: string;
      reason: string;
    };

export class BackupError extends Error {
  override name = 'BackupError';

  constructor(readonly problem: BackupProblem) {
    super(`The backup file was refused: ${problem.code}`);
  }
}
