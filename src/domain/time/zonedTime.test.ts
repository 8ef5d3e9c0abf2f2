import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { getDurationMin } from './instant';
import { addDays, getWeekRange } from './localDate';
import {
  toEditedInstant,
  toInstant,
  toInstantRange,
  toLocalDate,
  toLocalTime,
  toShiftRange,
} from './zonedTime';

test('a shift across a skipped hour lasts its elapsed minutes', () => {
  expect(getDurationMin(toShiftRange('2027-03-28', '01:40', '03:10', 'Europe/Berlin'))).toBe(30);
});

test('a skipped time moves forward by the gap', () => {
  expect(toInstant('2027-03-28', '02:30', 'Europe/Berlin')).toBe(
    Date.parse('2027-03-28T03:30+02:00'),
  );
});

test('a repeated time resolves to its first occurrence', () => {
  expect(toInstant('2026-10-25', '02:30', 'Europe/Berlin')).toBe(
    Date.parse('2026-10-25T02:30+02:00'),
  );
});

test('an unedited repeated time keeps its second occurrence', () => {
  const storedInstant = Date.parse('2026-10-25T02:30+01:00');
  expect(toEditedInstant('2026-10-25', '02:30', 'Europe/Berlin', storedInstant)).toBe(
    storedInstant,
  );
});

test.each([
  ['02:45', '2026-10-25T02:45+01:00'],
  ['01:45', '2026-10-25T01:45+02:00'],
  ['03:15', '2026-10-25T03:15+01:00'],
])('a second occurrence of 02:30 edited to %s is %s', (time, expected) => {
  const storedInstant = Date.parse('2026-10-25T02:30+01:00');
  expect(toEditedInstant('2026-10-25', time, 'Europe/Berlin', storedInstant)).toBe(
    Date.parse(expected),
  );
});

test('a shift whose end time equals its start time ends on the next day', () => {
  expect(getDurationMin(toShiftRange('2027-01-19', '07:00', '07:00', 'UTC'))).toBe(1440);
});

test('the week after a clock change starts at local midnight', () => {
  const week = getWeekRange(addDays('2026-10-26', 7), 1);
  expect(toInstantRange(week, 'America/New_York').startAt).toBe(
    Date.parse('2026-11-02T00:00-05:00'),
  );
});

test.each(['Asia/Kolkata', 'Asia/Calcutta'])('09:00 to 17:00 in %s lasts 8 hours', (timezone) => {
  expect(getDurationMin(toShiftRange('2027-01-19', '09:00', '17:00', timezone))).toBe(480);
});

test('cached offsets give the same wall-clock reading as luxon', () => {
  const timezones = fc.constantFrom('America/Santiago', 'Australia/Lord_Howe', 'Africa/Casablanca');
  const instants = fc.integer({ min: Date.parse('2020-01-01'), max: Date.parse('2030-01-01') });
  fc.assert(
    fc.property(timezones, instants, (zone, instant) => {
      expect(`${toLocalDate(instant, zone)} ${toLocalTime(instant, zone)}`).toBe(
        DateTime.fromMillis(instant, { zone }).toFormat('yyyy-MM-dd HH:mm'),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
