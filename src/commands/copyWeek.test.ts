import { buildLeave, buildShift, WORKPLACE_ID } from '../../test/builders/entities';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import { NO_FILTER } from '../domain/calendar/calendarFilter';
import type { Leave } from '../domain/records/leave';
import type { Shift } from '../domain/records/shift';
import { getWeekRange } from '../domain/time/localDate';
import { copyWeek } from './copyWeek';

/** Copies the week of the first of `shifts`, and returns the error and the new shifts. */
async function copyShifts(shifts: Shift[], { filter = NO_FILTER, leaves = [] as Leave[] } = {}) {
  const { date, timezone } = shifts[0] ?? buildShift();
  const context = await createTestContext({ timezone, entities: { Shift: shifts, Leave: leaves } });
  const { error } = await copyWeek(context, { week: getWeekRange(date, 1), filter });
  return { error, copies: (await readEntities(context, 'Shift')).slice(shifts.length) };
}

test('a copy keeps its local times across a clock change', async () => {
  const { copies } = await copyShifts([
    buildShift({ date: '2026-10-26', timezone: 'America/New_York' }),
  ]);
  expect(copies).toMatchObject([
    {
      date: '2026-11-02',
      startAt: Date.parse('2026-11-02T14:00Z'),
      endAt: Date.parse('2026-11-02T22:00Z'),
    },
  ]);
});

test('a copy has no rotation, note or skipped flag', async () => {
  const { copies } = await copyShifts([
    buildShift({ rotationId: 'rotation', note: 'Swap', isSkipped: true }),
  ]);
  expect(copies).toMatchObject([{ rotationId: null, note: '', isSkipped: false }]);
});

test('a shift that the next week already has is not copied', async () => {
  const shifts = ['2027-01-18', '2027-01-19', '2027-01-25'].map((date) => buildShift({ date }));
  expect((await copyShifts(shifts)).copies).toMatchObject([{ date: '2027-01-26' }]);
});

test('only the shifts that the filter shows are copied', async () => {
  const shifts = [buildShift(), buildShift({ date: '2027-01-20', workplaceId: 'other' })];
  const { copies } = await copyShifts(shifts, {
    filter: { workplaceId: WORKPLACE_ID, calendarId: null },
  });
  expect(copies).toMatchObject([{ date: '2027-01-26' }]);
});

test('a shift is not copied to a day of leave', async () => {
  const shifts = [buildShift(), buildShift({ date: '2027-01-20' })];
  const { copies } = await copyShifts(shifts, { leaves: [buildLeave({ date: '2027-01-26' })] });
  expect(copies).toMatchObject([{ date: '2027-01-27' }]);
});

test('an empty week is refused', async () => {
  expect(await copyShifts([])).toEqual({ error: 'emptyWeek', copies: [] });
});

test('a week that is already copied is refused', async () => {
  const shifts = [buildShift(), buildShift({ date: '2027-01-26' })];
  expect(await copyShifts(shifts)).toEqual({ error: 'alreadyCopied', copies: [] });
});
