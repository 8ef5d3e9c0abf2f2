import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { wearables } from '../src/i18n/messages/wearables';
import { withoutLibraryImageProvider } from './withoutLibraryImageProvider';
import { withTimerWidget } from './withTimerWidget';
import { withWearApp } from './withWearApp';
import { withWidgetPrivacyManifest } from './withWidgetPrivacyManifest';

const { nextShift, timer, week } = wearables.widgets;

/** Android's shortest update period. */
const UPDATE_PERIOD_MS = 30 * 60_000;

/** Each `name` becomes a Swift type in the extension, so none may shadow a Foundation type. */
const IOS_WIDGETS = [
  { name: 'NextShift', texts: nextShift, family: 'systemSmall' },
  { name: 'ClockTimer', texts: timer, family: 'systemSmall' },
  { name: 'Week', texts: week, family: 'systemMedium' },
].map(({ name, texts, family }) => ({
  name,
  displayName: texts.title,
  description: texts.description,
  ios: { supportedFamilies: [family], initialLayout: './widgets/ios/initialLayout.ts' },
}));

const ANDROID_WIDGETS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
  ],
  widgets: [
    { name: 'NextShift', texts: nextShift, minWidth: '110dp', targetCellWidth: 2 } as const,
    { name: 'Week', texts: week, minWidth: '250dp', targetCellWidth: 4 } as const,
  ].map(({ texts, ...widget }) => ({
    ...widget,
    label: texts.title,
    description: texts.description,
    minHeight: '110dp',
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: UPDATE_PERIOD_MS,
  })),
};

/** Adds the widgets and the watch apps to the native projects. */
const withWearables: ConfigPlugin = (config) => {
  const applicationId = config.ios?.bundleIdentifier ?? '';
  return withPlugins(config, [
    // Mods run in reverse order, and this one needs the target that expo-widgets creates.
    withWidgetPrivacyManifest,
    [
      'expo-widgets',
      {
        bundleIdentifier: `${applicationId}.widgets`,
        groupIdentifier: `group.${applicationId}`,
        widgets: IOS_WIDGETS,
      },
    ],
    ['@bacons/apple-targets', { root: './watch' }],
    ['react-native-android-widget', ANDROID_WIDGETS],
    withoutLibraryImageProvider,
    withTimerWidget,
    withWearApp,
  ]);
};

export default withWearables;
