import { createFakeSyncService } from '../../dev/fakes/fakeSyncService';
import { createSyncService } from '../../src/adapters/sync/createSyncService';
import type { SyncService } from '../../src/services/syncService';
import { buildEnvelope, buildEnvelopes } from '../builders/envelopes';
import { startTestServer, type TestServer } from '../support/startTestServer';
import { pullAllPages, pushToServer, readServerRecords } from '../support/syncRequests';

interface Subject {
  service: SyncService;
  purgeTombstones: () => unknown;
}

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createRealSubject(): Promise<Subject> {
  const service = createSyncService(await server.createBuyerClient());
  return { service, purgeTombstones: () => server.advanceDays(30) };
}

async function createFakeSubject(): Promise<Subject> {
  const service = createFakeSyncService({ isOnline: true });
  return { service, purgeTombstones: service.account.purgeTombstones };
}

const EARLIER = '2027-01-19T07:00:00.000Z';
const LATER = '2027-01-19T09:00:00.000Z';

describe.each([
  ['the fake', createFakeSubject],
  ['the HTTP adapter with the server', createRealSubject],
])('SyncService: %s', (_, createSubject) => {
  let service: SyncService;
  let purgeTombstones: Subject['purgeTombstones'];
  let initialCursor: string;

  beforeEach(async () => {
    ({ service, purgeTombstones } = await createSubject());
    initialCursor = (await service.pull(null)).cursor;
  });

  test('a new account has no records', async () => {
    const page = await service.pull(null);
    expect(page).toMatchObject({ records: [], hasMore: false, accountRecordCount: 0 });
  });

  test('a record of any type and text comes back unchanged', async () => {
    const data = { note: 'a"\\\n\u0000\ud800🙂\'; drop table records', nested: [{ value: null }] };
    const record = buildEnvelope({ type: 'FutureType', id: '{"a",🙂}\\', data });
    await service.push([record], initialCursor);
    expect(await readServerRecords(service)).toEqual([record]);
  });

  test('two types may share an id', async () => {
    const records = [buildEnvelope({ id: 'same' }), buildEnvelope({ id: 'same', type: 'Shift' })];
    await service.push(records, initialCursor);
    expect(await readServerRecords(service)).toEqual(records);
  });

  test('a newer version replaces the stored one', async () => {
    const record = buildEnvelope();
    const tombstone = buildEnvelope({ id: record.id, updatedAt: LATER, deleted: true });
    await service.push([record], initialCursor);
    await service.push([tombstone], initialCursor);
    expect(await service.pull(null)).toMatchObject({ records: [tombstone], accountRecordCount: 1 });
  });

  test.each([
    ['older', EARLIER],
    ['equally old', '2027-01-19T08:00:00Z'],
  ])('a push of an %s version keeps and returns the stored one', async (_, updatedAt) => {
    const record = buildEnvelope();
    await service.push([record], initialCursor);
    const response = await service.push([{ ...record, updatedAt, data: {} }], initialCursor);
    expect(response.records).toEqual([record]);
    expect(await readServerRecords(service)).toEqual([record]);
  });

  test('a repeated push is no new change', async () => {
    const records = buildEnvelopes(2);
    const { cursor } = await service.push(records, initialCursor);
    await service.push(records, initialCursor);
    expect((await service.pull(cursor)).records).toEqual([]);
  });

  test('the cursor of a push does not skip the records of another device', async () => {
    const otherRecord = buildEnvelope();
    await pushToServer(service, [otherRecord]);
    const { cursor } = await service.push([buildEnvelope()], initialCursor);
    expect((await service.pull(cursor)).records).toContainEqual(otherRecord);
  });

  test('a push that requires a current cursor is refused after another push', async () => {
    const otherRecord = buildEnvelope();
    await pushToServer(service, [otherRecord]);
    const push = service.push([buildEnvelope()], initialCursor, { requiresCurrentCursor: true });
    await expect(push).rejects.toMatchObject({ code: 'cursorBehind' });
    expect(await readServerRecords(service)).toEqual([otherRecord]);
  });

  test('a pull returns pages of 500 records', async () => {
    await pushToServer(service, buildEnvelopes(501));
    const firstPage = await service.pull(null);
    const secondPage = await service.pull(firstPage.cursor);
    expect([firstPage.records.length, firstPage.hasMore]).toEqual([500, true]);
    expect([secondPage.records.length, secondPage.hasMore]).toEqual([1, false]);
  });

  test('a cursor older than a purged tombstone has expired', async () => {
    await service.push([buildEnvelope({ deleted: true })], initialCursor);
    await purgeTombstones();
    await expect(service.pull(initialCursor)).rejects.toMatchObject({ code: 'cursorExpired' });
  });

  test('a cursor that followed the purged tombstone stays valid', async () => {
    const { cursor } = await service.push([buildEnvelope({ deleted: true })], initialCursor);
    await purgeTombstones();
    expect(await service.pull(cursor)).toMatchObject({ records: [], accountRecordCount: 0 });
  });

  test('a full pull from the restart cursor is not refused on any page', async () => {
    await pushToServer(service, [...buildEnvelopes(501), buildEnvelope({ deleted: true })]);
    await purgeTombstones();
    const { restartCursor } = await service.pull(initialCursor).catch((error) => error);
    expect(restartCursor).toEqual(expect.any(String));
    expect((await pullAllPages(service, restartCursor)).records).toHaveLength(501);
  });

  test('a purge during a full pull expires its page cursor', async () => {
    await pushToServer(service, [...buildEnvelopes(501), buildEnvelope({ deleted: true })]);
    const { cursor } = await service.pull(null);
    await purgeTombstones();
    await expect(service.pull(cursor)).rejects.toMatchObject({ code: 'cursorExpired' });
  });

  test('erase removes every record', async () => {
    await service.push(buildEnvelopes(2), initialCursor);
    await service.erase();
    expect(await service.pull(null)).toMatchObject({ records: [], accountRecordCount: 0 });
  });

  test('after erase, a pull with an earlier cursor is refused', async () => {
    await service.erase();
    await expect(service.pull(initialCursor)).rejects.toMatchObject({ code: 'epochChanged' });
  });

  test('after erase, a push with an earlier cursor is refused', async () => {
    await service.erase();
    const push = service.push([buildEnvelope()], initialCursor);
    await expect(push).rejects.toMatchObject({ code: 'epochChanged' });
    expect(await readServerRecords(service)).toEqual([]);
  });

  test('a timestamp is not a cursor', async () => {
    await expect(service.pull(LATER)).rejects.toMatchObject({ code: 'invalidCursor' });
  });

  test.each([
    ['tooManyRecords', buildEnvelopes(501)],
    ['recordTooLarge', [buildEnvelope(), buildEnvelope({ data: { note: 'é'.repeat(33_000) } })]],
    ['invalidRequest', buildEnvelopes(2, { id: 'duplicate' })],
  ])('a push that is refused with %s stores nothing', async (code, records) => {
    await expect(service.push(records, initialCursor)).rejects.toMatchObject({ code });
    expect(await readServerRecords(service)).toEqual([]);
  });
});
