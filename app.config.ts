import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.shiftplanner.timeclock';
const BRAND_BACKGROUND = '#191A3C';

/** What the server or Sentry can receive, as docs/privacy.md lists it. */
const COLLECTED_DATA_TYPES = [
  { type: 'NSPrivacyCollectedDataTypePurchaseHistory', isLinked: true },
  // Synced records, and the rates and payslip amounts among them.
  { type: 'NSPrivacyCollectedDataTypeOtherUserContent', isLinked: true },
  { type: 'NSPrivacyCollectedDataTypeOtherFinancialInfo', isLinked: true },
  { type: 'NSPrivacyCollectedDataTypeCrashData', isLinked: false },
];

const config: ExpoConfig = {
  name: 'Shift Planner',
  slug: 'shift-planner',
  scheme: 'shiftplanner',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${__dirname}/assets/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    // expo-iap and @bacons/apple-targets ship only podspecs.
    useCocoaPods: true,
    privacyManifests: {
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map(({ type, isLinked }) => ({
        NSPrivacyCollectedDataType: type,
        NSPrivacyCollectedDataTypeLinked: isLinked,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      // expo-widgets shares its timelines through the app group's UserDefaults, and does not declare it.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template or a library declares these for features that the app does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      monochromeImage: `${__dirname}/assets/monochrome-icon.png`,
      backgroundColor: BRAND_BACKGROUND,
    },
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    // The text is English in every locale, so the layout is never mirrored.
    ['expo-localization', { supportsRTL: false }],
    'expo-iap',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    `${__dirname}/plugins/withBackupRules.ts`,
    [
      'expo-notifications',
      {
        enableRemoteNotifications: false,
        icon: `${__dirname}/assets/monochrome-icon.png`,
        color: BRAND_BACKGROUND,
      },
    ],
    `${__dirname}/plugins/withWearables.ts`,
    `${__dirname}/plugins/withoutDevClient.ts`,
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
