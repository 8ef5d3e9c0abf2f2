import { t } from '../../i18n/translate';
import { useDeviceState } from '../../state/useSharedData';
import { Notice } from '../../ui/Notice';
import { SyncFailureActions } from './SyncFailureActions';
import { useSyncStatus } from './useSyncStatus';

function FailureNotice() {
  const { status } = useSyncStatus();
  if (status.kind !== 'dataReset' && status.kind !== 'unauthorized') return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-alert-outline"
      title={t(`sync.${status.kind}.title`)}
      message={t(`sync.${status.kind}.message`)}
    >
      <SyncFailureActions status={status} />
    </Notice>
  );
}

/** Shown while sync cannot resume without the user. With sync off, it runs no query. */
export function SyncPausedNotice() {
  return useDeviceState().syncEnabled && <FailureNotice />;
}
