import { StyleSheet, View } from 'react-native';
import { exportSessionsCsv } from '../../commands/exportSessionsCsv';
import type { DateRange } from '../../domain/time/localDate';
import { isReportRangeTooLong } from '../../domain/time/reportRange';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { Button } from '../../ui/Button';
import { useLayout } from '../../ui/layout/useLayout';
import { useToast } from '../../ui/overlays/ToastProvider';
import { SPACING } from '../../ui/theme/metrics';
import { useExportTimesheet } from '../timesheet/useExportTimesheet';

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
  const { exportTimesheet, isPending: isCreatingPdf, progressDialog } = useExportTimesheet();
  const { isNarrow, isLargeText } = useLayout();
  const isDisabled = isReportRangeTooLong(range);
  return (
    <View style={styles.row}>
      <Button
        variant="neutral"
        size="small"
        label={t('report.export.pdfShort')}
        accessibilityLabel={t('report.export.pdf')}
        isDisabled={isDisabled || isCreatingPdf}
        onPress={() => exportTimesheet({ range, workplaceId })}
      />
      <Button
        variant="tonal"
        size="small"
        icon="export-variant"
        label={t(isNarrow || isLargeText ? 'report.export.csvShort' : 'report.export.csv')}
        accessibilityLabel={t('report.export.csv')}
        isDisabled={isDisabled}
        isLoading={exportCsv.isPending}
        onPress={() => exportCsv.run({ range, workplaceId })}
      />
      {progressDialog}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm } });
