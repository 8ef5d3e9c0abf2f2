import { parseTime } from './parseTime';

test.each([
  ['9', '09:00'],
  ['17', '17:00'],
  ['930', '09:30'],
  ['1730', '17:30'],
  [' 9:30 ', '09:30'],
  ['9.30pm', '21:30'],
  ['9 P.M.', '21:00'],
  ['12am', '00:00'],
  ['12:15 pm', '12:15'],
  ['21h30', '21:30'],
  ['24:00', '00:00'],
  ['９：３０', '09:30'],
])('"%s" is %s', (text, expected) => {
  expect(parseTime(text)).toEqual({ isValid: true, value: expected });
});

test.each(['', '25', '9:75', '9:3', '17am', 'noon'])('"%s" is rejected', (text) => {
  expect(parseTime(text)).toEqual({ isValid: false, code: 'timeInvalid' });
});

test('the default period applies to a 12-hour time without one', () => {
  expect(parseTime('530', 'pm')).toEqual({ isValid: true, value: '17:30' });
});

test.each([
  ['1730', 'am', '17:30'],
  ['0530', 'pm', '05:30'],
])('24-hour "%s" ignores the default period %s', (text, period, expected) => {
  expect(parseTime(text, period)).toEqual({ isValid: true, value: expected });
});
