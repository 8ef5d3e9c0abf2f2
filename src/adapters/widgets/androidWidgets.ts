import { Mutex } from 'async-mutex';
import { requireNativeModule } from 'expo';
import { File, Paths } from 'expo-file-system';
import { requestWidgetUpdate, type WidgetTaskHandlerProps } from 'react-native-android-widget';
import {
  ANDROID_WIDGET_NAMES,
  renderAndroidWidget,
} from '../../../widgets/android/renderAndroidWidget';
import { getTimerTitleColour } from '../../../widgets/widgetTheme';
import { SNAPSHOT_VERSION, type Snapshot } from '../../domain/wearables/snapshot';
import { deviceTime } from '../deviceTime';

/** The local Expo module in widgets/timer. */
const timerWidget = requireNativeModule<{ publishCard(json: string): Promise<void> }>(
  'TimerWidget',
);
const snapshotFile = new File(Paths.document, 'widget-snapshot.json');
/** The widget task shares the app's JavaScript runtime, and must not read a half-written file. */
const fileMutex = new Mutex();

export async function publishAndroidWidgets(snapshot: Snapshot): Promise<void> {
  await fileMutex.runExclusive(() => snapshotFile.write(JSON.stringify(snapshot)));
  const titleColour = getTimerTitleColour(snapshot.timer);
  await timerWidget.publishCard(JSON.stringify({ ...snapshot.timer, titleColour }));
  for (const widgetName of ANDROID_WIDGET_NAMES) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: () => renderAndroidWidget(widgetName, snapshot, deviceTime.getNow()),
    });
  }
}

/** Returns null until this version of the app has published a snapshot. */
async function readSnapshot(): Promise<Snapshot | null> {
  if (!snapshotFile.exists) return null;
  const stored = JSON.parse(await snapshotFile.text()) as { version: number };
  return stored.version === SNAPSHOT_VERSION ? (stored as Snapshot) : null;
}

export async function handleWidgetTask({
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  const snapshot = await fileMutex.runExclusive(readSnapshot);
  renderWidget(renderAndroidWidget(widgetInfo.widgetName, snapshot, deviceTime.getNow()));
}
