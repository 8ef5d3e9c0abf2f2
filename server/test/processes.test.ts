import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createFakeTokenStore } from '../../dev/fakes/fakeTokenStore';
import { spawnServerProcess } from '../../dev/server/serverProcess';
import { createTemporaryDatabase } from '../../dev/server/temporaryDatabase';
import { verifyPurchase } from '../../src/adapters/server/entitlementRequests';
import { createServerClient } from '../../src/adapters/server/serverClient';
import { createSyncService } from '../../src/adapters/sync/createSyncService';
import { buildEnvelope, buildEnvelopes } from '../../test/builders/envelopes';
import { lockRecord } from '../../test/support/databaseLocks';
import { readServerRecords } from '../../test/support/syncRequests';
import { migrateDatabase } from '../src/database/database';

const LATER = '2027-01-20T00:00:00.000Z';

let database: Awaited<ReturnType<typeof createTemporaryDatabase>>;
let instances: Awaited<ReturnType<typeof spawnServerProcess>>[];

beforeEach(async () => {
  database = await createTemporaryDatabase();
  instances = [];
});
afterEach(async () => {
  await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
  await database.drop();
});

async function startInstance(buyer: string) {
  const instance = await spawnServerProcess(database.url);
  instances.push(instance);
  const client = createServerClient({ baseUrl: instance.url, tokenStore: createFakeTokenStore() });
  await verifyPurchase(client, { store: 'apple', proof: `purchased:${buyer}` });
  return { ...instance, service: createSyncService(client) };
}

test('migrations that start together all succeed', async () => {
  const results = await Promise.allSettled([1, 2, 3].map(() => migrateDatabase(database.url)));
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});

test('killing one of two instances in the middle of a push loses nothing acknowledged', async () => {
  const buyer = randomUUID();
  const [first, second] = await Promise.all([startInstance(buyer), startInstance(buyer)]);
  const acknowledgedRecords = buildEnvelopes(100);
  const lockedRecord = buildEnvelope();
  const initialPage = await first.service.pull(null);
  const { cursor } = await first.service.push(
    [...acknowledgedRecords, lockedRecord],
    initialPage.cursor,
  );

  // The push writes 50 records, and then waits inside its transaction for the locked one.
  const batch = [...buildEnvelopes(50), { ...lockedRecord, updatedAt: LATER }];
  const lock = await lockRecord(database.url, lockedRecord.id);
  const interruptedPush = first.service.push(batch, cursor).catch((error) => error);
  await lock.waitUntilBlocked(1);
  await first.stop('SIGKILL');
  expect(await interruptedPush).toMatchObject({ code: 'serverUnavailable' });
  expect(await readServerRecords(second.service)).toEqual([...acknowledgedRecords, lockedRecord]);

  await lock.release();
  await second.service.push(batch, cursor);
  expect(await readServerRecords(second.service)).toEqual([...acknowledgedRecords, ...batch]);
});

test('SIGTERM lets a push in progress finish, and then exits with code 0', async () => {
  const { service, stop } = await startInstance(randomUUID());
  const record = buildEnvelope();
  const { cursor } = await service.push([record], (await service.pull(null)).cursor);
  const lock = await lockRecord(database.url, record.id);
  const push = service.push([{ ...record, updatedAt: LATER }], cursor);
  await lock.waitUntilBlocked(1);

  const exitCode = stop('SIGTERM');
  await lock.release();
  expect(await push).toMatchObject({ records: [] });
  expect(await exitCode).toBe(0);
}, 60_000);

test('the production entry point names each missing or invalid variable, and exits', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'server/src/index.ts'],
    {
      env: { APPLE_BUNDLE_ID: 'com.example.app', APPLE_ROOT_CERTIFICATES: 'missing.cer' },
      encoding: 'utf8',
    },
  );
  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    'DATABASE_URL is not set',
    'APPLE_APP_ID is not set',
    'APPLE_ROOT_CERTIFICATES: "missing.cer" must name readable certificate files',
    'GOOGLE_PACKAGE_NAME is not set',
    'GOOGLE_SERVICE_ACCOUNT_KEY is not set',
  ]);
});
