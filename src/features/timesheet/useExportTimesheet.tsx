import { exportTimesheetPdf } from '../../commands/exportTimesheetPdf';
import { t } from '../../i18n/translate';
import { useProgressCommand } from '../../state/useProgressCommand';
import { ProgressDialog } from '../../ui/overlays/ProgressDialog';
import { useToast } from '../../ui/overlays/ToastProvider';

/** The caller renders `progressDialog`, which closes before the share sheet opens. */
export function useExportTimesheet() {
  const showToast = useToast();
  const { run, progress } = useProgressCommand(exportTimesheetPdf, (outcome) => {
    if (outcome === 'noSessions') showToast({ message: t('report.export.noSessions') });
  });
  return {
    exportTimesheet: run,
    isPending: progress !== null,
    progressDialog: progress !== null && progress < 1 && (
      <ProgressDialog title={t('timesheet.creating')} fraction={progress} />
    ),
  };
}
