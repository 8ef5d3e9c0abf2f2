import { parseTuesdayTime } from '../../test/builders/clockedSessions';
import {
  buildBreak,
  buildSession,
  buildShift,
  buildWorkplace,
  parseInstant,
} from '../../test/builders/entities';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import type { EntitySet } from '../domain/records/recordTypes';
import type { Session } from '../domain/records/session';
import type { SessionDraft } from '../domain/session/sessionDraft';
import { saveSession } from './saveSession';

const buildTimedBreak = (start: string, end: string) =>
  buildBreak({ startAt: parseTuesdayTime(start), endAt: parseTuesdayTime(end) });

/** Saves a session that lasts from 09:00 to 17:00 unless `overrides` says otherwise. */
async function saveDraft(
  overrides: Partial<Session>,
  entities: EntitySet = {},
  allowsSplit = false,
) {
  const context = await createTestContext({
    entities: { Workplace: [buildWorkplace()], ...entities },
  });
  const draft = buildSession({ state: 'review', ...overrides }) as SessionDraft;
  const result = await saveSession(context, { draft, allowsSplit });
  return { context, result, sessions: await readEntities(context, 'Session') };
}

test.each([
  ['endNotAfterStart', { endAt: parseTuesdayTime('08:00') }],
  ['endNotAfterStart', { endAt: parseTuesdayTime('09:00') + 30_000 }],
  ['tooLong', { endAt: parseInstant('2027-01-20 09:01') }],
  ['breakEndNotAfterStart', { breaks: [buildTimedBreak('12:00', '12:00')] }],
  ['breakOutsideSession', { breaks: [buildTimedBreak('08:59', '09:30')] }],
  ['breakOutsideSession', { breaks: [buildTimedBreak('16:45', '17:01')] }],
  [
    'breaksOverlap',
    { breaks: [buildTimedBreak('12:00', '12:30'), buildTimedBreak('12:29', '13:00')] },
  ],
])('an invalid draft is refused with %s (%#)', async (code, overrides) => {
  const { result, sessions } = await saveDraft(overrides);

  expect(result).toEqual({ isSaved: false, code });
  expect(sessions).toEqual([]);
});

test.each([
  ['exactly 24 hours', { endAt: parseInstant('2027-01-20 09:00') }],
  [
    'breaks that touch',
    { breaks: [buildTimedBreak('12:00', '12:30'), buildTimedBreak('12:30', '13:00')] },
  ],
  [
    'a break in the minute of the Clock In',
    { startAt: parseTuesdayTime('09:00') + 40_000, breaks: [buildTimedBreak('09:00', '09:15')] },
  ],
])('a draft with %s is saved', async (_description, overrides) => {
  expect((await saveDraft(overrides)).sessions).toMatchObject([{ state: 'saved' }]);
});

describe('overlap', () => {
  test('at the same workplace is refused with the other session', async () => {
    const other = buildSession({
      startAt: parseTuesdayTime('16:59'),
      endAt: parseTuesdayTime('20:00'),
    });

    const { result } = await saveDraft({}, { Session: [other] });

    expect(result).toEqual({ isSaved: false, code: 'overlap', conflictingSession: other });
  });

  test.each([
    ['is at another workplace', { workplaceId: 'cafe' }],
    [
      'starts in the minute that the draft ends',
      { startAt: parseTuesdayTime('17:00'), endAt: parseTuesdayTime('20:00') },
    ],
    ['is the stored version of the draft', { id: 'draft' }],
  ])('does not count for a session that %s', async (_description, overrides) => {
    const { result } = await saveDraft(
      { id: 'draft', endAt: parseTuesdayTime('17:00') + 30_000 },
      { Session: [buildSession(overrides)] },
    );

    expect(result.isSaved).toBe(true);
  });
});

describe('the shift link', () => {
  test.each([
    ['stays one day from the shift', { date: '2027-01-18' }, 'shift'],
    ['is removed two days from the shift', { date: '2027-01-17' }, null],
    ['is removed at another workplace', { workplaceId: 'cafe' }, null],
    ['stays while the shift’s record is missing', { id: 'other' }, 'shift'],
  ])('%s', async (_description, overrides, shiftId) => {
    const { sessions } = await saveDraft(
      { shiftId: 'shift' },
      { Shift: [buildShift({ id: 'shift', ...overrides })] },
    );

    expect(sessions).toMatchObject([{ shiftId }]);
  });

  test('clears "Didn’t work"', async () => {
    const { context } = await saveDraft(
      { shiftId: 'shift' },
      { Shift: [buildShift({ id: 'shift', isSkipped: true })] },
    );

    expect(await readEntities(context, 'Shift')).toMatchObject([{ isSkipped: false }]);
  });
});

describe('a split', () => {
  const cutAt = parseInstant('2027-01-20 09:00');
  const endAt = parseInstant('2027-01-21 08:00');

  test('gives consecutive sessions, with the punches at the outer ends', async () => {
    const startAt = parseTuesdayTime('09:00');

    const { sessions } = await saveDraft(
      { endAt, clockInAt: startAt, clockOutAt: endAt },
      {},
      true,
    );

    expect(sessions).toMatchObject([
      { startAt, endAt: cutAt, clockInAt: startAt, clockOutAt: null },
      { startAt: cutAt, endAt, clockInAt: null, clockOutAt: endAt },
    ]);
  });

  test('divides a break that spans the cut', async () => {
    const range = {
      startAt: parseInstant('2027-01-20 08:50'),
      endAt: parseInstant('2027-01-20 09:20'),
    };

    const { sessions } = await saveDraft({ endAt, breaks: [buildBreak(range)] }, {}, true);

    expect(sessions).toMatchObject([
      { breaks: [{ ...range, endAt: cutAt }] },
      { breaks: [{ ...range, startAt: cutAt }] },
    ]);
  });

  test('links the second day to its own shift', async () => {
    const shifts = [
      buildShift({ id: 'first', endAt: cutAt }),
      buildShift({ id: 'second', date: '2027-01-20', endAt }),
    ];

    const { sessions } = await saveDraft({ endAt, shiftId: 'first' }, { Shift: shifts }, true);

    expect(sessions).toMatchObject([{ shiftId: 'first' }, { shiftId: 'second' }]);
  });

  test('is refused above seven days', async () => {
    const { result } = await saveDraft({ endAt: parseInstant('2027-01-26 09:01') }, {}, true);

    expect(result).toEqual({ isSaved: false, code: 'tooLong' });
  });
});
