import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.shiftplanner.timeclock';
const BRAND_BACKGROUND = '#191A3C';

const config: ExpoConfig = {
  name: 'Shift Planner',
  slug: 'shift-planner',
  scheme: 'shiftplanner',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${__dirname}/assets/icon.png`,
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      monochromeImage: `${__dirname}/assets/monochrome-icon.png`,
      backgroundColor: BRAND_BACKGROUND,
    },
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: `${__dirname}/assets/adaptive-icon.png`,
        imageWidth: 240,
        backgroundColor: BRAND_BACKGROUND,
      },
    ],
  ],
};

export default config;
