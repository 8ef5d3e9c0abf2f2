import { restoreBackup } from '../../src/commands/restoreBackup';
import { loadLiveRecords } from '../../src/database/records';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import type { AppContext } from '../../src/services/services';

export async function restoreText(context: AppContext, text: string) {
  const bytes = Buffer.from(text);
  const backup = await parseBackup({ byteCount: bytes.length, readBytes: async () => bytes });
  return restoreBackup(context, { backup });
}

export function readLiveRecords({ database }: AppContext) {
  return database.read(loadLiveRecords);
}
