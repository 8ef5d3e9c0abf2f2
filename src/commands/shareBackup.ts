import type { ProgressListener } from '../domain/progress';
import { toLocalDate } from '../domain/time/zonedTime';
import { getBackupText } from '../queries/getBackupText';
import type { AppContext } from '../services/services';
import { updateDeviceState } from './updateDeviceState';

/** The backup's date is recorded when the share sheet closes, which does not tell where it went. */
export async function shareBackup(
  context: AppContext,
  onProgress?: ProgressListener,
): Promise<void> {
  const now = context.time.getNow();
  const content = await getBackupText(context, onProgress);
  onProgress?.(1);
  await context.files.shareFile({
    name: `shift-planner-backup-${toLocalDate(now, context.time.getTimezone())}.json`,
    mimeType: 'application/json',
    content,
  });
  await updateDeviceState(context, { lastBackupAt: now });
}
