import { buildSettings, buildWorkplace } from '../../../test/builders/entities';
import { PAY_PERIOD_KINDS } from '../records/settings';
import { addDays, listDates } from './localDate';
import { getPayPeriodRange, getPayPeriodRule } from './payPeriod';

test.each([
  ['weekly', '2027-01-06', '2027-01-19', '2027-01-13', '2027-01-19'],
  ['fortnightly', '2027-01-04', '2027-01-18', '2027-01-18', '2027-01-31'],
  ['fortnightly', '2027-01-04', '2027-01-03', '2026-12-21', '2027-01-03'],
  ['fourWeekly', '2027-01-04', '2027-02-10', '2027-02-01', '2027-02-28'],
  ['semiMonthly', '2024-01-01', '2027-02-15', '2027-02-01', '2027-02-15'],
  ['semiMonthly', '2024-01-16', '2027-02-16', '2027-02-16', '2027-02-28'],
  ['semiMonthly', '2024-01-10', '2027-01-05', '2026-12-25', '2027-01-09'],
  ['monthly', '2024-01-01', '2027-01-31', '2027-01-01', '2027-01-31'],
  ['monthly', '2024-01-26', '2027-01-19', '2026-12-26', '2027-01-25'],
  ['monthly', '2027-01-31', '2027-02-27', '2027-01-31', '2027-02-27'],
  ['monthly', '2027-01-31', '2027-02-28', '2027-02-28', '2027-03-30'],
] as const)(
  '%s from %s puts %s in %s to %s',
  (payPeriod, payPeriodAnchor, date, fromDate, toDate) => {
    expect(getPayPeriodRange(date, { payPeriod, payPeriodAnchor })).toEqual({ fromDate, toDate });
  },
);

test.each(PAY_PERIOD_KINDS)('%s periods from the 31st lose and repeat no day', (payPeriod) => {
  const rule = { payPeriod, payPeriodAnchor: '2027-01-31' };
  const dates = listDates(getPayPeriodRange('2027-01-31', rule));
  while (dates.length < 450) {
    dates.push(...listDates(getPayPeriodRange(addDays('2027-01-31', dates.length), rule)));
  }
  expect(dates.slice(0, 450)).toEqual(listDates({ fromDate: '2027-01-31', toDate: '2028-04-24' }));
});

test('the pay period of a workplace replaces that of the settings', () => {
  const rule = { payPeriod: 'monthly', payPeriodAnchor: '2027-01-20' } as const;
  expect(getPayPeriodRule(buildSettings(), buildWorkplace(rule))).toEqual(rule);
});

test('a workplace without a pay period follows the settings', () => {
  const rule = { payPeriod: 'weekly', payPeriodAnchor: '2027-01-20' } as const;
  expect(getPayPeriodRule(buildSettings(rule), buildWorkplace())).toEqual(rule);
});
