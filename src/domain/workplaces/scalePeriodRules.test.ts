import { scalePeriodRules } from './scalePeriodRules';

test('212:00 in 28 days is 106:00 in 14', () => {
  const rules = scalePeriodRules({ weeklyOTThresholdMin: 12_720, otTiers: [] }, 28, 14);
  expect(rules.weeklyOTThresholdMin).toBe(6360);
});

test('a period without a threshold gets none', () => {
  const rules = scalePeriodRules({ weeklyOTThresholdMin: null, otTiers: [] }, 7, 14);
  expect(rules.weeklyOTThresholdMin).toBeNull();
});

test.each([
  { scope: 'period', expectedMin: 1440 },
  { scope: 'day', expectedMin: 720 },
] as const)(
  'over twice the days, a $scope tier of 720 is $expectedMin',
  ({ scope, expectedMin }) => {
    const otTiers = [{ scope, thresholdMin: 720, multiplier: '2' }];
    const rules = scalePeriodRules({ weeklyOTThresholdMin: null, otTiers }, 7, 14);
    expect(rules.otTiers).toMatchObject([{ thresholdMin: expectedMin }]);
  },
);
