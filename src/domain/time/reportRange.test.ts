import { getAdjacentRange, isReportRangeTooLong } from './reportRange';

test.each([
  ['2027-01-19', '2027-01-19', 1, '2027-01-20', '2027-01-20'],
  ['2027-01-10', '2027-01-19', -1, '2026-12-31', '2027-01-09'],
  ['2027-02-01', '2027-02-28', 1, '2027-03-01', '2027-03-31'],
  ['2028-01-01', '2028-12-31', -1, '2027-01-01', '2027-12-31'],
] as const)('%s to %s moves by %i to %s to %s', (fromDate, toDate, direction, ...expected) => {
  expect(Object.values(getAdjacentRange({ fromDate, toDate }, direction))).toEqual(expected);
});

test.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
])('whether 2017-01-01 to %s exceeds 10 years is %s', (toDate, expected) => {
  expect(isReportRangeTooLong({ fromDate: '2017-01-01', toDate })).toBe(expected);
});
