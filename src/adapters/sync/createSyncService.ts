import type { SyncService } from '../../services/syncService';

export function createSyncService(): SyncService {
  return {};
}
