import type { WatchService } from '../../src/services/watchService';

export function createFakeWatchService(): WatchService {
  return {};
}
