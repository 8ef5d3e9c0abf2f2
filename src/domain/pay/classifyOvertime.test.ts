import {
  buildBreak,
  buildPayPolicy,
  buildPremium,
  buildSession,
  buildShift,
  buildWorkplace,
} from '../../../test/builders/entities';
import {
  buildJanuarySessions,
  buildSessionAt,
  type PayInputOverrides,
} from '../../../test/builders/pay';
import { computeTestReport } from '../../../test/pay/computeTestReport';

const DAILY = { dailyOTThresholdMin: 480 };
const WEEKLY = { weeklyOTThresholdMin: 2400 };
const WEEKDAYS = [18, 19, 20, 21, 22];
const JANUARY = { range: { fromDate: '2027-01-01', toDate: '2027-01-31' } };

function listOvertimeMinutes(input: PayInputOverrides) {
  return computeTestReport(input, JANUARY).sessionRows.map(({ minutes }) => minutes.overtimeMin);
}

describe('workday', () => {
  test('paid minutes above the daily threshold are overtime', () => {
    const sessions = [buildSessionAt('2027-01-19 08:00-18:00', { breaks: [buildBreak()] })];
    expect(listOvertimeMinutes({ policy: DAILY, sessions })).toEqual([90]);
  });

  test('sessions of one workday share the threshold, and the last minutes are overtime', () => {
    const sessions = [
      buildSessionAt('2027-01-19 06:00-11:00'),
      buildSessionAt('2027-01-19 15:00-20:00'),
    ];
    expect(listOvertimeMinutes({ policy: DAILY, sessions })).toEqual([0, 120]);
  });

  test('an overnight session belongs to the date of its start', () => {
    const sessions = [buildSessionAt('2027-01-19 20:00-06:00')];
    expect(listOvertimeMinutes({ policy: DAILY, sessions })).toEqual([120]);
  });

  test('a linked session belongs to the date of its shift', () => {
    const shift = buildShift({ date: '2027-01-20' });
    const sessions = [
      buildSessionAt('2027-01-19 00:00-08:00'),
      buildSessionAt('2027-01-19 23:55-07:55', { shiftId: shift.id }),
    ];
    expect(listOvertimeMinutes({ policy: DAILY, sessions, shifts: [shift] })).toEqual([0, 0]);
  });

  test('a link to a shift more than 2 days away sets no workday', () => {
    const shift = buildShift({ date: '2027-01-22' });
    const sessions = [
      buildSession({ shiftId: shift.id }),
      buildSessionAt('2027-01-22 09:00-17:00'),
    ];
    expect(listOvertimeMinutes({ policy: DAILY, sessions, shifts: [shift] })).toEqual([0, 0]);
  });

  test('workdayStartTime splits a session between two workdays', () => {
    const workplaces = [buildWorkplace({ workdayStartTime: '05:00' })];
    const sessions = [buildSessionAt('2027-01-19 20:00-08:00')];
    expect(listOvertimeMinutes({ policy: DAILY, workplaces, sessions })).toEqual([60]);
  });

  test('each workplace is counted separately', () => {
    const overtimeMinutes = listOvertimeMinutes({
      workplaces: [buildWorkplace(), buildWorkplace({ id: 'cafe' })],
      payPolicies: [buildPayPolicy(DAILY), buildPayPolicy({ ...DAILY, workplaceId: 'cafe' })],
      sessions: [buildSession(), buildSessionAt('2027-01-19 18:00-22:00', { workplaceId: 'cafe' })],
    });
    expect(overtimeMinutes).toEqual([0, 0]);
  });
});

describe('period', () => {
  test('daily overtime does not count towards the weekly threshold', () => {
    const sessions = buildJanuarySessions([...WEEKDAYS, 23], '08:00-17:00');
    const overtimeMinutes = listOvertimeMinutes({ policy: { ...DAILY, ...WEEKLY }, sessions });
    expect(overtimeMinutes).toEqual([60, 60, 60, 60, 60, 540]);
  });

  test.each([
    [1, 480],
    [7, 0],
  ] as const)(
    'with weekStart %i, a Sunday after 40 hours has %i overtime minutes',
    (weekStart, expectedMin) => {
      const sessions = buildJanuarySessions([...WEEKDAYS, 24], '09:00-17:00');
      expect(listOvertimeMinutes({ policy: WEEKLY, weekStart, sessions }).at(-1)).toBe(expectedMin);
    },
  );

  test('a session can span two periods', () => {
    const sessions = [
      ...buildJanuarySessions(WEEKDAYS, '09:00-17:00'),
      buildSessionAt('2027-01-24 22:00-06:00'),
    ];
    expect(listOvertimeMinutes({ policy: WEEKLY, sessions }).at(-1)).toBe(120);
  });

  test('a 14-day period is counted from its anchor', () => {
    const overtimeMinutes = listOvertimeMinutes({
      policy: { weeklyOTThresholdMin: 960 },
      workplaces: [buildWorkplace({ otPeriodDays: 14, otPeriodAnchor: '2027-02-03' })],
      sessions: buildJanuarySessions([5, 6, 12, 19, 20], '09:00-17:00'),
    });
    expect(overtimeMinutes).toEqual([0, 0, 0, 480, 0]);
  });

  test('counters carry across a change of policy', () => {
    const payPolicies = [
      buildPayPolicy(),
      buildPayPolicy({ ...WEEKLY, effectiveFrom: '2027-01-23' }),
    ];
    const sessions = buildJanuarySessions([...WEEKDAYS, 23], '09:00-17:00');
    expect(listOvertimeMinutes({ payPolicies, sessions }).at(-1)).toBe(480);
  });

  test('minutes of a replacesOvertime premium are regular and raise no count', () => {
    const premiums = [buildPremium({ weekdays: [1], replacesOvertime: true })];
    const sessions = [
      buildSessionAt('2027-01-18 06:00-18:00'),
      ...buildJanuarySessions([19, 20, 21, 22, 23], '09:00-17:00'),
    ];
    const overtimeMinutes = listOvertimeMinutes({
      policy: { ...DAILY, ...WEEKLY, premiums },
      sessions,
    });
    expect(overtimeMinutes).toEqual([0, 0, 0, 0, 0, 0]);
  });
});

describe('tiers', () => {
  const SEVENTH_DAY = {
    otTiers: [{ scope: 'seventhDay' as const, thresholdMin: 0, multiplier: '1.5' }],
  };

  test('a minute takes the highest multiplier among the tiers that it exceeds', () => {
    const { gross } = computeTestReport({
      policy: { ...DAILY, otTiers: [{ scope: 'day', thresholdMin: 720, multiplier: '2' }] },
      sessions: [buildSessionAt('2027-01-19 06:00-20:00')],
    });
    expect(gross).toBe('360.00');
  });

  test('a seventhDay tier applies on the last of seven worked days', () => {
    const sessions = buildJanuarySessions([...WEEKDAYS, 23, 24], '09:00-13:00');
    expect(listOvertimeMinutes({ policy: SEVENTH_DAY, sessions })).toEqual([0, 0, 0, 0, 0, 0, 240]);
  });

  test('seven consecutive days across two periods have no seventh day', () => {
    const sessions = buildJanuarySessions([19, 20, 21, 22, 23, 24, 25], '09:00-13:00');
    expect(listOvertimeMinutes({ policy: SEVENTH_DAY, sessions })).toEqual([0, 0, 0, 0, 0, 0, 0]);
  });

  test('a period longer than 7 days has no seventh day', () => {
    const workplaces = [buildWorkplace({ otPeriodDays: 14, otPeriodAnchor: '2027-01-18' })];
    const sessions = buildJanuarySessions([...WEEKDAYS, 23, 24], '09:00-13:00');
    expect(listOvertimeMinutes({ policy: SEVENTH_DAY, workplaces, sessions }).at(-1)).toBe(0);
  });
});
