import { computeReport } from '../domain/pay/computeReport';
import type { ReportParams } from '../domain/pay/report';
import { scaleProgress, type ProgressListener } from '../domain/progress';
import { toLocalDate } from '../domain/time/zonedTime';
import { createFormatter } from '../i18n/formatter';
import { getPayInput } from '../queries/getPayInput';
import type { DeviceLocale } from '../services/localeProvider';
import type { AppContext } from '../services/services';
import { createTimesheet } from '../timesheet/createTimesheet';

/** The share of the time that formatting the text takes. The rest draws it. */
const TEXT_SHARE = 0.1;

/** Keeps the region's formats. The font lacks the month names and digits of many other languages. */
function toEnglishLocale(locale: DeviceLocale): DeviceLocale {
  const regionSuffix = /-[A-Z]{2}\b/.exec(locale.languageTag)?.[0] ?? '';
  return { ...locale, languageTag: `en${regionSuffix}` };
}

/** The PDF timesheet of the saved sessions in `params.range`. Null when it has none. */
async function createTimesheetPdf(
  context: AppContext,
  onProgress: ProgressListener,
  params: ReportParams,
): Promise<Uint8Array | null> {
  const { time, locale, files } = context;
  const input = await getPayInput(context, params);
  const report = computeReport(input, params);
  if (report.sessionRows.length === 0) return null;

  onProgress(0);
  const formatter = createFormatter(toEnglishLocale(locale.getLocale()), time.getTimezone());
  const today = toLocalDate(time.getNow(), formatter.timezone);
  const timesheet = await createTimesheet(
    { report, workplaces: input.workplaces, formatter, today },
    scaleProgress(onProgress, 0, TEXT_SHARE),
  );
  const fonts = await files.readFonts();
  const { renderTimesheetPdf } = await import('../timesheet/renderTimesheetPdf');
  return renderTimesheetPdf(timesheet, fonts, scaleProgress(onProgress, TEXT_SHARE, 1));
}

/** Opens the share sheet with the timesheet, if `params.range` has a saved session. */
export async function exportTimesheetPdf(
  context: AppContext,
  onProgress: ProgressListener,
  params: ReportParams,
): Promise<'shared' | 'noSessions'> {
  const content = await createTimesheetPdf(context, onProgress, params);
  if (!content) return 'noSessions';
  onProgress(1);
  await context.files.shareFile({
    name: `timesheet-${params.range.fromDate}-to-${params.range.toDate}.pdf`,
    mimeType: 'application/pdf',
    content,
  });
  return 'shared';
}
