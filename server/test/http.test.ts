import { randomUUID } from 'node:crypto';
import { fetchCurrentEntitlement } from '../../src/adapters/server/entitlementRequests';
import type { ServerClient } from '../../src/adapters/server/serverClient';
import { createSyncService } from '../../src/adapters/sync/createSyncService';
import type { SyncService } from '../../src/services/syncService';
import { buildEnvelope, buildEnvelopes } from '../../test/builders/envelopes';
import { startTestServer, type TestServer } from '../../test/support/startTestServer';
import { pushToServer, readServerRecords } from '../../test/support/syncRequests';
import { parseConfig, serverConfigSchema } from '../src/config';
import { serializeError } from '../src/logging';

let server: TestServer;
let buyer: string;
let client: ServerClient;
let service: SyncService;
let cursor: string;

beforeAll(async () => {
  server = await startTestServer({ environment: { LOG_LEVEL: 'info' } });
});
beforeEach(async () => {
  buyer = randomUUID();
  client = await server.createBuyerClient(buyer);
  service = createSyncService(client);
  ({ cursor } = await service.pull(null));
});
afterAll(() => server.stop());

async function sendPushBody(body: string, contentType = 'application/json') {
  const authorization = `Bearer ${await client.tokenStore.readToken()}`;
  const response = await fetch(`${server.url}/v1/sync/push`, {
    method: 'POST',
    headers: { authorization, 'content-type': contentType },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

function updateAccount(assignment: string) {
  const [epoch] = cursor.split('.');
  return server.executeSql(`update accounts set ${assignment} where epoch = $1`, [epoch]);
}

describe('access', () => {
  test('a request without a token is unauthorized', async () => {
    const pull = createSyncService(server.createClient()).pull(null);
    await expect(pull).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('an unknown token is unauthorized', async () => {
    await client.tokenStore.writeToken('unknown');
    await expect(fetchCurrentEntitlement(client)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('the database holds no access token', async () => {
    const { rows } = await server.executeSql('select * from access_tokens');
    expect(JSON.stringify(rows)).not.toContain(await client.tokenStore.readToken());
  });

  test('the 101st token of an account replaces the oldest', async () => {
    for (let index = 0; index < 100; index += 1) await server.createBuyerClient(buyer);
    await expect(fetchCurrentEntitlement(client)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('a token pulls no record of another account', async () => {
    await service.push([buildEnvelope()], cursor);
    const otherService = createSyncService(await server.createBuyerClient());
    expect(await readServerRecords(otherService)).toEqual([]);
  });

  test('a cursor of another account is refused', async () => {
    const otherService = createSyncService(await server.createBuyerClient());
    await expect(otherService.pull(cursor)).rejects.toMatchObject({ code: 'epochChanged' });
    const push = otherService.push([buildEnvelope()], cursor);
    await expect(push).rejects.toMatchObject({ code: 'epochChanged' });
  });

  test('a token replaces and erases no record of another account', async () => {
    const record = buildEnvelope();
    await service.push([record], cursor);
    const otherService = createSyncService(await server.createBuyerClient());
    await pushToServer(otherService, [{ ...record, updatedAt: '2028-01-01T00:00:00Z', data: {} }]);
    await otherService.erase();
    expect(await readServerRecords(service)).toEqual([record]);
  });
});

describe('malformed input', () => {
  test.each([
    ['updatedAt', { updatedAt: 'yesterday' }],
    ['id', { id: '' }],
    ['id', { id: 'a\u0000b' }],
    ['id', { id: '\ud800' }],
    ['type', { type: 'x'.repeat(65) }],
    ['deleted', { deleted: 'no' }],
    ['data', { data: [] }],
  ])('an invalid %s is named, and the push stores nothing: %j', async (field, overrides) => {
    const records = [buildEnvelope(), { ...buildEnvelope(), ...overrides }];
    expect(await sendPushBody(JSON.stringify({ cursor, records }))).toEqual({
      status: 400,
      code: 'invalidRequest',
      message: expect.stringContaining(`body/records/1/${field}`),
    });
    expect(await readServerRecords(service)).toEqual([]);
  });

  test('a body that is not JSON is refused', async () => {
    expect(await sendPushBody('{"records": [')).toEqual({
      status: 400,
      code: 'invalidRequest',
      message: expect.stringContaining('JSON'),
    });
  });

  test('another content type is refused', async () => {
    expect(await sendPushBody('<records/>', 'application/xml')).toMatchObject({ status: 400 });
  });

  test('data that is nested too deeply to serialize is refused', async () => {
    const body = JSON.stringify({ cursor, records: [buildEnvelope({ data: { list: 'NESTED' } })] });
    const nestedList = '['.repeat(30_000) + ']'.repeat(30_000);
    expect(await sendPushBody(body.replace('"NESTED"', nestedList))).toMatchObject({ status: 400 });
  });

  test.each([
    ['/v1/unknown', 'notFound'],
    ['/%zz', 'invalidRequest'],
  ])('the path %s is %s', async (path, code) => {
    expect(await (await fetch(server.url + path)).json()).toMatchObject({ code });
  });
});

describe('limits', () => {
  const LARGE_DATA = { note: 'x'.repeat(60_000) };

  test('a push above 2 MiB is refused', async () => {
    const push = service.push(buildEnvelopes(36, { data: LARGE_DATA }), cursor);
    await expect(push).rejects.toMatchObject({ code: 'requestTooLarge' });
  });

  test('a page holds at most 2 MiB', async () => {
    await service.push(buildEnvelopes(20, { data: LARGE_DATA }), cursor);
    await service.push(buildEnvelopes(20, { data: LARGE_DATA }), cursor);
    expect((await service.pull(null)).records).toHaveLength(34);
    expect(await readServerRecords(service)).toHaveLength(40);
  });

  test('a push past 200,000 records stores nothing', async () => {
    await updateAccount('record_count = 199999');
    const push = service.push(buildEnvelopes(2), cursor);
    await expect(push).rejects.toMatchObject({ code: 'accountFull' });
    expect(await readServerRecords(service)).toEqual([]);
  });

  test('a full account still accepts an edit', async () => {
    const record = buildEnvelope();
    const editedRecord = { ...record, updatedAt: '2027-01-20T00:00:00Z' };
    await service.push([record], cursor);
    await updateAccount('record_count = 200000');
    await service.push([editedRecord], cursor);
    expect(await readServerRecords(service)).toEqual([editedRecord]);
  });

  test.each([
    ['tokenRateLimited', { TOKEN_REQUESTS_PER_MINUTE: '2' }],
    ['addressRateLimited', { ADDRESS_REQUESTS_PER_MINUTE: '3' }],
  ])('one request too many is %s', async (code, environment) => {
    const limitedServer = await startTestServer({ environment });
    try {
      const limitedClient = await limitedServer.createBuyerClient();
      await fetchCurrentEntitlement(limitedClient);
      await fetchCurrentEntitlement(limitedClient);
      await expect(fetchCurrentEntitlement(limitedClient)).rejects.toMatchObject({ code });
    } finally {
      await limitedServer.stop();
    }
  });
});

describe('behind a proxy', () => {
  /** Sends one verification for each of `addresses`, with a limit of one a minute. */
  async function listVerificationStatuses(addresses: string[], environment = {}) {
    const limitedServer = await startTestServer({
      environment: { VERIFICATIONS_PER_MINUTE: '1', ...environment },
    });
    const statuses: number[] = [];
    try {
      for (const address of addresses) {
        const response = await fetch(`${limitedServer.url}/v1/entitlements/verify`, {
          method: 'POST',
          headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
          body: JSON.stringify({ store: 'apple', proof: 'unsigned' }),
        });
        statuses.push(response.status);
      }
    } finally {
      await limitedServer.stop();
    }
    return statuses;
  }

  test('each client of a loopback proxy has its own verification limit', async () => {
    expect(await listVerificationStatuses(['192.0.2.1', '192.0.2.2', '192.0.2.1'])).toEqual([
      200, 200, 429,
    ]);
  });

  test('X-Forwarded-For is ignored unless its sender is in TRUSTED_PROXIES', async () => {
    const environment = { TRUSTED_PROXIES: '198.51.100.0/24, 203.0.113.7' };
    expect(await listVerificationStatuses(['192.0.2.1', '192.0.2.2'], environment)).toEqual([
      200, 429,
    ]);
  });

  test('an invalid TRUSTED_PROXIES is named', () => {
    const environment = { DATABASE_URL: server.databaseUrl, TRUSTED_PROXIES: 'true' };
    expect(() => parseConfig(serverConfigSchema, environment)).toThrow(
      'TRUSTED_PROXIES: must be comma-separated IP addresses or CIDR ranges',
    );
  });
});

describe('operation', () => {
  test('a cursor ahead of a restored database is refused', async () => {
    const response = await service.push([buildEnvelope()], cursor);
    await updateAccount('version = 0');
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
});
