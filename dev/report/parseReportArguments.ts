import path from 'node:path';
import { parseArgs } from 'node:util';
import { dateField } from '../../src/domain/records/fields';
import { LIMITS } from '../../src/domain/records/limits';
import type { LocalDate } from '../../src/domain/time/localDate';
import type { ReportRequest } from './createReportOutput';

const USAGE =
  'Usage: npm run --silent report -- BACKUP_FILE --from YYYY-MM-DD --to YYYY-MM-DD [--csv]';

function parseDateOption(name: string, value: string | undefined): LocalDate {
  if (value === undefined) throw new Error(`--${name} is required. ${USAGE}`);
  const result = dateField.safeParse(value.trim());
  if (result.success) return result.data;
  throw new Error(
    `--${name} must be a YYYY-MM-DD date from ${LIMITS.minDate} to ${LIMITS.maxDate}, not "${value}".`,
  );
}

/** A relative BACKUP_FILE is resolved against `workingDirectory`. */
export function parseReportArguments(args: string[], workingDirectory: string): ReportRequest {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      from: { type: 'string' },
      to: { type: 'string' },
      csv: { type: 'boolean', default: false },
    },
  });
  const [backupPath, ...extraPaths] = positionals;
  if (backupPath === undefined || extraPaths.length > 0)
    throw new Error(`Exactly one BACKUP_FILE is required. ${USAGE}`);

  const range = {
    fromDate: parseDateOption('from', values.from),
    toDate: parseDateOption('to', values.to),
  };
  if (range.toDate < range.fromDate)
    throw new Error(`--to ${range.toDate} precedes --from ${range.fromDate}.`);
  return { backupPath: path.resolve(workingDirectory, backupPath), range, isCsv: values.csv };
}
