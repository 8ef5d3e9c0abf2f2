import { buildRunningSession } from '../../../test/builders/clockedSessions';
import { buildShift, buildTemplate, parseInstant } from '../../../test/builders/entities';
import { isClockOutOverdue, isOverrunPlausible } from './forgottenClockOut';

const FULL_DAY = buildTemplate({ startTime: '07:00', endTime: '07:00' });

test.each([
  ['no template', [], '2027-01-19 23:00'],
  ['a 24-hour template', [FULL_DAY], '2027-01-20 11:00'],
  ['another workplace’s template', [{ ...FULL_DAY, workplaceId: 'cafe' }], '2027-01-19 23:00'],
])('with %s, an unscheduled session from 09:00 becomes overdue', (_name, templates, dateTime) => {
  const isOverdueAt = (now: number) =>
    isClockOutOverdue(buildRunningSession(), null, templates, now);
  const overdueAt = parseInstant(dateTime);

  expect([isOverdueAt(overdueAt - 1), isOverdueAt(overdueAt)]).toEqual([false, true]);
});

test.each([
  ['2027-01-20 01:00', true],
  ['2027-01-20 01:01', false],
])('whether a shift planned to 17:00 plausibly ran to %s is %s', (dateTime, expected) => {
  const shift = buildShift();

  expect(isOverrunPlausible({ ...shift, endAt: parseInstant(dateTime) }, shift)).toBe(expected);
});
