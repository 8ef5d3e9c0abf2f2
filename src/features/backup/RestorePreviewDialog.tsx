import type { Backup } from '../../domain/backup/backupFile';
import type { RecordType } from '../../domain/records/recordTypes';
import { toLocalDate } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { FigureRow } from '../../ui/FigureRow';
import { Dialog } from '../../ui/overlays/Dialog';
import { useFormatter } from '../../ui/useFormatter';

interface RestorePreviewDialogProps {
  backup: Backup;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestorePreviewDialog({ backup, onConfirm, onClose }: RestorePreviewDialogProps) {
  const { formatDate, timezone } = useFormatter();
  const date = formatDate(toLocalDate(backup.exportedAt, timezone), 'dayMonthYear');
  const formatCount = (type: RecordType) =>
    String(backup.records.filter((record) => record.type === type).length);
  return (
    <Dialog
      title={t('backup.preview.title')}
      message={t('backup.preview.message', { date })}
      onClose={onClose}
    >
      <FigureRow
        figures={[
          { label: t('backup.preview.sessions'), value: formatCount('Session') },
          { label: t('backup.preview.shifts'), value: formatCount('Shift') },
          { label: t('backup.preview.workplaces'), value: formatCount('Workplace') },
        ]}
      />
      <ButtonRow>
        <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('backup.preview.confirm')} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}
