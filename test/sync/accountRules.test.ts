import { deleteAllData } from '../../src/commands/deleteAllData';
import { eraseServerCopy } from '../../src/commands/eraseServerCopy';
import { resolveDataReset } from '../../src/commands/resolveDataReset';
import { setSyncEnabled } from '../../src/commands/setSyncEnabled';
import { readDeviceState } from '../../src/database/deviceState';
import { MS_PER_DAY } from '../../src/domain/time/units';
import { getSyncStatus } from '../../src/queries/getSyncStatus';
import { buildShift } from '../builders/entities';
import type { TestServer } from '../support/startTestServer';
import { readServerRecords } from '../support/syncRequests';
import { setUpDevicePair } from './setUpDevicePair';
import {
  deleteEntity,
  interceptRequests,
  readEnvelopes,
  readIds,
  runAfterResponse,
  saveEntity,
  shareEntity,
  syncDevices,
  throwNetworkError,
  type Device,
} from './testDevice';

let server: TestServer;
let buyer: string;
let phone: Device;
let tablet: Device;
setUpDevicePair((fixture) => ({ server, buyer, phone, tablet } = fixture));

let shiftId: string;
beforeEach(async () => {
  shiftId = (await shareEntity([phone, tablet], 'Shift', buildShift())).id;
});

/** Reads the table, because the API refuses a refunded purchase. */
async function isShiftOnServer(): Promise<boolean> {
  return (await server.executeSql('select from records where id = $1', [shiftId])).rowCount === 1;
}

describe('rule 7: the cursor carries an account epoch', () => {
  test('after an erasure elsewhere, a device pauses and deletes nothing', async () => {
    await eraseServerCopy(phone);
    await syncDevices(tablet, tablet);
    expect(await getSyncStatus(tablet)).toMatchObject({ kind: 'dataReset' });
    expect(await readIds(tablet, 'Shift')).toEqual([shiftId]);
    expect(await isShiftOnServer()).toBe(false);
  });

  test('the documented step after a database restore pauses a device', async () => {
    await server.executeSql('update accounts set epoch = gen_random_uuid()');
    await syncDevices(tablet);
    expect(await getSyncStatus(tablet)).toMatchObject({ kind: 'dataReset' });
  });

  test('an erasure just before a full pull deletes nothing on the device', async () => {
    await shareEntity([phone], 'Shift', buildShift({ id: 'purged' }));
    await deleteEntity(phone, 'Shift', 'purged');
    await syncDevices(phone);
    await server.advanceDays(30);

    await syncDevices(
      interceptRequests(tablet, 'pull', (sendRequest) => sendRequest().finally(phone.sync.erase)),
    );

    expect(await readIds(tablet, 'Shift')).toEqual([shiftId]);
  });

  test('choosing to upload sends the records that had synced before', async () => {
    await eraseServerCopy(phone);
    await syncDevices(tablet);
    await resolveDataReset(tablet, 'upload');
    await syncDevices(tablet);
    expect(await isShiftOnServer()).toBe(true);
  });

  test('choosing to remove empties the device, and sync continues', async () => {
    await eraseServerCopy(phone);
    await syncDevices(tablet);
    await resolveDataReset(tablet, 'remove');
    await syncDevices(tablet);
    expect(await readEnvelopes(tablet)).toEqual([]);
    expect(await getSyncStatus(tablet)).toMatchObject({ kind: 'synced' });
  });
});

describe('rule 11: Delete all data', () => {
  test.each(['device', 'everywhere'] as const)(
    '"%s" turns sync off and keeps Pro',
    async (scope) => {
      await deleteAllData(phone, scope);
      const deviceState = await phone.database.read(readDeviceState);
      expect(deviceState).toMatchObject({ syncEnabled: false, proUnlocked: true });
    },
  );

  test.each(['device', 'everywhere'] as const)('"%s" cancels a pull in flight', async (scope) => {
    await shareEntity([tablet], 'Shift', buildShift());
    await syncDevices(runAfterResponse(phone, 'pull', () => deleteAllData(phone, scope)));
    expect(await readEnvelopes(phone)).toEqual([]);
  });

  test('"everywhere" is not undone by a push in flight', async () => {
    await saveEntity(phone, 'Shift', buildShift());
    await syncDevices(
      interceptRequests(phone, 'push', (sendRequest) =>
        deleteAllData(phone, 'everywhere').then(sendRequest),
      ),
    );
    expect(await readServerRecords(phone.sync)).toEqual([]);
  });

  test('after "device", turning sync on downloads the records again', async () => {
    await deleteAllData(phone, 'device');
    await setSyncEnabled(phone, true);
    await syncDevices(phone);
    expect(await readIds(phone, 'Shift')).toEqual([shiftId]);
  });
});

describe('rule 12: a refund', () => {
  beforeEach(() => server.refundPurchase(buyer));

  test('locks Pro and deletes no local data', async () => {
    await syncDevices(phone);
    expect(await phone.database.read(readDeviceState)).toMatchObject({ proUnlocked: false });
    expect(await readIds(phone, 'Shift')).toEqual([shiftId]);
  });

  test('does not lock Pro while the server is unreachable', async () => {
    await syncDevices(interceptRequests(phone, 'pull', throwNetworkError));
    expect(await phone.database.read(readDeviceState)).toMatchObject({ proUnlocked: true });
  });

  test('leaves the token able to erase the server copy', async () => {
    expect(await eraseServerCopy(phone)).toBe('erased');
    expect(await isShiftOnServer()).toBe(false);
  });

  test('has the server copy purged 90 days later', async () => {
    await server.advanceDays(89);
    expect(await isShiftOnServer()).toBe(true);
    await server.advanceDays(1);
    expect(await isShiftOnServer()).toBe(false);
  });
});

describe('turning sync off and on', () => {
  test('after an erasure uploads every record again', async () => {
    await eraseServerCopy(phone);
    await setSyncEnabled(phone, true);
    await syncDevices(phone);
    expect(await isShiftOnServer()).toBe(true);
  });

  test('where both sides hold data merges them', async () => {
    await deleteAllData(tablet, 'device');
    await saveEntity(tablet, 'Shift', buildShift({ id: 'tablet' }));
    await setSyncEnabled(tablet, true);
    await syncDevices(tablet, phone);
    expect(await readIds(tablet, 'Shift')).toEqual(['tablet', shiftId]);
    expect(await readIds(phone, 'Shift')).toEqual([shiftId, 'tablet']);
  });

  test('delivers a deletion made months before it is on again', async () => {
    await setSyncEnabled(phone, false);
    await deleteEntity(phone, 'Shift', shiftId);
    phone.time.advanceBy(100 * MS_PER_DAY);
    await syncDevices(phone);
    await setSyncEnabled(phone, true);
    await syncDevices(phone, tablet);
    expect(await readIds(tablet, 'Shift')).toEqual([]);
  });
});
