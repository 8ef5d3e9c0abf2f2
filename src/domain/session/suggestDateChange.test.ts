import { parseInstant } from '../../../test/builders/entities';
import { suggestDateChange } from './suggestDateChange';

/** `start` and `end` are `DD HH:mm` in January 2027. */
function buildPunchedDraft(start: string, end: string) {
  const startAt = parseInstant(`2027-01-${start}`);
  const endAt = parseInstant(`2027-01-${end}`);
  return { startAt, endAt, clockInAt: startAt, clockOutAt: endAt };
}

test.each([
  ['an end corrected to before midnight', '19 16:00', '20 00:20', 'endAt', '20 23:50', '19 23:50'],
  ['an end corrected to after midnight', '19 16:00', '19 23:50', 'endAt', '19 00:20', '20 00:20'],
  [
    'a start corrected to before midnight',
    '20 00:05',
    '20 07:00',
    'startAt',
    '20 23:30',
    '19 23:30',
  ],
  [
    'a start corrected to after midnight',
    '19 23:50',
    '20 07:00',
    'startAt',
    '19 00:05',
    '20 00:05',
  ],
])('%s is offered the adjacent date', (_name, start, end, edge, entered, expected) => {
  const draft = { ...buildPunchedDraft(start, end), [edge]: parseInstant(`2027-01-${entered}`) };

  expect(suggestDateChange(draft, 'UTC')).toEqual({
    edge,
    instant: parseInstant(`2027-01-${expected}`),
  });
});

test.each([
  ['in the same minute', '19 09:00'],
  ['over 24 hours apart', '20 11:00'],
])('unedited punches %s are offered no other date', (_name, end) => {
  expect(suggestDateChange(buildPunchedDraft('19 09:00', end), 'UTC')).toBeNull();
});
