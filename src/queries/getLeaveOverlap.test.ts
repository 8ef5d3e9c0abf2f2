import { buildSession, buildShift, parseInstant, WORKPLACE_ID } from '../../test/builders/entities';
import { createTestContext } from '../../test/support/createTestContext';
import type { Session } from '../domain/records/session';
import { getLeaveOverlap } from './getLeaveOverlap';

const SHIFT = buildShift();

async function countWorkedDays(session: Session) {
  const context = await createTestContext({ entities: { Shift: [SHIFT], Session: [session] } });
  const params = { fromDate: '2027-01-19', toDate: '2027-01-19', workplaceId: WORKPLACE_ID };
  return (await getLeaveOverlap(context, params)).workedDayCount;
}

test('a session linked to a replaced shift makes a worked day', async () => {
  expect(await countWorkedDays(buildSession({ shiftId: SHIFT.id }))).toBe(1);
});

test('an unscheduled session makes a worked day', async () => {
  expect(await countWorkedDays(buildSession())).toBe(1);
});

test('a session at another workplace makes no worked day', async () => {
  expect(await countWorkedDays(buildSession({ workplaceId: 'other' }))).toBe(0);
});

test('a session that continues from the day before makes no worked day', async () => {
  expect(await countWorkedDays(buildSession({ startAt: parseInstant('2027-01-18 22:00') }))).toBe(
    0,
  );
});
