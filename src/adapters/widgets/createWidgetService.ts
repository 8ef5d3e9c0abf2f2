import type { WidgetService } from '../../services/widgetService';

export function createWidgetService(): WidgetService {
  return {};
}
