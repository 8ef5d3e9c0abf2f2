import { toLocalDate } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import type { SyncStatus } from '../../queries/getSyncStatus';
import { useToday } from '../../state/useNow';
import { useDeviceState } from '../../state/useSharedData';
import { SwitchRow } from '../../ui/fields/Switch';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import type { ColorName } from '../../ui/theme/colors';
import { useFormatter } from '../../ui/useFormatter';

const TILES: Record<SyncStatus['kind'], { icon: IconName; color: ColorName }> = {
  off: { icon: 'cloud-sync-outline', color: 'primary' },
  syncing: { icon: 'cloud-sync-outline', color: 'primary' },
  synced: { icon: 'cloud-check-outline', color: 'statusRunning' },
  waiting: { icon: 'cloud-upload-outline', color: 'primary' },
  unavailable: { icon: 'cloud-off-outline', color: 'statusBreak' },
  dataReset: { icon: 'cloud-alert-outline', color: 'statusBreak' },
  unauthorized: { icon: 'cloud-lock-outline', color: 'statusBreak' },
  accountFull: { icon: 'cloud-alert-outline', color: 'error' },
};

function useStatusText(status: SyncStatus): string {
  const { proUnlocked } = useDeviceState();
  const { timezone, formatTime, formatDate } = useFormatter();
  const today = useToday();

  if (!proUnlocked) return t('sync.status.locked');
  if (status.kind === 'waiting') return t('sync.status.waiting', { count: status.pendingCount });
  if (status.kind !== 'synced') return t(`sync.status.${status.kind}`);
  const date = toLocalDate(status.lastSyncedAt, timezone);
  const time = formatTime(status.lastSyncedAt);
  return date === today
    ? t('sync.status.synced', { time })
    : t('sync.status.syncedOnDate', { date: formatDate(date, 'dayMonth'), time });
}

interface SyncToggleRowProps {
  status: SyncStatus;
  isErasing: boolean;
  onChange: (isOn: boolean) => void;
}

export function SyncToggleRow({ status, isErasing, onChange }: SyncToggleRowProps) {
  const statusText = useStatusText(status);
  return (
    <SwitchRow
      label={t('sync.toggle')}
      subtitle={isErasing ? t('sync.erase.pending') : statusText}
      leading={<IconTile {...TILES[status.kind]} />}
      isOn={status.kind !== 'off'}
      onChange={onChange}
    />
  );
}
