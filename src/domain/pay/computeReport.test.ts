import {
  buildBreak,
  buildLeave,
  buildPayPolicy,
  buildPremium,
  buildSession,
  buildShift,
  buildWorkplace,
  WORKPLACE_ID,
} from '../../../test/builders/entities';
import {
  buildJanuarySessions,
  buildNightPremium,
  buildSessionAt,
  parseTimes,
} from '../../../test/builders/pay';
import { computeTestReport } from '../../../test/pay/computeTestReport';

function buildTwoWorkplaces(cafeCurrency: string) {
  return {
    workplaces: [buildWorkplace(), buildWorkplace({ id: 'cafe', currency: cafeCurrency })],
    payPolicies: [buildPayPolicy(), buildPayPolicy({ workplaceId: 'cafe', baseRate: '15' })],
    sessions: [buildSession(), buildSessionAt('2027-01-20 09:00-11:00', { workplaceId: 'cafe' })],
  };
}

describe('range', () => {
  test('the last day of the week is in it', () => {
    const sessions = buildJanuarySessions([23, 24], '09:00-10:00');
    expect(computeTestReport({ sessions }).totals.paidMin).toBe(120);
  });

  test('a session that crosses the boundary is clipped', () => {
    const { sessionRows } = computeTestReport({
      sessions: [buildSessionAt('2027-01-24 22:00-06:00')],
    });
    expect(sessionRows).toMatchObject([
      { ...parseTimes('2027-01-24 22:00-00:00'), gross: '40.00' },
    ]);
  });

  test('work before the range affects its overtime', () => {
    const { totals } = computeTestReport(
      {
        policy: { weeklyOTThresholdMin: 600 },
        sessions: buildJanuarySessions([18, 19], '09:00-17:00'),
      },
      { range: { fromDate: '2027-01-19', toDate: '2027-01-19' } },
    );
    expect(totals).toMatchObject({ regularMin: 120, overtimeMin: 360 });
  });

  test('overtime minutes are listed by their own date', () => {
    const sessions = [buildSessionAt('2027-01-18 20:00-06:00')];
    const report = computeTestReport({ policy: { dailyOTThresholdMin: 480 }, sessions });
    expect(report.overtimeMinByDay).toEqual([0, 120, 0, 0, 0, 0, 0]);
  });

  test('a workplace filter drops the other workplaces', () => {
    expect(computeTestReport(buildTwoWorkplaces('USD'), { workplaceId: 'cafe' }).gross).toBe(
      '30.00',
    );
  });

  test('a calendar filter keeps the overtime that other sessions cause', () => {
    const shift = buildShift({ calendarId: 'onCall' });
    const sessions = [
      buildSessionAt('2027-01-19 00:00-04:00'),
      buildSession({ shiftId: shift.id }),
    ];
    const { totals } = computeTestReport(
      { policy: { dailyOTThresholdMin: 480 }, shifts: [shift, buildShift()], sessions },
      { calendarId: 'onCall' },
    );
    expect(totals).toMatchObject({ scheduledMin: 480, paidMin: 480, overtimeMin: 240 });
  });
});

describe('money', () => {
  test('hours are not rounded before pricing', () => {
    const sessions = [buildSessionAt('2027-01-19 09:00-09:05')];
    expect(computeTestReport({ policy: { baseRate: '60' }, sessions }).gross).toBe('5.00');
  });

  test.each([
    ['USD', '10.03', '75.23'],
    ['JPY', '1163', '8723'],
    ['KWD', '2.345', '17.588'],
  ])('7:30 in %s at %s rounds half up to %s', (currency, baseRate, expectedGross) => {
    const { gross } = computeTestReport({
      workplaces: [buildWorkplace({ currency })],
      policy: { baseRate },
      sessions: [buildSession({ breaks: [buildBreak()] })],
    });
    expect(gross).toBe(expectedGross);
  });

  test('currencies are never added together', () => {
    expect(computeTestReport(buildTwoWorkplaces('EUR')).pay).toMatchObject([
      { currency: 'USD', gross: '160.00' },
      { currency: 'EUR', gross: '30.00' },
    ]);
  });

  test('each workplace of one currency has its own gross', () => {
    expect(computeTestReport(buildTwoWorkplaces('USD')).pay[0]?.grossByWorkplace).toEqual([
      { workplaceId: WORKPLACE_ID, gross: '160.00' },
      { workplaceId: 'cafe', gross: '30.00' },
    ]);
  });

  test('the largest remainder takes the spare cent', () => {
    const sessions = [
      buildSessionAt('2027-01-18 09:00-09:01'),
      buildSessionAt('2027-01-19 09:00-09:02'),
    ];
    const { sessionRows } = computeTestReport({ sessions });
    expect(sessionRows.map(({ gross }) => gross)).toEqual(['0.33', '0.67']);
  });

  test('of equal remainders, the oldest takes the spare cent', () => {
    const { sessionRows } = computeTestReport({
      sessions: buildJanuarySessions([20, 18, 19], '09:00-09:01'),
    });
    expect(sessionRows.map(({ gross }) => gross)).toEqual(['0.34', '0.33', '0.33']);
  });

  test('the lines are the base, each premium and the overtime extra', () => {
    const { pay } = computeTestReport({
      policy: { dailyOTThresholdMin: 480, premiums: [buildNightPremium(), buildPremium()] },
      sessions: [buildSessionAt('2027-01-23 20:00-06:00')],
    });
    expect(pay[0]?.lines).toMatchObject([
      { kind: 'base', name: null, durationMin: 600, rate: '20', amount: '200.00' },
      { kind: 'premium', name: 'Night', durationMin: 480, rate: '4', amount: '32.00' },
      { kind: 'premium', name: 'Sunday', durationMin: 360, rate: '5', amount: '30.00' },
      { kind: 'overtime', name: null, durationMin: 120, rate: '10', amount: '20.00' },
    ]);
  });

  test('two workplaces with one rate have a line each', () => {
    const payPolicies = [buildPayPolicy(), buildPayPolicy({ workplaceId: 'cafe' })];
    const { pay } = computeTestReport({ ...buildTwoWorkplaces('USD'), payPolicies });
    expect(pay[0]?.lines).toMatchObject([
      { workplaceId: WORKPLACE_ID, amount: '160.00' },
      { workplaceId: 'cafe', amount: '40.00' },
    ]);
  });

  test('after a rise, the rates of one premium are consecutive lines', () => {
    const premiums = [
      buildNightPremium({ mode: 'multiplier', value: '1.1', isAdditive: true }),
      buildPremium(),
    ];
    const { pay } = computeTestReport(
      {
        payPolicies: [
          buildPayPolicy({ premiums }),
          buildPayPolicy({ premiums, effectiveFrom: '2027-01-18', baseRate: '22' }),
        ],
        sessions: buildJanuarySessions([17, 24], '20:00-23:00'),
      },
      { range: { fromDate: '2027-01-01', toDate: '2027-01-31' } },
    );
    expect(pay[0]?.lines.flatMap(({ name }) => name ?? [])).toEqual([
      'Sunday',
      'Sunday',
      'Night',
      'Night',
    ]);
  });

  test('a workplace without a rate earns 0 and is reported', () => {
    const report = computeTestReport({ policy: { baseRate: null }, sessions: [buildSession()] });
    expect(report).toMatchObject({ gross: '0.00', missingRateWorkplaceIds: [WORKPLACE_ID] });
  });

  test('a session whose workplace is missing counts minutes and no money', () => {
    const report = computeTestReport({ workplaces: [], sessions: [buildSession()] });
    expect(report).toMatchObject({ totals: { paidMin: 480 }, pay: [] });
  });
});

describe('scheduled time', () => {
  test('a shift counts its length less its break, without rounding', () => {
    const shifts = [buildShift({ ...parseTimes('2027-01-19 09:04-17:00'), unpaidBreakMin: 30 })];
    const { totals } = computeTestReport({ policy: { roundingIntervalMin: 15 }, shifts });
    expect(totals.scheduledMin).toBe(446);
  });

  test('a shift and its centred break are clipped in the zone of the shift', () => {
    const timezone = 'Asia/Tokyo';
    const times = parseTimes('2027-01-24 20:00-04:00', timezone);
    const shifts = [buildShift({ date: '2027-01-24', timezone, unpaidBreakMin: 31, ...times })];
    expect(computeTestReport({ shifts }).totals.scheduledMin).toBe(224);
  });

  test('a skipped shift counts', () => {
    const shifts = [buildShift({ isSkipped: true })];
    expect(computeTestReport({ shifts }).totals.scheduledMin).toBe(480);
  });

  test('leave removes only the shifts of its own workplace', () => {
    const shifts = [buildShift(), buildShift({ workplaceId: 'cafe', unpaidBreakMin: 60 })];
    expect(computeTestReport({ shifts, leaves: [buildLeave()] }).totals.scheduledMin).toBe(420);
  });
});

describe('leave', () => {
  test('paid leave is its own line, at the base rate of its date', () => {
    const payPolicies = [
      buildPayPolicy(),
      buildPayPolicy({ effectiveFrom: '2027-01-19', baseRate: '22' }),
    ];
    expect(computeTestReport({ payPolicies, leaves: [buildLeave()] }).pay[0]?.lines).toMatchObject([
      { kind: 'leave', name: null, durationMin: 480, rate: '22', amount: '176.00' },
    ]);
  });

  test('paid leave counts as neither paid minutes nor towards overtime', () => {
    const { totals } = computeTestReport({
      policy: { weeklyOTThresholdMin: 480 },
      leaves: [buildLeave({ date: '2027-01-18' })],
      sessions: [buildSession()],
    });
    expect(totals).toMatchObject({ paidMin: 480, overtimeMin: 0, paidLeaveMin: 480 });
  });

  test('unpaid leave has a row of 0', () => {
    const { leaveRows } = computeTestReport({ leaves: [buildLeave({ paidMin: 0 })] });
    expect(leaveRows).toMatchObject([{ gross: '0.00' }]);
  });
});
