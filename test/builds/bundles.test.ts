import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
/** The measured size plus about 0.2 MB, so that a large new import is a decision. */
const BUNDLE_BUDGET_BYTES = 10_300_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

function findBundle(platform: string) {
  return globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`)[0];
}

/** The paths of the bundled files, relative to the repository's root. */
function listSources(platform: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${findBundle(platform)}.map`, 'utf8'));
  return sources.map((source) => source.replace(/^\//, ''));
}

beforeAll(() => {
  // Jest's NODE_ENV would select the test configuration of Babel and of Expo Router.
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    env: { ...process.env, NODE_ENV: 'production' },
  });
});

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  test('is Hermes bytecode', () => {
    expect(readFileSync(findBundle(platform)).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
  });

  test('holds the device adapters', () => {
    expect(listSources(platform)).toContain('src/adapters/createProductionServices.ts');
  });

  test('holds no development, test or server source', () => {
    expect(
      listSources(platform).filter((source) =>
        /^(dev|test|bench|server)\/|\.test\.tsx?$/.test(source),
      ),
    ).toEqual([]);
  });

  test('stays within its size budget', () => {
    expect(statSync(findBundle(platform)).size).toBeLessThanOrEqual(BUNDLE_BUDGET_BYTES);
  });
});
