import { parseInstant } from '../../../test/builders/entities';
import { parseTimes } from '../../../test/builders/pay';
import { moveSession } from './moveSession';

const NIGHT = {
  ...parseTimes('2027-01-19 22:00-06:00'),
  breaks: [{ ...parseTimes('2027-01-20 02:00-02:30'), id: 'break', paid: false }],
};

test('the end and the breaks follow the start to another date', () => {
  expect(moveSession(NIGHT, parseInstant('2027-01-12 22:00'), 'UTC')).toMatchObject({
    ...parseTimes('2027-01-12 22:00-06:00'),
    breaks: [parseTimes('2027-01-13 02:00-02:30')],
  });
});

test('another start time on the same date moves nothing else', () => {
  const startAt = parseInstant('2027-01-19 21:00');

  expect(moveSession(NIGHT, startAt, 'UTC')).toEqual({ ...NIGHT, startAt });
});

test('the end keeps its local time on the night of a clock change', () => {
  const timezone = 'Europe/London';

  expect(moveSession(NIGHT, parseInstant('2027-03-27 22:00', timezone), timezone).endAt).toBe(
    parseInstant('2027-03-28 06:00', timezone),
  );
});
