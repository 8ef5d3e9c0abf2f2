import { BackupError, type BackupProblem } from '../../domain/backup/backupError';
import type { Backup } from '../../domain/backup/backupFile';
import { parseBackup } from '../../domain/backup/parseBackup';
import type { ProgressListener } from '../../domain/progress';
import type { AppContext } from '../../services/services';

export type PickedBackup = { backup: Backup } | { problem: BackupProblem };

/** Null means that the user cancelled the picker. */
export async function pickBackup(
  { files }: AppContext,
  onProgress: ProgressListener,
): Promise<PickedBackup | null> {
  const file = await files.pickFile();
  if (!file) return null;
  try {
    return { backup: await parseBackup(file, onProgress) };
  } catch (error) {
    if (error instanceof BackupError) return { problem: error.problem };
    throw error;
  }
}
