import { encodeRecord, type DecodedRecord } from '../records/envelope';
import { processInChunks, type ProgressListener } from '../progress';
import type { Instant } from '../time/instant';

export const BACKUP_FORMAT = 'shift-planner-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export interface Backup {
  exportedAt: Instant;
  /** Live records only, each type and id once. */
  records: DecodedRecord[];
}

export async function serializeBackup(
  { exportedAt, records }: Backup,
  onProgress?: ProgressListener,
): Promise<string> {
  const envelopes: unknown[] = [];
  await processInChunks(
    records,
    (chunk) => void envelopes.push(...chunk.map(encodeRecord)),
    onProgress,
  );
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    records: envelopes,
  });
}
