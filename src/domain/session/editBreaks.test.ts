import { parseInstant } from '../../../test/builders/entities';
import { suggestBreak } from './editBreaks';

function parseRange(start: string, end: string) {
  return { startAt: parseInstant(`2027-01-19 ${start}`), endAt: parseInstant(`2027-01-19 ${end}`) };
}

test('a first break is 30 minutes in the middle, on a multiple of 5 minutes', () => {
  expect(suggestBreak({ ...parseRange('06:58', '16:28'), breaks: [] })).toEqual(
    parseRange('11:25', '11:55'),
  );
});

test('a further break goes into the longest stretch without one', () => {
  const breaks = [{ ...parseRange('10:00', '11:00'), id: 'first', paid: false }];

  expect(suggestBreak({ ...parseRange('09:00', '17:00'), breaks })).toEqual(
    parseRange('13:45', '14:15'),
  );
});

test('a break is no longer than its session', () => {
  expect(suggestBreak({ ...parseRange('09:02', '09:12'), breaks: [] })).toEqual(
    parseRange('09:02', '09:12'),
  );
});
