import {
  buildBreak,
  buildPayPolicy,
  buildSession,
  buildWorkplace,
  parseInstant,
} from '../../../test/builders/entities';
import { buildSessionAt, parseTimes } from '../../../test/builders/pay';
import { computeTestReport } from '../../../test/pay/computeTestReport';

const YEAR = { range: { fromDate: '2027-01-01', toDate: '2027-12-31' } };

describe('minutes', () => {
  test('an unpaid break is worked and not paid', () => {
    const { totals } = computeTestReport({ sessions: [buildSession({ breaks: [buildBreak()] })] });
    expect(totals).toMatchObject({ workedMin: 480, unpaidBreakMin: 30, paidMin: 450 });
  });

  test('a paid break is paid', () => {
    const sessions = [buildSession({ breaks: [buildBreak({ paid: true })] })];
    expect(computeTestReport({ sessions }).totals.paidMin).toBe(480);
  });

  test('seconds are dropped from the start and the end', () => {
    const { startAt, endAt } = parseTimes('2027-01-19 09:00-10:00');
    const sessions = [buildSession({ startAt: startAt + 59_000, endAt: endAt + 1000 })];
    expect(computeTestReport({ sessions }).totals.workedMin).toBe(60);
  });

  test('an hour that a clock change skips is not worked', () => {
    const sessions = [buildSessionAt('2027-03-28 01:40-03:10', { timezone: 'Europe/Berlin' })];
    expect(computeTestReport({ sessions }, YEAR).totals.workedMin).toBe(30);
  });

  test('an hour that a clock change repeats is worked twice', () => {
    const sessions = [buildSessionAt('2027-10-30 22:00-06:00', { timezone: 'Europe/Berlin' })];
    expect(computeTestReport({ sessions }, YEAR).totals.workedMin).toBe(540);
  });

  test.each(['Asia/Kolkata', 'Asia/Calcutta'])('09:00 to 17:00 in %s is 8 hours', (timezone) => {
    const sessions = [buildSessionAt('2027-01-19 09:00-17:00', { timezone })];
    expect(computeTestReport({ sessions }).totals.workedMin).toBe(480);
  });

  test('a minute takes its date from the zone of its session', () => {
    const sessions = [buildSessionAt('2027-01-18 01:00-02:00', { timezone: 'Pacific/Auckland' })];
    expect(computeTestReport({ sessions }).paidMinByDay).toEqual([60, 0, 0, 0, 0, 0, 0]);
  });

  test('a minute that two sessions share counts for the one that starts first', () => {
    const sessions = ['2027-01-19 12:00-18:00', '2027-01-19 09:00-13:00'].map((times) =>
      buildSessionAt(times),
    );
    const { sessionRows } = computeTestReport({ sessions });
    expect(sessionRows.map(({ minutes }) => minutes.workedMin)).toEqual([240, 300]);
  });

  test('overlapping sessions at two workplaces both count in full', () => {
    const { totals } = computeTestReport({
      workplaces: [buildWorkplace(), buildWorkplace({ id: 'cafe' })],
      sessions: [buildSession(), buildSession({ workplaceId: 'cafe' })],
    });
    expect(totals.workedMin).toBe(960);
  });
});

describe('policies', () => {
  const payPolicies = [
    buildPayPolicy({ effectiveFrom: '2027-07-01', baseRate: '22' }),
    buildPayPolicy({ baseRate: '20' }),
  ];

  test.each([
    ['before a rise', '2027-06-15 09:00-17:00', '160.00'],
    ['on the day of a rise', '2027-07-01 09:00-17:00', '176.00'],
    ['before a rise and ends after it', '2027-06-30 22:00-06:00', '160.00'],
  ])('a session that starts %s earns the rate of its start date', (_, times, expectedGross) => {
    const sessions = [buildSessionAt(times)];
    expect(computeTestReport({ payPolicies, sessions }, YEAR).gross).toBe(expectedGross);
  });

  test('the policy is chosen before the start is rounded', () => {
    const { gross } = computeTestReport(
      {
        payPolicies: payPolicies.map((policy) => ({ ...policy, roundingIntervalMin: 15 as const })),
        sessions: [buildSessionAt('2027-06-30 23:55-08:00')],
      },
      YEAR,
    );
    expect(gross).toBe('160.00');
  });

  test('rateOverride replaces the base rate', () => {
    const sessions = [buildSession({ rateOverride: '30' })];
    expect(computeTestReport({ sessions }).gross).toBe('240.00');
  });
});

describe('rounding', () => {
  test.each([
    [15, '09:07-17:08', '09:00-17:15'],
    [10, '09:05-17:04', '09:10-17:00'],
    [6, '09:02-17:03', '09:00-17:06'],
    [5, '09:03-17:02', '09:05-17:00'],
  ] as const)(
    'an interval of %i minutes rounds %s to %s',
    (roundingIntervalMin, times, expected) => {
      const sessions = [buildSessionAt(`2027-01-19 ${times}`)];
      const { sessionRows } = computeTestReport({ policy: { roundingIntervalMin }, sessions });
      expect(sessionRows[0]).toMatchObject(parseTimes(`2027-01-19 ${expected}`));
    },
  );

  test('steps follow the local clock in a zone with a 45-minute offset', () => {
    const timezone = 'Asia/Kathmandu';
    const sessions = [buildSessionAt('2027-01-19 09:04-17:00', { timezone })];
    const { sessionRows } = computeTestReport({ policy: { roundingIntervalMin: 10 }, sessions });
    expect(sessionRows[0]?.startAt).toBe(parseInstant('2027-01-19 09:00', timezone));
  });

  test('a break is clipped to the rounded session, and not rounded', () => {
    const breaks = [buildBreak(parseTimes('2027-01-19 08:56-09:11'))];
    const sessions = [buildSessionAt('2027-01-19 08:55-17:00', { breaks })];
    const { totals } = computeTestReport({ policy: { roundingIntervalMin: 15 }, sessions });
    expect(totals.unpaidBreakMin).toBe(11);
  });

  test('a session that rounds to 0 minutes keeps its row', () => {
    const sessions = [buildSessionAt('2027-01-19 09:01-09:05')];
    const { sessionRows } = computeTestReport({ policy: { roundingIntervalMin: 15 }, sessions });
    expect(sessionRows).toMatchObject([{ minutes: { workedMin: 0 }, gross: '0.00' }]);
  });
});
