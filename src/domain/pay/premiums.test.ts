import { buildBreak, buildPremium } from '../../../test/builders/entities';
import { buildNightPremium, buildSessionAt, parseTimes } from '../../../test/builders/pay';
import { computeTestReport } from '../../../test/pay/computeTestReport';
import type { Premium } from '../records/premium';
import type { Session } from '../records/session';

const YEAR = { range: { fromDate: '2027-01-01', toDate: '2027-12-31' } };

function computePremiumPay(premiums: Premium[], times: string, overrides?: Partial<Session>) {
  const sessions = [buildSessionAt(times, overrides)];
  const { gross, pay } = computeTestReport({ policy: { premiums }, sessions }, YEAR);
  return {
    gross,
    premiumMin: pay[0]?.lines.find(({ kind }) => kind === 'premium')?.durationMin ?? 0,
  };
}

describe('matching', () => {
  test('a weekday premium matches each minute by its own date', () => {
    expect(computePremiumPay([buildPremium()], '2027-01-23 22:00-06:00').premiumMin).toBe(360);
  });

  test('a dates premium ends at midnight', () => {
    const holiday = buildPremium({ kind: 'dates', dates: ['2027-12-25'] });
    expect(computePremiumPay([holiday], '2027-12-25 22:00-06:00').premiumMin).toBe(120);
  });

  test('a window includes its start and excludes its end', () => {
    const evening = buildNightPremium({ windowStart: '18:00', windowEnd: '20:00' });
    expect(computePremiumPay([evening], '2027-01-19 17:59-20:01').premiumMin).toBe(120);
  });

  test('a window wraps past midnight', () => {
    expect(computePremiumPay([buildNightPremium()], '2027-01-19 20:00-08:00').premiumMin).toBe(480);
  });

  test('a window that ends at its start lasts 24 hours', () => {
    const friday = buildNightPremium({ windowStart: '06:00', windowEnd: '06:00', weekdays: [5] });
    expect(computePremiumPay([friday], '2027-01-22 20:00-08:00').premiumMin).toBe(600);
  });

  test.each([
    ['runs into Saturday', '2027-01-22 22:00-06:00', 480],
    ['excludes Friday morning', '2027-01-21 22:00-06:00', 0],
  ])('a Friday night window %s', (_, times, expectedMin) => {
    const premiums = [buildNightPremium({ weekdays: [5] })];
    expect(computePremiumPay(premiums, times).premiumMin).toBe(expectedMin);
  });

  test('a window edge in a repeated hour applies in both occurrences', () => {
    const premiums = [buildNightPremium({ windowEnd: '02:30' })];
    const pay = computePremiumPay(premiums, '2027-10-31 01:00-04:00', {
      timezone: 'Europe/Berlin',
    });
    expect(pay.premiumMin).toBe(120);
  });
});

describe('extendsOnMajority', () => {
  const premiums = [buildNightPremium({ extendsOnMajority: true })];

  test('more than half of the paid minutes extends the premium to all', () => {
    expect(computePremiumPay(premiums, '2027-01-19 18:00-02:01').premiumMin).toBe(481);
  });

  test('exactly half does not', () => {
    expect(computePremiumPay(premiums, '2027-01-19 18:00-02:00').premiumMin).toBe(240);
  });

  test('unpaid minutes have no part in the majority', () => {
    const breaks = [buildBreak(parseTimes('2027-01-19 20:00-20:30'))];
    expect(computePremiumPay(premiums, '2027-01-19 18:00-02:00', { breaks }).premiumMin).toBe(450);
  });
});

describe('combination', () => {
  const SUNDAY_HOUR = '2027-01-24 09:00-10:00';

  test('only the highest multiplier applies', () => {
    const premiums = [buildPremium({ value: '1.25' }), buildPremium({ value: '1.5' })];
    expect(computePremiumPay(premiums, SUNDAY_HOUR).gross).toBe('30.00');
  });

  test('the highest additive multiplier adds its uplift', () => {
    const additivePremiums = ['1.1', '1.25'].map((value) =>
      buildPremium({ value, isAdditive: true }),
    );
    const premiums = [buildPremium({ value: '1.5' }), ...additivePremiums];
    expect(computePremiumPay(premiums, SUNDAY_HOUR).gross).toBe('35.00');
  });

  test('all flat premiums add, and no multiplier raises them', () => {
    const flatPremiums = ['2', '3'].map((value) => buildPremium({ mode: 'flatPerHour', value }));
    const premiums = [buildPremium({ value: '1.5' }), ...flatPremiums];
    expect(computePremiumPay(premiums, SUNDAY_HOUR).gross).toBe('35.00');
  });
});
