import { BackupError } from '../../src/domain/backup/backupError';
import { getBackupProblemMessage } from '../../src/i18n/backupProblems';
import { createReportOutput } from './createReportOutput';
import { parseReportArguments } from './parseReportArguments';

// The npm script bundles this file on each run, which starts in half the time that tsx takes.

async function printReport(): Promise<void> {
  // npm runs a script in the package's root, and passes the caller's directory as INIT_CWD.
  const request = parseReportArguments(process.argv.slice(2), process.env.INIT_CWD ?? '.');
  process.stdout.write(await createReportOutput(request));
}

printReport().catch((error: unknown) => {
  if (error instanceof BackupError) console.error(getBackupProblemMessage(error.problem));
  else console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
