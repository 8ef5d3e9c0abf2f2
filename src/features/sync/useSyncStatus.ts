import { getSyncStatus, SYNC_STATUS_QUERY_KEY, type SyncStatus } from '../../queries/getSyncStatus';
import { useAppQuery } from '../../state/useAppQuery';
import { useDeviceState } from '../../state/useSharedData';

/** Until `query` has loaded, `status` follows from the device state, so that no section moves. */
export function useSyncStatus() {
  const query = useAppQuery(SYNC_STATUS_QUERY_KEY, getSyncStatus);
  const { syncEnabled, proUnlocked } = useDeviceState();
  const assumedStatus: SyncStatus =
    syncEnabled && proUnlocked
      ? { kind: 'syncing', progress: null }
      : { kind: 'off', hasServerCopy: false };
  return { query, status: query.data ?? assumedStatus };
}
