import { loadLiveRecords } from '../database/records';
import { serializeBackup } from '../domain/backup/backupFile';
import type { ProgressListener } from '../domain/progress';
import type { AppContext } from '../services/services';

export async function getBackupText(
  { database, time }: AppContext,
  onProgress?: ProgressListener,
): Promise<string> {
  const records = await database.read(loadLiveRecords);
  return serializeBackup({ exportedAt: time.getNow(), records }, onProgress);
}
