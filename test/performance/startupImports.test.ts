import { buildSync, type ImportKind } from 'esbuild';
import { globSync } from 'node:fs';

/** The router requires every route through `require.context`, which esbuild does not follow. */
const ENTRY_POINTS = ['index.ts', ...globSync('src/app/**/*.tsx')];

const { metafile } = buildSync({
  entryPoints: ENTRY_POINTS,
  bundle: true,
  packages: 'external',
  loader: { '.png': 'empty', '.ttf': 'empty' },
  outdir: 'unused',
  write: false,
  metafile: true,
  logLevel: 'error',
});

/** The files and packages that the entry points import, directly or not. */
function listImportedModules(ignoredKind?: ImportKind): string[] {
  const modules = new Set(ENTRY_POINTS);
  for (const importer of modules) {
    for (const { path, kind } of metafile.inputs[importer]?.imports ?? []) {
      if (kind !== ignoredKind) modules.add(path);
    }
  }
  return [...modules];
}

test.each([
  ['ECharts', /^(echarts|zrender|@wuba)\b/],
  ['the PDF library', /^(pdfkit|fontkit)\b/],
  ['Sentry', /^@sentry\//],
])('%s is reached only through import(), so start-up does not evaluate it', (_, pattern) => {
  const isLibrary = (path: string) => pattern.test(path);

  expect(listImportedModules().some(isLibrary)).toBe(true);
  expect(listImportedModules('dynamic-import').filter(isLibrary)).toEqual([]);
});
