import type { WidgetService } from '../../src/services/widgetService';

export function createFakeWidgetService(): WidgetService {
  return {};
}
