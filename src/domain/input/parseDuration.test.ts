import { parseDuration } from './parseDuration';

const OPTIONS = { defaultUnit: 'hours', maximumMin: 1440 };

test.each([
  ['8', 480],
  ['7:30', 450],
  ['7.5', 450],
  ['7,6', 456],
  ['7h 30', 450],
  ['7.3h', 438],
  ['45 min', 45],
])('"%s" is %i minutes', (text, expected) => {
  expect(parseDuration(text, OPTIONS)).toEqual({ isValid: true, value: expected });
});

test('a bare number takes the default unit', () => {
  expect(parseDuration('30', { ...OPTIONS, defaultUnit: 'minutes' })).toEqual({
    isValid: true,
    value: 30,
  });
});

test.each([
  ['7:75', 'durationInvalid'],
  ['7.30', 'durationAmbiguous'],
  ['25', 'durationTooLong'],
])('"%s" is rejected as %s', (text, code) => {
  expect(parseDuration(text, OPTIONS)).toEqual({ isValid: false, code });
});
