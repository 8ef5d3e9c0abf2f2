import { parseInstant } from '../../../test/builders/entities';
import { resolveTimeInRange } from './resolveTime';

const NIGHT = {
  startAt: parseInstant('2027-01-19 22:00'),
  endAt: parseInstant('2027-01-20 06:00'),
};

test.each([
  ['after midnight falls on the next day', '02:00', '2027-01-20 02:00'],
  ['before midnight falls on the first day', '23:00', '2027-01-19 23:00'],
  ['outside the range falls next to it', '06:30', '2027-01-20 06:30'],
])('a time %s', (_description, time, expected) => {
  expect(resolveTimeInRange(time, NIGHT, parseInstant('2027-01-19 23:45'), 'UTC')).toBe(
    parseInstant(expected),
  );
});

test('a stored instant on another day moves into the range', () => {
  const storedAt = parseInstant('2027-01-05 02:00');

  expect(resolveTimeInRange('02:00', NIGHT, storedAt, 'UTC')).toBe(
    parseInstant('2027-01-20 02:00'),
  );
});

test('an unchanged time keeps the second occurrence of a repeated hour', () => {
  const range = {
    startAt: parseInstant('2027-10-30 20:00'),
    endAt: parseInstant('2027-10-31 05:00'),
  };
  const secondOccurrence = parseInstant('2027-10-31 01:30');

  expect(resolveTimeInRange('02:30', range, secondOccurrence, 'Europe/Berlin')).toBe(
    secondOccurrence,
  );
});
