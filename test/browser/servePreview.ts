import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

const OUTPUT_DIRECTORY = path.resolve('dev/dist');

/** Exports the dev entry point, unless `REUSE_PREVIEW` is set, and serves it at `PREVIEW_URL`. */
export default async function servePreview() {
  if (!process.env.REUSE_PREVIEW) {
    execFileSync(
      'npx',
      ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
      { cwd: 'dev' },
    );
  }
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, dotfiles: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close();
}
