import { buildShift } from '../../test/builders/entities';
import { parseTimes } from '../../test/builders/pay';
import { createTestContext } from '../../test/support/createTestContext';
import { getNewSessionData } from './getSessionEditorData';

const NIGHT = buildShift({ date: '2027-01-19', ...parseTimes('2027-01-19 22:00-06:00') });

test.each([
  ['a shift without hours', NIGHT, '2027-01-19', '2027-01-20 09:00', '22:00-06:00'],
  ['a shift that has not started', NIGHT, '2027-01-19', '2027-01-19 18:00', '09:00-17:00'],
  ['the end of the previous night', NIGHT, '2027-01-20', '2027-01-20 18:00', '09:00-17:00'],
  [
    'another workplace’s shift',
    { ...NIGHT, workplaceId: 'cafe' },
    '2027-01-19',
    '2027-01-20 09:00',
    '09:00-17:00',
  ],
])(
  'the default times of a new session on a date with %s',
  async (_name, shift, date, now, expectedTimes) => {
    const context = await createTestContext({ now, entities: { Shift: [shift] } });

    const { draft } = await getNewSessionData(context, { date, workplaceId: NIGHT.workplaceId });

    expect(draft).toMatchObject(parseTimes(`${date} ${expectedTimes}`));
  },
);
