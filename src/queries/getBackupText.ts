import { loadLiveRecords } from '../database/records';
import { serializeBackup } from '../domain/backup/backupFile';
import { scaleProgress, type ProgressListener } from '../domain/progress';
import type { AppContext } from '../services/services';

/** The share of the time that reading takes. The rest validates and encodes. */
const READ_SHARE = 0.2;

export async function getBackupText(
  { database, time }: AppContext,
  onProgress?: ProgressListener,
): Promise<string> {
  const records = await database.read((reader) =>
    loadLiveRecords(reader, onProgress && scaleProgress(onProgress, 0, READ_SHARE)),
  );
  return serializeBackup(
    { exportedAt: time.getNow(), records },
    onProgress && scaleProgress(onProgress, READ_SHARE, 1),
  );
}
