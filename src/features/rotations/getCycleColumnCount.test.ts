import { getCycleColumnCount } from './getCycleColumnCount';

test.each([
  { dayCount: 3, maxColumnCount: 7, expected: 7 },
  { dayCount: 8, maxColumnCount: 7, expected: 4 },
  { dayCount: 28, maxColumnCount: 7, expected: 7 },
  { dayCount: 7, maxColumnCount: 6, expected: 4 },
  { dayCount: 28, maxColumnCount: 6, expected: 6 },
])(
  '$dayCount days in at most $maxColumnCount columns take $expected',
  ({ dayCount, maxColumnCount, expected }) => {
    expect(getCycleColumnCount(dayCount, maxColumnCount)).toBe(expected);
  },
);
