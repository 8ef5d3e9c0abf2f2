import type { WatchService } from '../../src/services/watchService';
import { createFakeWidgetService, type FakeWidgetService } from './fakeWidgetService';

export interface FakeWatchService extends WatchService, FakeWidgetService {
  /** Stores `commands` as a watch's delivery does. They need not be valid. */
  deliverCommands(commands: readonly { id: string }[]): void;
}

export function createFakeWatchService(): FakeWatchService {
  const inbox = new Map<string, string>();
  const listeners = new Set<() => void>();
  return {
    ...createFakeWidgetService(),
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
