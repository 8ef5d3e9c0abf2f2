import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const ENTRY_POINT = path.join(__dirname, 'index.ts');
const POLL_INTERVAL_MS = 100;

/** Rate limits that no test or benchmark reaches. */
export const UNLIMITED_RATES = {
  TOKEN_REQUESTS_PER_MINUTE: '100000000',
  ADDRESS_REQUESTS_PER_MINUTE: '100000000',
  VERIFICATIONS_PER_MINUTE: '100000000',
};

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs the dev server as a child process on loopback, and resolves once it is healthy. */
export async function spawnServerProcess(databaseUrl: string) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_POINT], {
    env: {
      ...process.env,
      ...UNLIMITED_RATES,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitEvent = once(child, 'exit');
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null) throw new Error(`the server exited with code ${child.exitCode}`);
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    url,
    processId: child.pid,
    /** Resolves with the exit code, which is null if the signal ended the process. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exitEvent;
      return child.exitCode;
    },
  };
}
