import type { Snapshot } from '../../src/domain/wearables/snapshot';
import type { WidgetService } from '../../src/services/widgetService';

export interface FakeWidgetService extends WidgetService {
  /** The last published snapshot. */
  getSnapshot(): Snapshot | null;
}

export function createFakeWidgetService(): FakeWidgetService {
  let publishedSnapshot: Snapshot | null = null;
  return {
    publishSnapshot(snapshot) {
      publishedSnapshot = snapshot;
      return Promise.resolve();
    },
    getSnapshot: () => publishedSnapshot,
  };
}
