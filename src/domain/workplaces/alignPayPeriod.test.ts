import { buildWorkplace } from '../../../test/builders/entities';
import { alignPayPeriod } from './alignPayPeriod';

const FORTNIGHTLY = { payPeriod: 'fortnightly', payPeriodAnchor: '2027-01-11' } as const;

test('a fortnight that starts a week into the overtime period moves to its first day', () => {
  const workplace = buildWorkplace({ otPeriodDays: 14, otPeriodAnchor: '2027-02-15' });
  expect(alignPayPeriod(workplace, FORTNIGHTLY)).toEqual({
    payPeriod: 'fortnightly',
    payPeriodAnchor: '2027-02-15',
  });
});

test.each([
  [
    'a fortnight that starts with a 28-day period',
    { otPeriodDays: 28, otPeriodAnchor: '2027-02-08' },
  ],
  ['a fortnight of two whole overtime weeks', { otPeriodDays: 7, otPeriodAnchor: '2027-02-15' }],
  ['a fortnight beside a 24-day period', { otPeriodDays: 24, otPeriodAnchor: '2027-02-15' }],
  ['a month', { otPeriodDays: 14, otPeriodAnchor: '2027-02-15', payPeriod: 'monthly' }],
] as const)('%s does not move', (_, overrides) => {
  expect(alignPayPeriod(buildWorkplace(overrides), FORTNIGHTLY)).toBeNull();
});
