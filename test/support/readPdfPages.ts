import { execFileSync } from 'node:child_process';
import { pathToFileURL } from 'node:url';

const SCRIPT = `
  import { buffer } from 'node:stream/consumers';
  import { extractText } from '${pathToFileURL(require.resolve('unpdf')).href}';
  const { text } = await extractText(new Uint8Array(await buffer(process.stdin)));
  process.stdout.write(JSON.stringify(text));`;

/** The text of each page. PDF.js is an ES module that Jest cannot load, so Node runs it. */
export function readPdfPages(pdf: Uint8Array): string[] {
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', SCRIPT], {
    input: pdf,
    encoding: 'utf8',
  });
  return (JSON.parse(output) as string[]).map((text) => text.replace(/\s+/g, ' '));
}
