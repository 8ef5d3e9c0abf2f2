import { deleteAllData } from '../../src/commands/deleteAllData';
import { deleteSessions } from '../../src/commands/deleteSessions';
import { restoreEntities } from '../../src/commands/restoreEntities';
import { setSyncEnabled } from '../../src/commands/setSyncEnabled';
import type { Session } from '../../src/domain/records/session';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/time/units';
import { getBackupText } from '../../src/queries/getBackupText';
import { buildRotation, buildSession } from '../builders/entities';
import { restoreText } from '../support/backups';
import { createTestContext, readEntities } from '../support/createTestContext';
import type { TestServer } from '../support/startTestServer';
import { setUpDevicePair } from './setUpDevicePair';
import {
  deleteEntity,
  readIds,
  saveEntity,
  shareEntity,
  syncDevices,
  type Device,
} from './testDevice';

let server: TestServer;
let phone: Device;
let tablet: Device;
setUpDevicePair((fixture) => ({ server, phone, tablet } = fixture));

const savedSession = buildSession();
const runningSession: Session = { ...savedSession, state: 'running', endAt: null };

function advanceOneHour() {
  for (const { time } of [phone, tablet]) time.advanceBy(MS_PER_HOUR);
}

describe('a backup that is restored after Delete all data', () => {
  let backupText: string;
  beforeEach(async () => {
    await shareEntity([phone, tablet], 'Session', savedSession);
    backupText = await getBackupText(phone);
    await deleteAllData(phone, 'device');
    advanceOneHour();
  });

  async function restorePhone() {
    advanceOneHour();
    await restoreText(phone, backupText);
    await setSyncEnabled(phone, true);
    advanceOneHour();
  }

  test('undoes an earlier deletion on every device', async () => {
    await deleteEntity(tablet, 'Session', savedSession.id);
    await restorePhone();
    await syncDevices(tablet, phone, tablet);
    expect(await readEntities(tablet, 'Session')).toEqual([savedSession]);
  });

  test('does not undo a later deletion', async () => {
    await restorePhone();
    await deleteEntity(tablet, 'Session', savedSession.id);
    await syncDevices(tablet, phone);
    expect(await readEntities(phone, 'Session')).toEqual([]);
  });

  test('does not undo an edit that followed the backup', async () => {
    await saveEntity(tablet, 'Session', { ...savedSession, note: 'corrected' });
    await restorePhone();
    await syncDevices(tablet, phone);
    expect(await readEntities(phone, 'Session')).toMatchObject([{ note: 'corrected' }]);
  });
});

test('a restore undoes a deletion whose tombstone only the server still has', async () => {
  await shareEntity([phone], 'Session', savedSession);
  const backupText = await getBackupText(phone);
  advanceOneHour();
  await deleteEntity(phone, 'Session', savedSession.id);
  phone.time.advanceBy(31 * MS_PER_DAY);
  await syncDevices(phone);

  await restoreText(phone, backupText);
  await syncDevices(phone, phone, tablet);

  expect(await readEntities(tablet, 'Session')).toEqual([savedSession]);
});

test('a full pull keeps a restored rotation that the server lacks', async () => {
  const source = await createTestContext({
    now: '2026-01-01 09:00',
    entities: { Rotation: [buildRotation({ id: 'restored' })] },
  });
  await shareEntity([phone, tablet], 'Session', savedSession);
  await deleteEntity(phone, 'Session', savedSession.id);
  await syncDevices(phone);
  await server.advanceDays(30);

  await restoreText(tablet, await getBackupText(source));
  await syncDevices(tablet);

  expect(await readIds(tablet, 'Rotation')).toEqual(['restored']);
});

describe('rule 9, with a Save on the phone and a stale tablet', () => {
  beforeEach(async () => {
    await shareEntity([phone, tablet], 'Session', runningSession);
    await saveEntity(phone, 'Session', savedSession);
    advanceOneHour();
    await saveEntity(tablet, 'Session', { ...savedSession, state: 'review' });
  });

  test("the tablet's newer backup does not undo the Save", async () => {
    await restoreText(phone, await getBackupText(tablet));
    expect(await readEntities(phone, 'Session')).toEqual([savedSession]);
  });

  test("the phone's older backup saves the session on the tablet", async () => {
    await restoreText(tablet, await getBackupText(phone));
    expect(await readEntities(tablet, 'Session')).toEqual([savedSession]);
  });

  test('Undo of a discard does not replace the Save that has synced since', async () => {
    const discardedEntities = await deleteSessions(tablet, [savedSession.id]);
    await syncDevices(phone, tablet);
    await restoreEntities(tablet, discardedEntities);
    expect(await readEntities(tablet, 'Session')).toEqual([savedSession]);
  });
});
