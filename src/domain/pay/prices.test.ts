import { buildPremium } from '../../../test/builders/entities';
import {
  buildJanuarySessions,
  buildNightPremium,
  buildSessionAt,
} from '../../../test/builders/pay';
import { computeTestReport } from '../../../test/pay/computeTestReport';

test.each([
  ['add', '270.00'],
  ['highest', '260.00'],
  ['multiply', '275.00'],
  ['averageRate', '275.00'],
] as const)(
  '%s prices 10 hours with a 1.25 premium and 2 of overtime at %s',
  (method, expected) => {
    const { gross } = computeTestReport({
      policy: { dailyOTThresholdMin: 480, otCalculationMethod: method, premiums: [buildPremium()] },
      sessions: [buildSessionAt('2027-01-24 08:00-18:00')],
    });
    expect(gross).toBe(expected);
  },
);

test('highest pays the premium when it exceeds the overtime rate', () => {
  const premiums = [buildPremium({ value: '2' })];
  const { gross } = computeTestReport({
    policy: { dailyOTThresholdMin: 480, otCalculationMethod: 'highest', premiums },
    sessions: [buildSessionAt('2027-01-24 08:00-18:00')],
  });
  expect(gross).toBe('400.00');
});

describe('averageRate', () => {
  const policy = { dailyOTThresholdMin: 480, otCalculationMethod: 'averageRate' as const };
  const longDay = buildSessionAt('2027-01-18 08:00-18:00');

  test('the average includes the minutes of the period that follow the range', () => {
    const { gross } = computeTestReport(
      {
        policy: { ...policy, premiums: [buildNightPremium({ value: '9' })] },
        sessions: [longDay, buildSessionAt('2027-01-22 22:00-06:00')],
      },
      { range: { fromDate: '2027-01-18', toDate: '2027-01-18' } },
    );
    expect(gross).toBe('224.00');
  });

  test('minutes of a replacesOvertime premium enter the average at their base rate', () => {
    const { pay } = computeTestReport({
      policy: { ...policy, premiums: [buildPremium({ value: '2', replacesOvertime: true })] },
      sessions: [longDay, ...buildJanuarySessions([24], '09:00-17:00')],
    });
    expect(pay[0]?.lines.at(-1)).toMatchObject({ kind: 'overtime', rate: '10' });
  });

  test('the average is not rounded before it is multiplied', () => {
    const { gross } = computeTestReport({
      policy: { ...policy, dailyOTThresholdMin: 0, otMultiplier: '100' },
      sessions: [
        buildSessionAt('2027-01-18 08:00-18:00', { rateOverride: '10' }),
        buildSessionAt('2027-01-19 00:00-20:00', { rateOverride: '11' }),
      ],
    });
    expect(gross).toBe('32000.00');
  });
});
