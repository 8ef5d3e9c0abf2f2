import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PROVIDER_NAME = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

type ApplicationWithProviders = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: Record<string, string> }[];
};

/**
 * Has the manifest merger remove react-native-android-widget's provider, which serves the widgets'
 * bitmaps to any app. widgets/images declares a restricted one under the same authority.
 */
export const withoutLibraryImageProvider: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application: ApplicationWithProviders = AndroidConfig.Manifest.getMainApplicationOrThrow(
      modConfig.modResults,
    );
    const otherProviders = (application.provider ?? []).filter(
      ({ $ }) => $['android:name'] !== PROVIDER_NAME,
    );
    const removal = {
      $: {
        'android:name': PROVIDER_NAME,
        'android:authorities': '${applicationId}.rnwidget.imageprovider',
        'tools:node': 'remove',
      },
    };
    application.provider = [...otherProviders, removal];
    return modConfig;
  });
