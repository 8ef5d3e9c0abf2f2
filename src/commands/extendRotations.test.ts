import { buildShift, parseInstant } from '../../test/builders/entities';
import { buildWeeklyRotation, createRosterContext, DAY } from '../../test/builders/roster';
import { readEntities } from '../../test/support/createTestContext';
import { readShiftDates, readShiftOn } from '../../test/support/roster';
import { deleteEntities } from '../database/entities';
import { findVersions } from '../database/versions';
import { deriveGeneratedShiftId } from '../domain/records/derivedIds';
import type { EntitySet, RecordType } from '../domain/records/recordTypes';
import type { Rotation } from '../domain/records/rotation';
import type { AppContext } from '../services/services';
import { deleteShift } from './deleteShift';
import { extendRotations } from './extendRotations';
import { removeFutureShifts } from './removeFutureShifts';
import { removeStoppedRotationShifts } from './removeStoppedRotationShifts';

const STORED_AT = parseInstant('2027-01-18 06:00');

/** A rotation that is generated up to 2028-01-18, two days after it was stored. */
async function createOutdatedContext(overrides: Partial<Rotation> = {}, entities: EntitySet = {}) {
  const rotation = buildWeeklyRotation({ lastGeneratedDate: '2028-01-18', ...overrides });
  const context = await createRosterContext({ entities: { Rotation: [rotation], ...entities } });
  context.time.setNow(parseInstant('2027-01-20 06:00'));
  return context;
}

async function readUpdatedAt({ database }: AppContext, type: RecordType, id: string) {
  return (await database.read((reader) => findVersions(reader, type, [id]))).get(id)?.updatedAt;
}

describe('extendRotations', () => {
  test('adds only the dates after lastGeneratedDate', async () => {
    const context = await createOutdatedContext();
    await extendRotations(context);
    expect(await readShiftDates(context)).toEqual(['2028-01-19', '2028-01-20']);
  });

  test('stamps the rotation and its shifts 1 ms after the rotation’s previous stamp', async () => {
    const context = await createOutdatedContext();
    await extendRotations(context);
    const { id } = await readShiftOn(context, '2028-01-19');
    expect(await readUpdatedAt(context, 'Rotation', 'rotation')).toBe(STORED_AT + 1);
    expect(await readUpdatedAt(context, 'Shift', id)).toBe(STORED_AT + 1);
  });

  test('writes nothing when the rotation is up to date', async () => {
    const context = await createOutdatedContext();
    await extendRotations(context);
    const listener = jest.fn();
    context.database.subscribe(listener);
    await extendRotations(context);
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not revive a deleted shift after lastGeneratedDate', async () => {
    const id = deriveGeneratedShiftId('rotation', '2028-01-19');
    const context = await createOutdatedContext(
      {},
      { Shift: [buildShift({ id, date: '2028-01-19' })] },
    );
    await deleteShift(context, id);
    await extendRotations(context);
    expect(await readShiftDates(context)).toEqual(['2028-01-20']);
  });

  test('stops at the end date', async () => {
    const context = await createOutdatedContext({ endDate: '2028-01-19' });
    await extendRotations(context);
    expect(await readShiftDates(context)).toEqual(['2028-01-19']);
  });

  test('does nothing after Remove future', async () => {
    const context = await createOutdatedContext();
    await removeFutureShifts(context, 'rotation');
    await extendRotations(context);
    expect(await readShiftDates(context)).toEqual([]);
  });

  test('uses the rotation’s time zone while the device is in another', async () => {
    const context = await createOutdatedContext({ timezone: 'Europe/Berlin' });
    context.time.setTimezone('Pacific/Auckland');
    await extendRotations(context);
    expect((await readShiftOn(context, '2028-01-19')).startAt).toBe(
      parseInstant('2028-01-19 21:00'),
    );
  });

  test('waits while a template has not arrived', async () => {
    const context = await createOutdatedContext({}, { Template: [DAY] });
    await extendRotations(context);
    expect(await readEntities(context, 'Rotation')).toMatchObject([
      { lastGeneratedDate: '2028-01-18' },
    ]);
  });
});

describe('removeStoppedRotationShifts', () => {
  const shifts = [
    buildShift({ id: 'past', rotationId: 'rotation', date: '2027-01-19' }),
    buildShift({
      id: 'edited',
      rotationId: 'rotation',
      date: '2027-01-25',
      editedAfterGenerate: true,
    }),
    buildShift({ id: 'future', rotationId: 'rotation', date: '2027-01-26' }),
  ];

  async function runCleanup(context: AppContext) {
    await context.database.write(removeStoppedRotationShifts);
    return (await readEntities(context, 'Shift')).map(({ id }) => id);
  }

  test('removes the future unedited shifts of a stopped rotation', async () => {
    const context = await createOutdatedContext({ lastGeneratedDate: null }, { Shift: shifts });
    expect(await runCleanup(context)).toEqual(['past', 'edited']);
  });

  test('removes the future unedited shifts of a deleted rotation', async () => {
    const context = await createOutdatedContext({}, { Shift: shifts });
    await context.database.write((writer) => deleteEntities(writer, 'Rotation', ['rotation']));
    expect(await runCleanup(context)).toEqual(['past', 'edited']);
  });

  test('removes the shifts past the end of a shortened rotation', async () => {
    const context = await createOutdatedContext(
      { count: 1, lastGeneratedDate: '2027-01-24' },
      { Shift: shifts },
    );
    expect(await runCleanup(context)).toEqual(['past', 'edited']);
  });

  test('keeps the shifts of a running rotation', async () => {
    const context = await createOutdatedContext({}, { Shift: shifts });
    expect(await runCleanup(context)).toEqual(['past', 'edited', 'future']);
  });

  test('keeps the shifts of a rotation that has not arrived', async () => {
    const context = await createOutdatedContext({}, { Rotation: [], Shift: shifts });
    expect(await runCleanup(context)).toEqual(['past', 'edited', 'future']);
  });

  test('stamps a tombstone 1 ms after its shift', async () => {
    const context = await createOutdatedContext({ lastGeneratedDate: null }, { Shift: shifts });
    await runCleanup(context);
    expect(await readUpdatedAt(context, 'Shift', 'future')).toBe(STORED_AT + 1);
  });
});
