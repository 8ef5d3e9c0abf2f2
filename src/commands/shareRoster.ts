import { createCalendarFile } from '../domain/share/calendarFile';
import type { DateRange } from '../domain/time/localDate';
import { getSharedShifts, type ShareParams } from '../queries/getSharedShifts';
import type { FileService } from '../services/fileService';
import type { AppContext } from '../services/services';

function getFileName({ fromDate, toDate }: DateRange, extension: string): string {
  return `shifts-${fromDate}-to-${toDate}.${extension}`;
}

export async function shareCalendarFile(context: AppContext, params: ShareParams): Promise<void> {
  const shifts = await getSharedShifts(context, params);
  const events = shifts.map((shift) => ({ ...shift, title: shift.identity.description }));
  await context.files.shareFile({
    name: getFileName(params.range, 'ics'),
    mimeType: 'text/calendar',
    content: createCalendarFile(events, context.time.getNow()),
  });
}

interface PictureInput {
  range: DateRange;
  view: Parameters<FileService['captureView']>[0];
}

export async function sharePicture(
  { files }: AppContext,
  { range, view }: PictureInput,
): Promise<void> {
  await files.shareFile({
    name: getFileName(range, 'png'),
    mimeType: 'image/png',
    content: await files.captureView(view),
  });
}
