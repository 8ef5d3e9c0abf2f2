import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

/** Android runs this task without the app's screens when a widget is added, resized or due. */
export function registerWidgetTask(): void {
  if (Platform.OS !== 'android') return;
  registerWidgetTaskHandler(async (task) => {
    const { handleWidgetTask } = await import('./androidWidgets');
    await handleWidgetTask(task);
  });
}
