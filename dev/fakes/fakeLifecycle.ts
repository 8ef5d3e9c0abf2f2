import type { LifecycleService } from '../../src/services/lifecycleService';

export interface FakeLifecycle extends LifecycleService {
  enterForeground(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<() => void>();
  return {
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enterForeground() {
      for (const listener of listeners) listener();
    },
  };
}
