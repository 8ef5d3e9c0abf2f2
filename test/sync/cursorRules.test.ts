import { storeRecords } from '../../src/database/records';
import { readSyncState } from '../../src/database/syncState';
import { MS_PER_DAY } from '../../src/domain/time/units';
import { getSyncStatus } from '../../src/queries/getSyncStatus';
import { buildCalendarGroup, buildShift } from '../builders/entities';
import { buildEnvelope, buildEnvelopes } from '../builders/envelopes';
import { readEntities } from '../support/createTestContext';
import { lockRecord } from '../support/databaseLocks';
import type { TestServer } from '../support/startTestServer';
import { pushToServer, readServerRecords } from '../support/syncRequests';
import { setUpDevicePair } from './setUpDevicePair';
import {
  deleteEntity,
  readEnvelopes,
  readIds,
  runAfterResponse,
  saveEntity,
  shareEntity,
  syncDevices,
  throwNetworkError,
  withFailingSecondPull,
  type Device,
} from './testDevice';

let server: TestServer;
let phone: Device;
let tablet: Device;
setUpDevicePair((fixture) => ({ server, phone, tablet } = fixture));

describe('rule 3: since is a cursor, not a timestamp', () => {
  test('an edit made on Monday arrives on Friday', async () => {
    await saveEntity(phone, 'Shift', buildShift({ id: 'monday' }));
    tablet.time.advanceBy(4 * MS_PER_DAY);
    await shareEntity([tablet], 'Shift', buildShift({ id: 'friday' }));

    await syncDevices(phone, tablet);

    expect(await readIds(tablet, 'Shift')).toEqual(['friday', 'monday']);
  });
});

describe('rule 4: versions come from a counter row per account', () => {
  test('a slow transaction does not commit behind a cursor', async () => {
    const record = buildEnvelope({ id: 'slow-push' });
    await pushToServer(phone.sync, [record]);
    const { cursor } = await phone.sync.pull(null);
    const lock = await lockRecord(server.databaseUrl, record.id);

    // Each push has a PostgreSQL connection. The first takes its version, then waits for the lock.
    const slowPush = phone.sync.push([{ ...record, updatedAt: '2027-02-01T00:00:00Z' }], cursor);
    await lock.waitUntilBlocked(1);
    const fastPush = tablet.sync.push([buildEnvelope({ id: 'fast-push' })], cursor);
    await lock.waitUntilBlocked(2);
    const concurrentPage = await tablet.sync.pull(cursor);
    await lock.release();
    await Promise.all([slowPush, fastPush]);

    const { records } = await tablet.sync.pull(concurrentPage.cursor);
    expect(records.map(({ id }) => id)).toEqual(['slow-push', 'fast-push']);
  });
});

describe('rule 5: pull, then push', () => {
  test('a page that fails to commit does not advance the cursor', async () => {
    await shareEntity([phone], 'Shift', buildShift({ id: 'shift' }));
    const fillDisk = () => Object.assign(tablet.disk, { isFull: true });
    await expect(syncDevices(runAfterResponse(tablet, 'pull', fillDisk))).rejects.toThrow();
    tablet.disk.isFull = false;

    await syncDevices(tablet);

    expect(await readIds(tablet, 'Shift')).toEqual(['shift']);
  });

  test('an interrupted pull resumes after its last page', async () => {
    await pushToServer(phone.sync, buildEnvelopes(501));

    await syncDevices(withFailingSecondPull(tablet));

    const { cursor } = await tablet.database.read(readSyncState);
    expect(await readIds(tablet, 'CalendarGroup')).toHaveLength(500);
    expect((await tablet.sync.pull(cursor)).records).toHaveLength(1);
  });

  test('a record edited during its push stays dirty', async () => {
    const shift = buildShift();
    await saveEntity(phone, 'Shift', shift);
    const editShift = () => saveEntity(phone, 'Shift', { ...shift, note: 'edited' });

    await syncDevices(runAfterResponse(phone, 'push', editShift));

    expect(await getSyncStatus(phone)).toEqual({ kind: 'waiting', pendingCount: 1 });
  });

  test('a retry after a lost response completes the sync', async () => {
    await saveEntity(phone, 'Shift', buildShift());

    await syncDevices(runAfterResponse(phone, 'push', throwNetworkError), phone);

    expect(await readServerRecords(phone.sync)).toHaveLength(1);
    expect(await getSyncStatus(phone)).toMatchObject({ kind: 'synced' });
  });

  test('a second sync makes the one in flight discard its response', async () => {
    const shift = await shareEntity([phone], 'Shift', buildShift());

    await syncDevices(
      runAfterResponse(tablet, 'pull', async () => {
        await deleteEntity(phone, 'Shift', shift.id);
        await syncDevices(phone);
        await server.advanceDays(30);
        await syncDevices(tablet);
      }),
    );

    expect(await readEntities(tablet, 'Shift')).toEqual([]);
  });
});

describe('rule 6: tombstones are purged after 30 days', () => {
  beforeEach(async () => {
    await shareEntity([phone, tablet], 'Shift', buildShift({ id: 'kept' }));
    await shareEntity([phone, tablet], 'Shift', buildShift({ id: 'deleted' }));
    await deleteEntity(phone, 'Shift', 'deleted');
  });

  async function purgeOnServer() {
    await syncDevices(phone);
    await server.advanceDays(30);
  }

  test('the server counts the 30 days from when it received the tombstone', async () => {
    await server.advanceDays(100);
    await syncDevices(phone);
    await server.advanceDays(29);
    expect(await readServerRecords(phone.sync)).toHaveLength(2);
    await server.advanceDays(1);
    expect(await readServerRecords(phone.sync)).toHaveLength(1);
  });

  test('a device purges a tombstone that it has pushed', async () => {
    phone.time.advanceBy(31 * MS_PER_DAY);
    await syncDevices(phone);
    expect(await readEnvelopes(phone)).toMatchObject([{ id: 'kept' }]);
  });

  test('a device keeps a tombstone that it has not pushed', async () => {
    phone.time.advanceBy(31 * MS_PER_DAY);
    await syncDevices(runAfterResponse(phone, 'pull', throwNetworkError));
    expect(await readEnvelopes(phone, { isDirtyOnly: true })).toMatchObject([{ id: 'deleted' }]);
  });

  test('a device that missed the tombstone deletes the record after a full pull', async () => {
    await purgeOnServer();
    await syncDevices(tablet);
    expect(await readIds(tablet, 'Shift')).toEqual(['kept']);
  });

  test('a full pull keeps and pushes what the device has not synced', async () => {
    await saveEntity(tablet, 'Shift', buildShift({ id: 'offline' }));
    await purgeOnServer();
    await syncDevices(tablet, phone);
    expect(await readIds(phone, 'Shift')).toEqual(['kept', 'offline']);
  });

  test('an older tombstone that is pushed after the purge does not bring the record back', async () => {
    await purgeOnServer();
    const updatedAt = '2027-01-01T00:00:00Z';
    await pushToServer(phone.sync, [
      buildEnvelope({ type: 'Shift', id: 'deleted', deleted: true, updatedAt }),
    ]);
    await syncDevices(tablet);
    expect(await readIds(tablet, 'Shift')).toEqual(['kept']);
  });

  test('a full pull deletes nothing until its last page', async () => {
    await pushToServer(phone.sync, buildEnvelopes(501));
    await purgeOnServer();

    await syncDevices(withFailingSecondPull(tablet));
    expect(await readIds(tablet, 'Shift')).toEqual(['kept', 'deleted']);

    await syncDevices(tablet);
    expect(await readIds(tablet, 'Shift')).toEqual(['kept']);
  });
});

describe('the limits of a push', () => {
  function storePaddedCalendars(count: number, paddingLength: number) {
    const records = Array.from({ length: count }, () => {
      const entity = buildCalendarGroup();
      const extraData = { padding: 'x'.repeat(paddingLength) };
      return { type: 'CalendarGroup' as const, id: entity.id, updatedAt: 0, entity, extraData };
    });
    return phone.database.write((writer) => storeRecords(writer, records, { isDirty: true }));
  }

  test.each([
    ['500 records', 1001, 0],
    ['2 MiB', 40, 60_000],
  ])('more than %s go in several requests', async (_, count, paddingLength) => {
    await storePaddedCalendars(count, paddingLength);
    await syncDevices(phone);
    expect(await readServerRecords(phone.sync)).toHaveLength(count);
  });

  test('a record above 64 KiB blocks no other', async () => {
    await storePaddedCalendars(1, 70_000);
    await shareEntity([phone, tablet], 'Shift', buildShift({ id: 'shift' }));
    expect(await readIds(tablet, 'Shift')).toEqual(['shift']);
    expect(await getSyncStatus(phone)).toEqual({ kind: 'waiting', pendingCount: 1 });
  });
});
