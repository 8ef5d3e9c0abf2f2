import { addToQuarantine, listQuarantinedRecords } from '../../src/database/syncRecords';
import type { Session } from '../../src/domain/records/session';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../src/domain/time/units';
import { getSyncStatus } from '../../src/queries/getSyncStatus';
import { buildSession, buildShift, buildWorkplace } from '../builders/entities';
import { buildEnvelope } from '../builders/envelopes';
import { readEntities } from '../support/createTestContext';
import { pushToServer, readServerRecords } from '../support/syncRequests';
import { setUpDevicePair } from './setUpDevicePair';
import {
  deleteEntity,
  runAfterResponse,
  saveEntity,
  shareEntity,
  syncDevices,
  type Device,
} from './testDevice';

let phone: Device;
let tablet: Device;
setUpDevicePair((fixture) => ({ phone, tablet } = fixture));

async function readShiftNotes(device: Device) {
  return (await readEntities(device, 'Shift')).map(({ note }) => note);
}

describe('rule 1: the newest updatedAt wins', () => {
  test('a later edit wins although it syncs first', async () => {
    const shift = await shareEntity([phone, tablet], 'Shift', buildShift());
    phone.time.advanceBy(MS_PER_MINUTE);
    await saveEntity(phone, 'Shift', { ...shift, note: 'earlier' });
    tablet.time.advanceBy(MS_PER_HOUR);
    await saveEntity(tablet, 'Shift', { ...shift, note: 'later' });

    await syncDevices(tablet, phone, tablet);

    expect([await readShiftNotes(phone), await readShiftNotes(tablet)]).toEqual([
      ['later'],
      ['later'],
    ]);
  });

  test('of two edits with one stamp, both devices keep the one that the server has', async () => {
    const shift = await shareEntity([phone, tablet], 'Shift', buildShift());
    await saveEntity(phone, 'Shift', { ...shift, note: 'phone' });
    await saveEntity(tablet, 'Shift', { ...shift, note: 'tablet' });

    await syncDevices(runAfterResponse(tablet, 'pull', () => syncDevices(phone)));

    expect([await readShiftNotes(phone), await readShiftNotes(tablet)]).toEqual([
      ['phone'],
      ['phone'],
    ]);
  });
});

describe('rule 2: an edit has precedence over the version that it edited', () => {
  test('also on a device whose clock is a day behind', async () => {
    const shift = await shareEntity([phone, tablet], 'Shift', buildShift());
    tablet.time.advanceBy(-MS_PER_DAY);
    await saveEntity(tablet, 'Shift', { ...shift, note: 'edited' });

    await syncDevices(tablet, phone);

    expect(await readShiftNotes(phone)).toEqual(['edited']);
  });
});

describe('rule 8: records arrive in any order', () => {
  test('a session is stored before its workplace and shift exist', async () => {
    const session = await shareEntity(
      [phone, tablet],
      'Session',
      buildSession({ shiftId: 'missing' }),
    );
    const workplace = await shareEntity([phone, tablet], 'Workplace', buildWorkplace());

    expect(await readEntities(tablet, 'Session')).toEqual([session]);
    expect(await readEntities(tablet, 'Workplace')).toEqual([workplace]);
  });
});

describe('rule 9: worked time is never dropped by a merge', () => {
  const runningSession = buildSession({ state: 'running', endAt: null });
  const savedSession: Session = { ...buildSession(), id: runningSession.id };
  const staleActions = {
    'clock-out': () => saveEntity(tablet, 'Session', { ...savedSession, state: 'review' }),
    discard: () => deleteEntity(tablet, 'Session', runningSession.id),
  };

  describe.each(['clock-out', 'discard'] as const)('a later %s on a stale tablet', (action) => {
    beforeEach(async () => {
      await shareEntity([phone, tablet], 'Session', runningSession);
      await saveEntity(phone, 'Session', savedSession);
      tablet.time.advanceBy(MS_PER_DAY);
      await staleActions[action]();
    });

    test('does not undo a Save that synced before it', async () => {
      await syncDevices(phone, tablet);
      expect(await readEntities(tablet, 'Session')).toEqual([savedSession]);
    });

    test('does not undo a Save that syncs after it', async () => {
      await syncDevices(tablet, phone, tablet);
      expect(await readEntities(tablet, 'Session')).toEqual([savedSession]);
    });

    test('does not replace a Save that synced between its pull and its push', async () => {
      await syncDevices(runAfterResponse(tablet, 'pull', () => syncDevices(phone)));
      expect(await readServerRecords(phone.sync)).toMatchObject([{ data: { state: 'saved' } }]);
    });
  });

  test('deleting a saved session does delete it everywhere', async () => {
    await shareEntity([phone, tablet], 'Session', savedSession);
    await deleteEntity(tablet, 'Session', savedSession.id);

    await syncDevices(tablet, phone);

    expect(await readEntities(phone, 'Session')).toEqual([]);
  });

  test.each([
    ['running', { state: 'running', endAt: null }],
    ['overlapping saved', {}],
  ] as const)('two %s sessions from two devices both remain', async (_, overrides) => {
    await saveEntity(phone, 'Session', buildSession(overrides));
    await saveEntity(tablet, 'Session', buildSession(overrides));

    await syncDevices(phone, tablet, phone);

    expect(await readEntities(phone, 'Session')).toHaveLength(2);
  });
});

describe('rule 10: an older app loses nothing of a newer one', () => {
  test('an edit keeps the fields that the app does not know', async () => {
    await pushToServer(tablet.sync, [
      buildEnvelope({ id: 'calendar', data: { name: 'Old', colour: '#8A36CF', emoji: '🌙' } }),
    ]);
    await syncDevices(phone);
    await saveEntity(phone, 'CalendarGroup', { id: 'calendar', name: 'New', colour: '#8A36CF' });

    await syncDevices(phone);

    expect(await readServerRecords(phone.sync)).toMatchObject([
      { data: { name: 'New', emoji: '🌙' } },
    ]);
  });

  test.each([
    ['an unknown type', { type: 'Expense' }],
    ['invalid data', { data: { name: 7 } }],
  ])('a record with %s is quarantined, and blocks no other', async (_, overrides) => {
    const unreadableRecord = buildEnvelope(overrides);
    await pushToServer(tablet.sync, [unreadableRecord, buildEnvelope({ id: 'valid' })]);

    await syncDevices(phone);

    expect(await phone.database.read(listQuarantinedRecords)).toEqual([unreadableRecord]);
    expect(await readEntities(phone, 'CalendarGroup')).toMatchObject([{ id: 'valid' }]);
    expect(await getSyncStatus(phone)).toMatchObject({ kind: 'synced' });
  });

  test('a deletion removes a record from the quarantine', async () => {
    const record = buildEnvelope({ type: 'Expense' });
    await pushToServer(tablet.sync, [record]);
    await syncDevices(phone);
    await pushToServer(tablet.sync, [
      { ...record, updatedAt: '2027-02-01T00:00:00Z', deleted: true },
    ]);

    await syncDevices(phone);

    expect(await phone.database.read(listQuarantinedRecords)).toEqual([]);
  });

  test('a quarantined record is merged once the app can read it', async () => {
    await phone.database.write((writer) =>
      addToQuarantine(writer, [buildEnvelope({ id: 'readable' })]),
    );

    await syncDevices(phone);

    expect(await readEntities(phone, 'CalendarGroup')).toMatchObject([{ id: 'readable' }]);
  });
});
