import { createFormatter } from './formatter';

const TODAY = '2027-01-19';

function buildFormatter({ languageTag = 'en-GB', uses24HourClock = true, timezone = 'UTC' } = {}) {
  return createFormatter({ languageTag, uses24HourClock }, timezone);
}

test('a locale with another default calendar formats Gregorian dates', () => {
  const { formatDate } = buildFormatter({ languageTag: 'th-TH' });
  expect(formatDate(TODAY, 'monthYear')).toBe('มกราคม 2027');
});

test('a locale with other default digits formats Latin digits', () => {
  const { formatMoney } = buildFormatter({ languageTag: 'ar-EG' });
  expect(formatMoney('18.50', 'USD')).toContain('18.50');
});

test('the extensions of languageTag are ignored', () => {
  const { formatDate } = buildFormatter({ languageTag: 'en-GB-u-ca-persian-fw-mon' });
  expect(formatDate(TODAY, 'dayMonthYear')).toBe('19 Jan 2027');
});

test('a date is the same in every time zone', () => {
  const { formatDate } = buildFormatter({ timezone: 'Pacific/Honolulu' });
  expect(formatDate(TODAY, 'dayMonth')).toBe('19 Jan');
});

test.each([
  ['00:05', '12:05\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['21:30', '9:30\u00A0PM'],
])('a 12-hour clock shows %s as %s', (time, expectedText) => {
  expect(buildFormatter({ uses24HourClock: false }).formatLocalTime(time)).toBe(expectedText);
});

test('a compact time omits zero minutes', () => {
  expect(buildFormatter({ uses24HourClock: false }).formatCompactTime('22:00')).toBe('10p');
});

test('a time range that ends on the next local day is marked', () => {
  const { formatTimeRange } = buildFormatter({ timezone: 'America/New_York' });
  const range = {
    startAt: Date.parse('2027-01-20T03:00Z'),
    endAt: Date.parse('2027-01-20T11:00Z'),
  };
  expect(formatTimeRange(range)).toBe('22:00 – 06:00\u00A0+1');
});

test.each([
  ['en-GB', '2027-01-11', '2027-01-17', '11 – 17 Jan'],
  ['en-US', '2027-01-11', '2027-01-17', 'Jan 11 – 17'],
  ['en-GB', '2027-01-25', '2027-02-07', '25 Jan – 7 Feb'],
  ['en-GB', '2026-12-28', '2027-01-03', '28 Dec – 3 Jan 2027'],
  ['en-GB', '2026-04-06', '2027-04-05', '6 Apr 2026 – 5 Apr 2027'],
])('in %s, the range from %s to %s is "%s"', (languageTag, fromDate, toDate, expectedText) => {
  const { formatDateRange } = buildFormatter({ languageTag });
  expect(formatDateRange({ fromDate, toDate }, TODAY)).toBe(expectedText);
});

test('a rate keeps the decimal places that an amount would round', () => {
  expect(buildFormatter().formatRate('18.5125', 'GBP')).toBe('£18.5125');
});

test("a decimal has the locale's decimal sign and no grouping", () => {
  expect(buildFormatter({ languageTag: 'de-DE' }).formatDecimal('1234.5')).toBe('1234,5');
});
