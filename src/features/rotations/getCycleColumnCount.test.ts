import { getCycleColumnCount } from './getCycleColumnCount';

test.each([
  { dayCount: 3, expected: 7 },
  { dayCount: 8, expected: 4 },
  { dayCount: 28, expected: 7 },
])('$dayCount days take $expected columns', ({ dayCount, expected }) => {
  expect(getCycleColumnCount(dayCount)).toBe(expected);
});
