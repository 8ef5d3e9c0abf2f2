import type { WatchSnapshot } from '../../src/domain/wearables/watchSnapshot';
import type { WatchService } from '../../src/services/watchService';

export interface FakeWatchService extends WatchService {
  /** The last published snapshot. */
  getSnapshot(): WatchSnapshot | null;
  /** Stores `commands` as a watch's delivery does. They need not be valid. */
  deliverCommands(commands: readonly { id: string }[]): void;
}

export function createFakeWatchService(): FakeWatchService {
  const inbox = new Map<string, string>();
  const listeners = new Set<() => void>();
  let publishedSnapshot: WatchSnapshot | null = null;
  return {
    publishSnapshot(snapshot) {
      publishedSnapshot = snapshot;
      return Promise.resolve();
    },
    getSnapshot: () => publishedSnapshot,
    readPendingCommands: () => Promise.resolve([...inbox.values()]),
    acknowledgeCommands(ids) {
      for (const id of ids) inbox.delete(id);
      return Promise.resolve();
    },
    subscribeToCommands(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliverCommands(commands) {
      for (const command of commands) inbox.set(command.id, JSON.stringify(command));
      for (const listener of listeners) listener();
    },
  };
}
