import { resolveModules, runProgram } from './prebuildProject';

test.each(['apple', 'android'])('the %s development build links the native modules', (platform) => {
  expect(resolveModules(platform, 'dev').map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(['expo', 'expo-dev-client', 'expo-sqlite']),
  );
});

test('the development build keeps the dev client’s local-network keys', () => {
  const { ios } = JSON.parse(
    runProgram('expo', ['config', '--type', 'introspect', '--json'], 'dev'),
  );
  expect(ios.infoPlist.NSBonjourServices).toEqual(['_expo._tcp']);
});
