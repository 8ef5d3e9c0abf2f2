import { exportSessionsCsv } from '../../commands/exportSessionsCsv';
import type { DateRange } from '../../domain/time/localDate';
import { isReportRangeTooLong } from '../../domain/time/reportRange';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/overlays/ToastProvider';

interface ExportButtonsProps {
  range: DateRange;
  workplaceId: string | null;
}

export function ExportButtons({ range, workplaceId }: ExportButtonsProps) {
  const showToast = useToast();
  const exportCsv = useCommand(exportSessionsCsv, {
    onSuccess(outcome) {
      if (outcome === 'noSessions') showToast({ message: t('report.export.noSessions') });
    },
  });
  const isDisabled = isReportRangeTooLong(range);
  return (
    <Button
      variant="tonal"
      size="small"
      icon="export-variant"
      label={t('report.export.csv')}
      isDisabled={isDisabled}
      isLoading={exportCsv.isPending}
      onPress={() => exportCsv.run({ range, workplaceId })}
    />
  );
}
