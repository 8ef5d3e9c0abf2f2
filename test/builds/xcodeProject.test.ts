import {
  PBXCopyFilesBuildPhase,
  PBXNativeTarget,
  PBXResourcesBuildPhase,
  XcodeProject,
} from '@bacons/xcode';
import plist from '@expo/plist';
import { execFileSync } from 'node:child_process';
import { getPath, readText, resolveModules, setUpPrebuild } from './prebuildProject';

setUpPrebuild('ios');

const readPlist = (path: string) => plist.parse(readText(path));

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
  const dataTypes = readPlist('ios/ShiftPlanner/PrivacyInfo.xcprivacy').NSPrivacyCollectedDataTypes;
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
  const { CFBundleShortVersionString, CFBundleVersion } = readPlist('ios/ShiftPlanner/Info.plist');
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

test('git ignores ios/', () => {
  expect(execFileSync('git', ['check-ignore', 'ios/'], { encoding: 'utf8' })).toBe('ios/\n');
});

test('links no dev client', () => {
  const packageNames = resolveModules('apple').map(({ packageName }) => packageName);
  expect(packageNames.filter((name) => name.startsWith('expo-dev-'))).toEqual([]);
});

test('lacks the dev client’s URL scheme', () => {
  expect(readText('ios/ShiftPlanner/Info.plist')).not.toContain('exp+');
});
