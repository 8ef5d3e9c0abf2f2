import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const RECEIVER_NAME = 'shiftplanner.timer.TimerWidgetProvider';

/** Registers the Android timer widget. Autolinking adds its code and resources from widgets/timer. */
export const withTimerWidget: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      ({ $ }) => $['android:name'] !== RECEIVER_NAME,
    );
    const receiver = {
      $: {
        'android:name': RECEIVER_NAME,
        'android:exported': 'false' as const,
        'android:label': '@string/timer_widget_label',
      },
      'intent-filter': [
        { action: [{ $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } }] },
      ],
      'meta-data': [
        {
          $: {
            'android:name': 'android.appwidget.provider',
            'android:resource': '@xml/timer_widget_info',
          },
        },
      ],
    };
    application.receiver = [...otherReceivers, receiver];
    return modConfig;
  });
