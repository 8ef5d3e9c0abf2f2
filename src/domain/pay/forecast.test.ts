import {
  buildLeave,
  buildSession,
  buildShift,
  parseInstant,
} from '../../../test/builders/entities';
import {
  buildPayInput,
  buildSessionAt,
  parseTimes,
  WEEK,
  type PayInputOverrides,
} from '../../../test/builders/pay';
import type { Session } from '../records/session';
import { listDates } from '../time/localDate';
import { computeForecast } from './forecast';

const NOW = parseInstant('2027-01-20 12:00');
const FRIDAY = '2027-01-22';

function computeTestForecast(
  input: PayInputOverrides,
  unsavedSessions: Session[] = [],
  range = WEEK,
) {
  return computeForecast(buildPayInput(input), { range }, unsavedSessions, NOW);
}

test('remaining shifts are priced with the saved sessions, less their planned breaks', () => {
  const forecast = computeTestForecast({
    policy: { weeklyOTThresholdMin: 900 },
    sessions: [buildSession()],
    shifts: [buildShift({ date: FRIDAY, unpaidBreakMin: 30 })],
  });
  expect(forecast).toMatchObject({
    shiftCount: 1,
    totals: { paidMin: 930, overtimeMin: 30 },
    pay: [{ gross: '315.00' }],
  });
});

test('in a long range, every earlier week keeps its overtime', () => {
  const range = { fromDate: '2026-11-30', toDate: WEEK.toDate };
  const sessions = listDates({ ...range, toDate: '2027-01-19' }).map((date) =>
    buildSessionAt(`${date} 09:00-17:00`),
  );
  const shifts = [buildShift({ date: FRIDAY })];

  const forecast = computeTestForecast(
    { policy: { weeklyOTThresholdMin: 2400 }, sessions, shifts },
    [],
    range,
  );

  expect(forecast).toMatchObject({
    totals: { paidMin: 24_960, overtimeMin: 6720 },
    pay: [{ gross: '9440.00' }],
  });
});

test('a remaining shift changes the average rate of overtime already worked', () => {
  const forecast = computeTestForecast({
    policy: { dailyOTThresholdMin: 480, otCalculationMethod: 'averageRate' },
    sessions: [buildSessionAt('2027-01-18 08:00-18:00', { rateOverride: '38' })],
    shifts: [buildShift({ date: FRIDAY })],
  });
  expect(forecast?.pay).toMatchObject([{ gross: '570.00' }]);
});

test('a shift whose UTC date is in the next week changes the average rate of its own week', () => {
  const timezone = 'America/New_York';
  const forecast = computeTestForecast({
    policy: { dailyOTThresholdMin: 480, otCalculationMethod: 'averageRate' },
    sessions: [buildSessionAt('2027-01-18 08:00-18:00', { rateOverride: '38', timezone })],
    shifts: [
      buildShift({
        date: '2027-01-24',
        timezone,
        ...parseTimes('2027-01-24 21:00-23:00', timezone),
      }),
    ],
  });
  expect(forecast?.pay).toMatchObject([{ gross: '455.00' }]);
});

test('a shift in progress counts in full', () => {
  const forecast = computeTestForecast({ shifts: [buildShift({ date: '2027-01-20' })] });
  expect(forecast?.totals.paidMin).toBe(480);
});

test('an ended shift remains while its session is unsaved', () => {
  const shift = buildShift();
  const session = buildSession({ state: 'review', shiftId: shift.id });
  expect(computeTestForecast({ shifts: [shift] }, [session])?.shiftCount).toBe(1);
});

test.each<[string, PayInputOverrides]>([
  ['has ended', { shifts: [buildShift()] }],
  ['is skipped', { shifts: [buildShift({ date: FRIDAY, isSkipped: true })] }],
  ['follows the range', { shifts: [buildShift({ date: '2027-01-25' })] }],
  [
    'is replaced by leave',
    { shifts: [buildShift({ date: FRIDAY })], leaves: [buildLeave({ date: FRIDAY })] },
  ],
  [
    'has a saved session',
    {
      shifts: [buildShift({ id: 'worked', date: '2027-01-20' })],
      sessions: [buildSession({ shiftId: 'worked' })],
    },
  ],
  [
    'lies within a saved session',
    {
      shifts: [buildShift({ date: '2027-01-20' })],
      sessions: [buildSessionAt('2027-01-20 01:00-17:00')],
    },
  ],
])('there is no forecast when the only shift %s', (_, input) => {
  expect(computeTestForecast(input)).toBeNull();
});
