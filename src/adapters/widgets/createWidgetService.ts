import { Platform } from 'react-native';
import type { WidgetService } from '../../services/widgetService';

export function createWidgetService(): WidgetService {
  return {
    async publishSnapshot(snapshot) {
      // Loaded on demand: each file imports native modules that only its own platform links.
      if (Platform.OS === 'ios') {
        const { publishIosWidgets } = await import('./iosWidgets');
        publishIosWidgets(snapshot);
      } else {
        const { publishAndroidWidgets } = await import('./androidWidgets');
        await publishAndroidWidgets(snapshot);
      }
    },
  };
}
