import { parseTuesdayTime } from '../../../test/builders/clockedSessions';
import { parseTimes } from '../../../test/builders/pay';
import { suggestOverlapFix } from './suggestOverlapFix';

const RANGE = parseTimes('2027-01-19 09:00-17:00');

test.each([
  ['07:00-10:00', 'startAt', '10:00'],
  ['16:00-20:00', 'endAt', '16:00'],
])('an overlap with %s moves %s to %s', (times, edge, expectedTime) => {
  expect(suggestOverlapFix(RANGE, parseTimes(`2027-01-19 ${times}`))).toEqual({
    edge,
    instant: parseTuesdayTime(expectedTime),
  });
});

test('a range that the other covers has no fix', () => {
  expect(suggestOverlapFix(RANGE, parseTimes('2027-01-19 09:00-18:00'))).toBeNull();
});
