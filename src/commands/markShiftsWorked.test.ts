import { buildSession, buildShift, parseInstant } from '../../test/builders/entities';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import { derivePlannedSessionId } from '../domain/records/derivedIds';
import type { Session } from '../domain/records/session';
import type { Shift } from '../domain/records/shift';
import { markShiftsWorked } from './markShiftsWorked';

async function markWorked(shifts: Shift[], existingSessions: Session[] = []) {
  const context = await createTestContext({
    now: '2027-11-01 09:00',
    entities: { Shift: shifts, Session: existingSessions },
  });
  const result = await markShiftsWorked(
    context,
    shifts.map(({ id }) => id),
  );
  return { result, sessions: await readEntities(context, 'Session') };
}

test('the session has the times and the planned break of its shift', async () => {
  const { sessions } = await markWorked([buildShift({ id: 'shift', unpaidBreakMin: 30 })]);

  expect(sessions).toMatchObject([
    {
      shiftId: 'shift',
      state: 'saved',
      startAt: parseInstant('2027-01-19 09:00'),
      endAt: parseInstant('2027-01-19 17:00'),
      breaks: [
        {
          startAt: parseInstant('2027-01-19 12:45'),
          endAt: parseInstant('2027-01-19 13:15'),
          paid: false,
        },
      ],
    },
  ]);
});

test('two devices create the same record', async () => {
  const shift = buildShift({ unpaidBreakMin: 30 });

  expect((await markWorked([shift])).sessions).toEqual((await markWorked([shift])).sessions);
});

test('a shift that already has a session gets no other', async () => {
  const session = buildSession({ shiftId: 'shift', endAt: parseInstant('2027-01-19 10:00') });

  expect((await markWorked([buildShift({ id: 'shift' })], [session])).sessions).toEqual([session]);
});

test.each(['saved', 'review'] as const)(
  'a shift that overlaps a session in state %s is reported',
  async (state) => {
    const shifts = [buildShift(), buildShift({ date: '2027-01-20' })];

    const { result } = await markWorked(shifts, [buildSession({ id: 'existing', state })]);

    expect(result).toMatchObject({ workedCount: 1, conflictingSessionIds: ['existing'] });
  },
);

test('of two overlapping shifts only the earlier is saved', async () => {
  const later = buildShift({ id: 'later', startAt: parseInstant('2027-01-19 12:00') });

  const { sessions } = await markWorked([later, buildShift({ id: 'earlier' })]);

  expect(sessions).toMatchObject([{ shiftId: 'earlier' }]);
});

test('an unlinked session that has the derived id is kept', async () => {
  const movedSession = buildSession({ id: derivePlannedSessionId('shift') });

  const { sessions } = await markWorked(
    [buildShift({ id: 'shift', date: '2027-01-25' })],
    [movedSession],
  );

  expect(sessions).toMatchObject([movedSession, { shiftId: 'shift' }]);
});

test('a 24-hour shift that lasts 25 across a clock change becomes two sessions', async () => {
  const timezone = 'Europe/Berlin';
  const startAt = parseInstant('2027-10-30 07:00', timezone);
  const cutAt = parseInstant('2027-10-31 06:00', timezone);
  const endAt = parseInstant('2027-10-31 07:00', timezone);

  const { sessions } = await markWorked([
    buildShift({ id: 'shift', date: '2027-10-30', timezone, startAt, endAt }),
  ]);

  expect(sessions).toMatchObject([
    { shiftId: 'shift', startAt, endAt: cutAt },
    { shiftId: 'shift', startAt: cutAt, endAt },
  ]);
});
