import type { Snapshot } from '../domain/wearables/snapshot';

export interface WidgetService {
  /** Replaces all that the widgets have stored, and redraws them. */
  publishSnapshot(snapshot: Snapshot): Promise<void>;
}
