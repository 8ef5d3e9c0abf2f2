import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { getPath, readText, resolveModules, setUpPrebuild } from './prebuildProject';

setUpPrebuild('android');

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

  expect([...new Set(permissions.map(getName)).difference(new Set(removedNames))].sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('git ignores android/', () => {
  expect(execFileSync('git', ['check-ignore', 'android/'], { encoding: 'utf8' })).toBe(
    'android/\n',
  );
});

test('links no dev client', () => {
  const packageNames = resolveModules('android').map(({ packageName }) => packageName);
  expect(packageNames.filter((name) => name.startsWith('expo-dev-'))).toEqual([]);
});

test('lacks the dev client’s URL scheme', () => {
  expect(readText('android/app/src/main/AndroidManifest.xml')).not.toContain('exp+');
});
