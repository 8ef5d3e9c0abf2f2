import { DAY } from '../../test/builders/roster';
import { readEntities } from '../../test/support/createTestContext';
import {
  createGeneratedWeek,
  createUsedWeek,
  FIRST_WEEK_DATES,
  generateWeeklyRotation,
  readShiftDates,
  readShiftOn,
  readShifts,
} from '../../test/support/roster';
import { deleteRotation } from './deleteRotation';
import { deleteShift } from './deleteShift';
import { removeFutureShifts } from './removeFutureShifts';
import { undoRotationRemoval } from './undoRotationRemoval';

test.each([removeFutureShifts, deleteRotation])(
  '%p keeps started, edited and worked shifts',
  async (remove) => {
    const context = await createUsedWeek();
    await remove(context, 'rotation');
    expect(await readShiftDates(context)).toEqual(['2027-01-18', '2027-01-19', '2027-01-20']);
  },
);

test.each([removeFutureShifts, deleteRotation])('Undo reverses %p', async (remove) => {
  const context = await createGeneratedWeek();
  await undoRotationRemoval(context, await remove(context, 'rotation'));
  expect(await readShiftDates(context)).toEqual(FIRST_WEEK_DATES);
  expect(await readEntities(context, 'Rotation')).toMatchObject([
    { lastGeneratedDate: '2027-01-24' },
  ]);
});

test('Generate after Remove future creates the shifts again', async () => {
  const context = await createGeneratedWeek();
  await removeFutureShifts(context, 'rotation');
  await generateWeeklyRotation(context, { count: 1 });
  expect(await readShiftDates(context)).toEqual(FIRST_WEEK_DATES);
});

describe('with a second rotation that shares Monday and Tuesday', () => {
  async function createOverlappingRotations() {
    const context = await createGeneratedWeek();
    await generateWeeklyRotation(context, { id: 'second', count: 1, days: [DAY.id, DAY.id] });
    return context;
  }

  test.each([removeFutureShifts, deleteRotation])(
    '%p leaves the shared dates to the second rotation',
    async (remove) => {
      const context = await createOverlappingRotations();
      await remove(context, 'rotation');
      expect(await readShifts(context)).toMatchObject([
        { date: '2027-01-18', rotationId: 'second' },
        { date: '2027-01-19', rotationId: 'second' },
      ]);
    },
  );

  test('an earlier end leaves the later shared dates to the second rotation', async () => {
    const context = await createOverlappingRotations();
    await generateWeeklyRotation(context, { endDate: '2027-01-18' });
    expect(await readShifts(context)).toMatchObject([
      { date: '2027-01-18', rotationId: 'rotation' },
      { date: '2027-01-19', rotationId: 'second' },
    ]);
  });

  test('a shared date that the user emptied stays empty', async () => {
    const context = await createOverlappingRotations();
    await deleteShift(context, (await readShiftOn(context, '2027-01-19')).id);
    await deleteRotation(context, 'rotation');
    expect(await readShiftDates(context)).toEqual(['2027-01-18']);
  });

  test('Undo leaves no duplicate', async () => {
    const context = await createOverlappingRotations();
    await undoRotationRemoval(context, await deleteRotation(context, 'rotation'));
    expect(await readShiftDates(context)).toEqual(FIRST_WEEK_DATES);
  });
});
