import type { SyncService } from '../../src/services/syncService';
import type { FakeNetwork } from './fakeNetwork';

export function createFakeSyncService(_network: FakeNetwork): SyncService {
  return {};
}
