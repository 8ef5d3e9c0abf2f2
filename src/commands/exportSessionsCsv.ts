import { computeReport } from '../domain/pay/computeReport';
import type { ReportParams } from '../domain/pay/report';
import { createSessionsCsv } from '../domain/pay/sessionsCsv';
import { getPayInput } from '../queries/getPayInput';
import type { AppContext } from '../services/services';

/** Opens the share sheet with the CSV of the saved sessions in `params.range`, if it has any. */
export async function exportSessionsCsv(
  context: AppContext,
  params: ReportParams,
): Promise<'shared' | 'noSessions'> {
  const input = await getPayInput(context, params);
  const report = computeReport(input, params);
  if (report.sessionRows.length === 0) return 'noSessions';
  await context.files.shareFile({
    name: `sessions-${params.range.fromDate}-to-${params.range.toDate}.csv`,
    mimeType: 'text/csv',
    content: createSessionsCsv(report, input.workplaces),
  });
  return 'shared';
}
