import type { ServerClient } from '../../src/adapters/server/serverClient';
import type { SyncService } from '../../src/services/syncService';
import { buildEnvelope } from '../../test/builders/envelopes';
import { startTestServer, type TestServer } from '../../test/support/startTestServer';
import { serializeError } from '../src/logging';
import { setUpBuyer, updateAccount } from './setUpBuyer';

let server: TestServer;
let buyer: string;
let client: ServerClient;
let service: SyncService;
let cursor: string;
setUpBuyer((fixture) => ({ server, buyer, client, service, cursor } = fixture));

test('a cursor ahead of a restored database is refused', async () => {
  const response = await service.push([buildEnvelope()], cursor);
  await updateAccount(server, cursor, 'version = 0');
  await expect(service.pull(response.cursor)).rejects.toMatchObject({ code: 'epochChanged' });
});

test('the log of a failed push holds no proof, token or record data', async () => {
  await server.executeSql("alter table records add check (document not like '%private note%')");
  const push = service.push([buildEnvelope({ data: { note: 'private note' } })], cursor);
  await expect(push).rejects.toMatchObject({ code: 'internalError' });
  const log = server.logLines.join('');
  expect(log).toContain('"code":"23514"');
  for (const secret of [buyer, await client.tokenStore.readToken(), 'private note']) {
    expect(log).not.toContain(secret);
  }
});

test('the log omits an error message that a library has since replaced', () => {
  const error = Object.assign(new Error('new'), {
    stack: 'Error: secret\n    at run (a.js:1:1)',
  });
  expect(serializeError(error).stack).toBe('    at run (a.js:1:1)');
});

test('health reports a reachable database', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
});

test('health fails while the database is unreachable', async () => {
  const otherServer = await startTestServer();
  try {
    const name = new URL(otherServer.databaseUrl).pathname.slice(1);
    await server.executeSql(`alter database ${name} allow_connections false`);
    await server.executeSql(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [name],
    );
    expect((await fetch(`${otherServer.url}/health`)).status).toBe(503);
  } finally {
    await otherServer.stop();
  }
});
