import { buildLeave, buildSession, buildShift, parseInstant } from '../../test/builders/entities';
import { createTestContext } from '../../test/support/createTestContext';
import type { EntitySet } from '../domain/records/recordTypes';
import { getHomeData } from './getHomeData';
import { getRecordProblems } from './getRecordProblems';

const range = { fromDate: '2027-01-18', toDate: '2027-01-24' };

async function findProblems(entities: EntitySet, workplaceId?: string) {
  return getRecordProblems(await createTestContext({ entities }), { range, workplaceId });
}

test.each([
  [
    'has a session',
    { Shift: [buildShift({ id: 'shift' })], Session: [buildSession({ shiftId: 'shift' })] },
  ],
  [
    'another shift’s session covers',
    { Shift: [buildShift()], Session: [buildSession({ shiftId: 'earlierShift' })] },
  ],
  ['is skipped', { Shift: [buildShift({ isSkipped: true })] }],
  ['leave replaces', { Shift: [buildShift()], Leave: [buildLeave()] }],
  ['is dated outside the range', { Shift: [buildShift({ date: '2027-01-17' })] }],
])('a shift that %s is not open', async (_description, entities) => {
  expect((await findProblems(entities)).openShifts).toEqual([]);
});

test.each([
  ['at another workplace', { workplaceId: 'cafe' }],
  ['that ends before its middle', { endAt: parseInstant('2027-01-19 09:30') }],
])('a shift stays open beside a session %s', async (_description, overrides) => {
  const { openShifts } = await findProblems({
    Shift: [buildShift()],
    Session: [buildSession(overrides)],
  });

  expect(openShifts).toHaveLength(1);
});

test('a workplace filter keeps that workplace’s shifts', async () => {
  const { openShifts } = await findProblems(
    { Shift: [buildShift(), buildShift({ id: 'cafeShift', workplaceId: 'cafe' })] },
    'cafe',
  );

  expect(openShifts).toMatchObject([{ id: 'cafeShift' }]);
});

test('a long session pairs with each session inside it', async () => {
  const buildHour = (id: string, hour: number) =>
    buildSession({
      id,
      startAt: parseInstant(`2027-01-19 ${hour}:00`),
      endAt: parseInstant(`2027-01-19 ${hour + 1}:00`),
    });

  const { overlappingPairs } = await findProblems({
    Session: [buildSession({ id: 'long' }), buildHour('first', 10), buildHour('second', 14)],
  });

  expect(overlappingPairs).toMatchObject([
    { earlier: { id: 'long' }, later: { id: 'first' } },
    { earlier: { id: 'long' }, later: { id: 'second' } },
  ]);
});

test('sessions at different workplaces are no pair', async () => {
  const { overlappingPairs } = await findProblems({
    Session: [buildSession(), buildSession({ workplaceId: 'cafe' })],
  });

  expect(overlappingPairs).toEqual([]);
});

test('Home looks back 14 days', async () => {
  const shifts = [buildShift({ date: '2027-01-04' }), buildShift({ date: '2027-01-05' })];
  const context = await createTestContext({ now: '2027-01-19 09:00', entities: { Shift: shifts } });

  expect((await getHomeData(context)).problems.openShifts).toMatchObject([{ date: '2027-01-05' }]);
});
