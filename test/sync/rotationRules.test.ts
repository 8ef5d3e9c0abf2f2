import { deleteRotation } from '../../src/commands/deleteRotation';
import { extendRotations } from '../../src/commands/extendRotations';
import { generateRotation } from '../../src/commands/generateRotation';
import { removeFutureShifts } from '../../src/commands/removeFutureShifts';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/time/units';
import { buildRotation, buildTemplate } from '../builders/entities';
import { readEntities } from '../support/createTestContext';
import type { TestServer } from '../support/startTestServer';
import { setUpDevicePair } from './setUpDevicePair';
import { readIds, saveEntity, syncDevices, type Device } from './testDevice';

let server: TestServer;
let phone: Device;
let tablet: Device;
setUpDevicePair((fixture) => ({ server, phone, tablet } = fixture));

// One shift each Monday. The clock starts on Tuesday 2027-01-19, so all of them are in the future.
const template = buildTemplate();
const rotation = buildRotation({ days: [template.id, null, null, null, null, null, null] });

beforeEach(async () => {
  await generateRotation(phone, {
    name: 'Ward',
    rotation,
    newTemplates: [template],
    includesPast: false,
  });
  phone.time.advanceBy(MS_PER_HOUR);
  tablet.time.advanceBy(MS_PER_HOUR);
  await syncDevices(phone, tablet);

  tablet.time.advanceBy(40 * MS_PER_DAY);
  await extendRotations(tablet);
});

describe('rule 2: a background extension on the tablet', () => {
  test('reaches the phone when nothing conflicts', async () => {
    expect(await readIds(phone, 'Shift')).toHaveLength(52);
    await syncDevices(tablet, phone);
    expect(await readIds(phone, 'Shift')).toHaveLength(58);
  });

  test('loses to an edit that the phone made 40 days earlier', async () => {
    const [storedRotation] = await readEntities(phone, 'Rotation');
    await saveEntity(phone, 'Rotation', { ...storedRotation, name: 'Renamed' });
    await syncDevices(tablet, phone, tablet);
    expect(await readEntities(tablet, 'Rotation')).toMatchObject([{ name: 'Renamed' }]);
  });

  test.each([
    ['removed', deleteRotation],
    ['stopped', removeFutureShifts],
  ])('leaves no shift of a rotation that the phone %s', async (_, command) => {
    await command(phone, rotation.id);
    await syncDevices(phone, tablet, phone);
    expect([await readIds(phone, 'Shift'), await readIds(tablet, 'Shift')]).toEqual([[], []]);
  });

  test('does not bring back a rotation whose tombstone was purged', async () => {
    await deleteRotation(phone, rotation.id);
    await syncDevices(phone);
    await server.advanceDays(40);
    await syncDevices(tablet, phone);
    expect([await readIds(phone, 'Rotation'), await readIds(phone, 'Shift')]).toEqual([[], []]);
  });
});
