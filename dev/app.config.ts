import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import productionConfig from '../app.config';

/** This build needs the dev client, and its fakes would give native widgets and watches no snapshot. */
const PRODUCTION_ONLY_PLUGINS = /(withoutDevClient|withWearables)\.ts$/;

/** The development build installs beside the production app, and adds the browser preview. */
const config: ExpoConfig = {
  ...productionConfig,
  name: 'Shift Planner Dev',
  platforms: ['ios', 'android', 'web'],
  ios: {
    ...productionConfig.ios,
    bundleIdentifier: `${productionConfig.ios?.bundleIdentifier ?? ''}.dev`,
  },
  android: {
    ...productionConfig.android,
    package: `${productionConfig.android?.package ?? ''}.dev`,
  },
  plugins: productionConfig.plugins?.filter(
    (plugin) => typeof plugin !== 'string' || !PRODUCTION_ONLY_PLUGINS.test(plugin),
  ),
  web: { output: 'single' },
};

export default config;
