import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import productionConfig from '../app.config';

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
  // The widgets and the watch are fakes here, so their native targets would get no snapshot.
  plugins: productionConfig.plugins?.filter(
    (plugin) => typeof plugin !== 'string' || !plugin.endsWith('withWearables.ts'),
  ),
  web: { output: 'single' },
};

export default config;
