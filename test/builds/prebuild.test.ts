import {
  PBXCopyFilesBuildPhase,
  PBXNativeTarget,
  PBXResourcesBuildPhase,
  XcodeProject,
} from '@bacons/xcode';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

/** Prebuild runs in a copy, because it would overwrite a developer's own ios/ and android/. */
const projectDirectory = mkdtempSync(join(tmpdir(), 'shift-planner-prebuild-'));
const COPIED_PATHS = [
  'package.json',
  'app.config.ts',
  'assets',
  'plugins',
  'src',
  'watch',
  'widgets',
];

const getPath = (path: string) => join(projectDirectory, path);
const readText = (path: string) => readFileSync(getPath(path), 'utf8');
const readPlist = (path: string) => plist.parse(readText(path));

function runProgram(program: string, args: string[], cwd = projectDirectory) {
  return execFileSync(resolve('node_modules/.bin', program), args, {
    cwd,
    env: { ...process.env, NODE_ENV: 'production' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function resolveModules(platform: string, cwd = projectDirectory) {
  return JSON.parse(
    runProgram('expo-modules-autolinking', ['resolve', '--platform', platform, '--json'], cwd),
  ).modules;
}

beforeAll(() => {
  for (const path of COPIED_PATHS) cpSync(path, getPath(path), { recursive: true });
  symlinkSync(resolve('node_modules'), getPath('node_modules'));
  runProgram('expo', ['prebuild', '--no-install']);
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('ios/ and android/ are ignored by git', () => {
  expect(execFileSync('git', ['check-ignore', 'ios/', 'android/'], { encoding: 'utf8' })).toBe(
    'ios/\nandroid/\n',
  );
});

test.each(['apple', 'android'])('the %s development build links the native modules', (platform) => {
  expect(resolveModules(platform, 'dev').map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(['expo', 'expo-dev-client', 'expo-sqlite']),
  );
});

test.each(['apple', 'android'])('the %s production build links no dev client', (platform) => {
  const packageNames = resolveModules(platform).map(({ packageName }) => packageName);
  expect(packageNames.filter((name) => name.startsWith('expo-dev-'))).toEqual([]);
});

test.each(['ios/ShiftPlanner/Info.plist', 'android/app/src/main/AndroidManifest.xml'])(
  '%s lacks the dev client’s URL scheme',
  (path) => {
    expect(readText(path)).not.toContain('exp+');
  },
);

test('the development build keeps the dev client’s local-network keys', () => {
  const { ios } = JSON.parse(
    runProgram('expo', ['config', '--type', 'introspect', '--json'], 'dev'),
  );
  expect(ios.infoPlist.NSBonjourServices).toEqual(['_expo._tcp']);
});

describe('the Xcode project', () => {
  function findTarget(name: string) {
    const { targets } = XcodeProject.open(getPath('ios/ShiftPlanner.xcodeproj/project.pbxproj'))
      .rootObject.props;
    return targets.filter(PBXNativeTarget.is).find(({ props }) => props.name === name);
  }

  test('embeds the widget extension and the watch app', () => {
    const embeddedProducts = findTarget('ShiftPlanner')
      .props.buildPhases.filter(PBXCopyFilesBuildPhase.is)
      .flatMap(({ props }) =>
        props.files.map((file) => `${props.name}: ${file.props.fileRef.props.path}`),
      );
    expect(embeddedProducts.sort()).toEqual([
      'Embed Foundation Extensions: ExpoWidgetsTarget.appex',
      'Embed Watch Content: ShiftPlannerWatch.app',
    ]);
  });

  test('builds the watch app as the phone app’s companion', () => {
    expect(
      findTarget('ShiftPlannerWatch').getDefaultConfiguration().props.buildSettings,
    ).toMatchObject({
      SDKROOT: 'watchos',
      INFOPLIST_FILE: '../watch/apple/Info.plist',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.shiftplanner.timeclock',
    });
  });

  test.each(['NextShift', 'ClockTimer', 'Week'])('declares the %s widget', (name) => {
    expect(readText('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`);
  });

  test('has no entitlement but the widgets’ app group', () => {
    expect({ ...readPlist('ios/ShiftPlanner/ShiftPlanner.entitlements') }).toEqual({
      'com.apple.security.application-groups': ['group.app.shiftplanner.timeclock'],
    });
  });

  test('asks for no permission and no background mode', () => {
    const keys = Object.keys(readPlist('ios/ShiftPlanner/Info.plist'));
    expect(keys.filter((key) => /UsageDescription|Bonjour|BackgroundModes/.test(key))).toEqual([]);
  });

  test('declares the app group’s UserDefaults in its privacy manifest', () => {
    expect(readText('ios/ShiftPlanner/PrivacyInfo.xcprivacy')).toContain('<string>1C8F.1</string>');
  });

  test('declares the data of a purchase, sync and crash reports in its privacy manifest', () => {
    const dataTypes = readPlist(
      'ios/ShiftPlanner/PrivacyInfo.xcprivacy',
    ).NSPrivacyCollectedDataTypes;
    expect(dataTypes.map((dataType) => dataType.NSPrivacyCollectedDataType)).toEqual([
      'NSPrivacyCollectedDataTypePurchaseHistory',
      'NSPrivacyCollectedDataTypeOtherUserContent',
      'NSPrivacyCollectedDataTypeOtherFinancialInfo',
      'NSPrivacyCollectedDataTypeCrashData',
    ]);
  });

  test.each(['ShiftPlanner', 'ExpoWidgetsTarget'])('bundles the privacy manifest in %s', (name) => {
    const resourcePaths = findTarget(name)
      .props.buildPhases.filter(PBXResourcesBuildPhase.is)
      .flatMap(({ props }) => props.files.map((file) => file.props.fileRef.props.path));
    expect(resourcePaths.filter((path) => path?.endsWith('.xcprivacy'))).toEqual([
      'ShiftPlanner/PrivacyInfo.xcprivacy',
    ]);
  });

  test('gives each widget its initial layout', () => {
    const { widgets } = JSON.parse(
      readText('ios/ExpoWidgetsTarget/ExpoWidgetsLayoutRegistry.config.json'),
    );
    expect(widgets.map(({ initialLayout }) => initialLayout)).toEqual(
      Array(3).fill('./widgets/ios/initialLayout.ts'),
    );
  });

  test('gives the watch app the phone app’s version, as the App Store requires', () => {
    const { CFBundleShortVersionString, CFBundleVersion } = readPlist(
      'ios/ShiftPlanner/Info.plist',
    );
    const { MARKETING_VERSION, CURRENT_PROJECT_VERSION } =
      findTarget('ShiftPlannerWatch').getDefaultConfiguration().props.buildSettings;
    expect([MARKETING_VERSION, String(CURRENT_PROJECT_VERSION)]).toEqual([
      CFBundleShortVersionString,
      CFBundleVersion,
    ]);
  });

  test('links the watch bridge', () => {
    expect(
      resolveModules('apple').flatMap(({ pods }) => pods.map(({ podName }) => podName)),
    ).toContain('WatchBridge');
  });
});

describe('the Android project', () => {
  async function readManifest(path = getPath('android/app/src/main/AndroidManifest.xml')) {
    return (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
  }
  const getName = ({ $ }) => $['android:name'];

  test('includes the Wear OS module', () => {
    const [, wearPath] = /project\(':wear'\)\.projectDir = new File\(rootDir, '(.+)'\)/.exec(
      readText('android/settings.gradle'),
    );
    expect(existsSync(getPath(`android/${wearPath}/build.gradle`))).toBe(true);
  });

  test.each([
    ['android:fullBackupContent', 1],
    ['android:dataExtractionRules', 2],
  ])('backs up only the database through %s', async (attribute, sectionCount) => {
    const resource = (await readManifest()).application[0].$[attribute];
    const rules = readText(`android/app/src/main/res/${resource.slice(1)}.xml`);
    expect(rules.match(/<(include|exclude) .*>/g)).toEqual(
      Array(sectionCount).fill('<include domain="file" path="SQLite/" />'),
    );
  });

  test('registers the three widget receivers', async () => {
    expect((await readManifest()).application[0].receiver.map(getName).sort()).toEqual([
      '.widget.NextShift',
      '.widget.Week',
      'shiftplanner.timer.TimerWidgetProvider',
    ]);
  });

  describe('the widgets’ image provider', () => {
    const readProviders = async (path?: string) =>
      (await readManifest(path)).application[0].provider.map(({ $ }) => $);
    const LIBRARY_MANIFEST_PATH =
      'node_modules/react-native-android-widget/android/src/main/AndroidManifestNew.xml';

    test('is removed from the library’s manifest', async () => {
      const libraryProviders = await readProviders(LIBRARY_MANIFEST_PATH);
      expect(await readProviders()).toMatchObject(
        libraryProviders.map((provider) => ({
          'android:name': `com.reactnativeandroidwidget${provider['android:name']}`,
          'tools:node': 'remove',
        })),
      );
    });

    test('is replaced by a linked module’s, under the library’s authority', async () => {
      const [libraryProvider] = await readProviders(LIBRARY_MANIFEST_PATH);
      const { projects } = resolveModules('android').find(
        ({ packageName }) => packageName === 'images',
      );
      expect(
        await readProviders(join(projects[0].sourceDir, 'src/main/AndroidManifest.xml')),
      ).toMatchObject([
        {
          'android:name': 'shiftplanner.images.WidgetImageProvider',
          'android:authorities': libraryProvider['android:authorities'],
        },
      ]);
    });
  });

  test('links the watch bridge and the timer widget', () => {
    const modules = resolveModules('android').flatMap(({ projects = [] }) =>
      projects.flatMap((project) => project.modules),
    );
    expect(modules.map(({ classifier }) => classifier)).toEqual(
      expect.arrayContaining([
        'shiftplanner.bridge.WatchBridgeModule',
        'shiftplanner.timer.TimerWidgetModule',
      ]),
    );
  });

  test('requests only the permissions that the app uses, counting those of its Expo modules', async () => {
    const moduleManifestPaths = resolveModules('android')
      .flatMap(({ projects = [] }) =>
        projects.map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml')),
      )
      .filter(existsSync);
    const manifests = await Promise.all([
      readManifest(),
      ...moduleManifestPaths.map((path) => readManifest(path)),
    ]);
    const permissions = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const removedNames = permissions.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);

    expect([...new Set(permissions.map(getName)).difference(new Set(removedNames))].sort()).toEqual(
      [
        'android.permission.INTERNET',
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.VIBRATE',
        'com.android.vending.BILLING',
      ],
    );
  });
});
