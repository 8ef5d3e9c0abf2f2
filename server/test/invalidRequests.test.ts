import type { ServerClient } from '../../src/adapters/server/serverClient';
import type { SyncService } from '../../src/services/syncService';
import { buildEnvelope, buildEnvelopes } from '../../test/builders/envelopes';
import type { TestServer } from '../../test/support/startTestServer';
import { readServerRecords } from '../../test/support/syncRequests';
import { setUpBuyer, updateAccount } from './setUpBuyer';

let server: TestServer;
let client: ServerClient;
let service: SyncService;
let cursor: string;
setUpBuyer((fixture) => ({ server, client, service, cursor } = fixture));

async function sendPushBody(body: string, contentType = 'application/json') {
  const authorization = `Bearer ${await client.tokenStore.readToken()}`;
  const response = await fetch(`${server.url}/v1/sync/push`, {
    method: 'POST',
    headers: { authorization, 'content-type': contentType },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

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

describe('size limits', () => {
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
    await updateAccount(server, cursor, 'record_count = 199999');
    const push = service.push(buildEnvelopes(2), cursor);
    await expect(push).rejects.toMatchObject({ code: 'accountFull' });
    expect(await readServerRecords(service)).toEqual([]);
  });

  test('a full account still accepts an edit', async () => {
    const record = buildEnvelope();
    const editedRecord = { ...record, updatedAt: '2027-01-20T00:00:00Z' };
    await service.push([record], cursor);
    await updateAccount(server, cursor, 'record_count = 200000');
    await service.push([editedRecord], cursor);
    expect(await readServerRecords(service)).toEqual([editedRecord]);
  });
});
