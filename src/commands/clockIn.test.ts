import {
  buildLeave,
  buildSession,
  buildShift,
  buildWorkplace,
  parseInstant,
} from '../../test/builders/entities';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import type { EntitySet } from '../domain/records/recordTypes';
import { clockIn } from './clockIn';

async function clockInAt(now: string, entities: EntitySet = {}) {
  const context = await createTestContext({
    now,
    entities: { Workplace: [buildWorkplace()], ...entities },
  });
  const result = await clockIn(context);
  if (!result.isApplied) throw new Error(`clockIn was refused: ${result.code}`);
  return result.session;
}

function buildTimedShift(id: string, start: string, end: string) {
  return buildShift({
    id,
    date: start.slice(0, 10),
    startAt: parseInstant(start),
    endAt: parseInstant(end),
  });
}

test('the first Clock In creates "My workplace"', async () => {
  const context = await createTestContext();

  await clockIn(context);

  expect(await readEntities(context, 'Workplace')).toMatchObject([{ name: 'My workplace' }]);
});

test('of two simultaneous Clock Ins, the second is refused', async () => {
  const context = await createTestContext();

  const results = await Promise.all([clockIn(context), clockIn(context)]);

  expect(results).toMatchObject([
    { isApplied: true },
    { isApplied: false, code: 'alreadyClockedIn' },
  ]);
});

test('a session in review does not block the next Clock In', async () => {
  const session = await clockInAt('2027-01-19 18:00', {
    Session: [buildSession({ state: 'review' })],
  });

  expect(session.state).toBe('running');
});

test('without a shift, the last used workplace is chosen', async () => {
  const session = await clockInAt('2027-01-20 09:00', {
    Workplace: [buildWorkplace(), buildWorkplace({ id: 'cafe' })],
    Session: [buildSession({ workplaceId: 'cafe' })],
  });

  expect(session).toMatchObject({ workplaceId: 'cafe', shiftId: null });
});

describe('the shift link', () => {
  const tuesdayNight = buildTimedShift('tuesdayNight', '2027-01-19 18:30', '2027-01-20 07:00');
  const wednesdayLate = buildTimedShift('wednesdayLate', '2027-01-20 14:00', '2027-01-20 22:00');
  const thursdayEarly = buildTimedShift('thursdayEarly', '2027-01-21 01:00', '2027-01-21 09:00');

  test.each([
    [
      'the shift in progress since yesterday',
      '2027-01-20 00:05',
      [tuesdayNight, wednesdayLate],
      'tuesdayNight',
    ],
    ['a shift later today', '2027-01-20 07:30', [tuesdayNight, wednesdayLate], 'wednesdayLate'],
    ['a shift that ended earlier today', '2027-01-20 22:30', [wednesdayLate], 'wednesdayLate'],
    [
      'the nearer of two shifts',
      '2027-01-20 23:50',
      [wednesdayLate, thursdayEarly],
      'thursdayEarly',
    ],
    [
      'tomorrow’s shift that starts in 2 hours',
      '2027-01-20 23:00',
      [thursdayEarly],
      'thursdayEarly',
    ],
    ['not tomorrow’s shift that starts in over 2 hours', '2027-01-20 22:59', [thursdayEarly], null],
    ['not a skipped shift', '2027-01-20 15:00', [{ ...wednesdayLate, isSkipped: true }], null],
  ])('is %s', async (_description, now, shifts, expectedShiftId) => {
    expect((await clockInAt(now, { Shift: shifts })).shiftId).toBe(expectedShiftId);
  });

  const firstHalf = buildSession({
    shiftId: 'wednesdayLate',
    startAt: parseInstant('2027-01-20 14:00'),
    endAt: parseInstant('2027-01-20 17:00'),
  });

  test('is the shift in progress even if it has a session', async () => {
    const session = await clockInAt('2027-01-20 18:00', {
      Shift: [wednesdayLate],
      Session: [firstHalf],
    });

    expect(session.shiftId).toBe('wednesdayLate');
  });

  test('is not an ended shift that has a session', async () => {
    const session = await clockInAt('2027-01-20 22:30', {
      Shift: [wednesdayLate],
      Session: [firstHalf],
    });

    expect(session.shiftId).toBeNull();
  });

  test('is not a shift that leave replaces', async () => {
    const session = await clockInAt('2027-01-19 10:00', {
      Shift: [buildShift()],
      Leave: [buildLeave()],
    });

    expect(session.shiftId).toBeNull();
  });

  test('sets the workplace', async () => {
    const session = await clockInAt('2027-01-19 10:00', {
      Shift: [buildShift({ workplaceId: 'cafe' })],
    });

    expect(session.workplaceId).toBe('cafe');
  });
});

describe('a delayed tap', () => {
  test('starts the session at the time of the tap', async () => {
    const context = await createTestContext({ now: '2027-01-19 12:00' });

    const result = await clockIn(context, parseInstant('2027-01-19 08:55'));

    expect(result).toMatchObject({ session: { startAt: parseInstant('2027-01-19 08:55') } });
  });

  test('is refused inside a saved session', async () => {
    const context = await createTestContext({
      now: '2027-01-19 18:00',
      entities: { Session: [buildSession()] },
    });

    const result = await clockIn(context, parseInstant('2027-01-19 09:02'));

    expect(result).toEqual({ isApplied: false, code: 'outOfOrder' });
  });
});
