import type { WatchService } from '../../services/watchService';

export function createWatchService(): WatchService {
  return {};
}
