import { buildWorkplace, parseInstant, WORKPLACE_ID } from '../../test/builders/entities';
import { createRosterContext, DAY, NIGHT } from '../../test/builders/roster';
import { readEntities } from '../../test/support/createTestContext';
import {
  createUsedWeek,
  FIRST_WEEK_DATES,
  generateWeeklyRotation,
  readShiftDates,
  readShifts,
} from '../../test/support/roster';
import { extendRotations } from './extendRotations';
import { removeWorkplaceShifts } from './removeWorkplaceShifts';
import { undoRotationRemoval } from './undoRotationRemoval';

/** The Night template belongs to the workplace "cafe". */
function createTwoWorkplaceContext() {
  return createRosterContext({
    entities: {
      Workplace: [buildWorkplace(), buildWorkplace({ id: 'cafe' })],
      Template: [DAY, { ...NIGHT, workplaceId: 'cafe' }],
    },
  });
}

test('started and worked shifts stay', async () => {
  const context = await createUsedWeek();
  await removeWorkplaceShifts(context, WORKPLACE_ID);
  expect(await readShiftDates(context)).toEqual(['2027-01-18', '2027-01-20']);
});

test('a rotation without another workplace is stopped with its cycle', async () => {
  const context = await createUsedWeek();
  await removeWorkplaceShifts(context, WORKPLACE_ID);
  expect(await readEntities(context, 'Rotation')).toMatchObject([
    { lastGeneratedDate: null, days: ['day', 'day', 'night', 'night', null, null, null] },
  ]);
});

test('a rotation of two workplaces goes on for the other one only', async () => {
  const context = await createTwoWorkplaceContext();
  await generateWeeklyRotation(context);
  await removeWorkplaceShifts(context, 'cafe');

  context.time.setNow(parseInstant('2027-01-25 06:00'));
  await extendRotations(context);

  const shifts = await readShifts(context);
  expect(shifts.filter(({ workplaceId }) => workplaceId === 'cafe')).toEqual([]);
  expect(shifts.at(-1)?.date).toBe('2028-01-25');
});

test('Undo restores the shifts and the cycle', async () => {
  const context = await createTwoWorkplaceContext();
  await generateWeeklyRotation(context, { count: 1 });
  await undoRotationRemoval(context, await removeWorkplaceShifts(context, 'cafe'));
  expect(await readShiftDates(context)).toEqual(FIRST_WEEK_DATES);
  expect(await readEntities(context, 'Rotation')).toMatchObject([
    { days: ['day', 'day', 'night', 'night', null, null, null] },
  ]);
});
