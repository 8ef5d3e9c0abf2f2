import { loadLiveRecords } from '../database/records';
import { serializeBackup } from '../domain/backup/backupFile';
import type { ProgressListener } from '../domain/progress';
import type { AppContext } from '../services/services';

/** The share of the time that reading takes. The rest validates and encodes. */
const READ_SHARE = 0.2;

export async function getBackupText(
  { database, time }: AppContext,
  onProgress?: ProgressListener,
): Promise<string> {
  const records = await database.read((reader) =>
    loadLiveRecords(reader, onProgress && ((fraction) => onProgress(fraction * READ_SHARE))),
  );
  return serializeBackup(
    { exportedAt: time.getNow(), records },
    onProgress && ((fraction) => onProgress(READ_SHARE + fraction * (1 - READ_SHARE))),
  );
}
