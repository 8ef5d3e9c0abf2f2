import { fetchCurrentEntitlement } from '../../src/adapters/server/entitlementRequests';
import type { ServerClient } from '../../src/adapters/server/serverClient';
import { createSyncService } from '../../src/adapters/sync/createSyncService';
import type { SyncService } from '../../src/services/syncService';
import { buildEnvelope } from '../../test/builders/envelopes';
import type { TestServer } from '../../test/support/startTestServer';
import { pushToServer, readServerRecords } from '../../test/support/syncRequests';
import { setUpBuyer } from './setUpBuyer';

let server: TestServer;
let buyer: string;
let client: ServerClient;
let service: SyncService;
let cursor: string;
setUpBuyer((fixture) => ({ server, buyer, client, service, cursor } = fixture));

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
