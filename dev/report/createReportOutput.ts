import { readFile, stat } from 'node:fs/promises';
import { restoreBackup } from '../../src/commands/restoreBackup';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { createSessionsCsv } from '../../src/domain/pay/sessionsCsv';
import type { DateRange } from '../../src/domain/time/localDate';
import { getReferenceData } from '../../src/queries/getReferenceData';
import { getReport } from '../../src/queries/getReport';
import { createNodeContext } from '../node/createNodeContext';

export interface ReportRequest {
  backupPath: string;
  range: DateRange;
  isCsv: boolean;
}

/** Restores the backup into an in-memory database, and returns the app's report of it. */
export async function createReportOutput({
  backupPath,
  range,
  isCsv,
}: ReportRequest): Promise<string> {
  const { size } = await stat(backupPath);
  const backup = await parseBackup({ byteCount: size, readBytes: () => readFile(backupPath) });
  const context = await createNodeContext({ now: backup.exportedAt, timezone: 'UTC' });
  await restoreBackup(context, { backup });

  const report = await getReport(context, { range });
  if (isCsv) return createSessionsCsv(report, (await getReferenceData(context)).workplaces);
  const grossByCurrency = Object.fromEntries(
    report.pay.map(({ currency, gross }) => [currency, gross]),
  );
  return `${JSON.stringify({ ...report.totals, grossByCurrency })}\n`;
}
