import { buildRunningSession, parseTuesdayTime } from '../../test/builders/clockedSessions';
import {
  buildBreak,
  buildSession,
  buildShift,
  parseInstant,
  WORKPLACE_ID,
} from '../../test/builders/entities';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import type { Session } from '../domain/records/session';
import { changeRunningWorkplace } from './changeRunningWorkplace';
import { clockOut } from './clockOut';
import { correctRunningStart } from './correctRunningStart';
import { endBreak } from './endBreak';
import { endForgottenSession } from './endForgottenSession';
import { resumeSession } from './resumeSession';
import { startBreak } from './startBreak';

/** On a break since 12:00. */
const buildSessionOnBreak = () =>
  buildRunningSession({ state: 'onBreak', breaks: [buildBreak({ endAt: null })] });

function createContext(time: string, ...sessions: Session[]) {
  return createTestContext({ now: `2027-01-19 ${time}`, entities: { Session: sessions } });
}

describe('breaks', () => {
  test('a clocked break is unpaid', async () => {
    const context = await createContext('12:00', buildRunningSession());

    await startBreak(context);

    expect(await readEntities(context, 'Session')).toMatchObject([
      {
        state: 'onBreak',
        breaks: [{ startAt: parseTuesdayTime('12:00'), endAt: null, paid: false }],
      },
    ]);
  });

  test('End break returns the session to running', async () => {
    const context = await createContext('12:30', buildSessionOnBreak());

    expect(await endBreak(context)).toMatchObject({
      session: { state: 'running', breaks: [{ endAt: parseTuesdayTime('12:30') }] },
    });
  });

  test('a break of zero minutes is dropped', async () => {
    const context = await createContext('12:00', buildSessionOnBreak());
    context.time.advanceBy(59_000);

    expect(await endBreak(context)).toMatchObject({ session: { breaks: [] } });
  });
});

test.each([
  ['notClockedIn', clockOut, []],
  ['alreadyOnBreak', startBreak, [buildSessionOnBreak()]],
  ['notOnBreak', endBreak, [buildRunningSession()]],
  [
    'tooManyBreaks',
    startBreak,
    [buildRunningSession({ breaks: Array.from({ length: 100 }, () => buildBreak()) })],
  ],
])('a punch is refused with %s', async (code, command, sessions) => {
  const context = await createContext('13:00', ...sessions);

  expect(await command(context)).toEqual({ isApplied: false, code });
});

describe('Clock Out', () => {
  test('ends an open break at the same instant', async () => {
    const context = await createContext('12:20', buildSessionOnBreak());

    await clockOut(context);

    const endAt = parseTuesdayTime('12:20');
    expect(await readEntities(context, 'Session')).toMatchObject([
      { state: 'review', endAt, clockOutAt: endAt, breaks: [{ endAt }] },
    ]);
  });

  test('is refused for a delayed tap that precedes the latest punch', async () => {
    const context = await createContext('13:00', buildSessionOnBreak());

    expect(await clockOut(context, parseTuesdayTime('11:00'))).toEqual({
      isApplied: false,
      code: 'outOfOrder',
    });
  });

  test('applies after the device’s clock was set back', async () => {
    const context = await createContext('11:00', buildSessionOnBreak());

    expect(await clockOut(context)).toMatchObject({
      session: { endAt: parseTuesdayTime('12:00') },
    });
  });

  test('of the later of two running sessions leaves the earlier in review', async () => {
    const context = await createContext(
      '17:00',
      buildRunningSession({ id: 'earlier' }),
      buildRunningSession({ id: 'later', startAt: parseTuesdayTime('10:00') }),
    );

    await clockOut(context);

    expect(await readEntities(context, 'Session')).toMatchObject([
      { id: 'earlier', state: 'review', endAt: parseTuesdayTime('10:00'), clockOutAt: null },
      { id: 'later', state: 'review', endAt: parseTuesdayTime('17:00') },
    ]);
  });
});

test('a forgotten session ends at the given time, without a clock-out punch', async () => {
  const context = await createContext('23:00', buildRunningSession());

  expect(await endForgottenSession(context, parseTuesdayTime('17:00'))).toMatchObject({
    session: { state: 'review', endAt: parseTuesdayTime('17:00'), clockOutAt: null },
  });
});

describe('correctRunningStart', () => {
  test('keeps the original punch', async () => {
    const context = await createContext('09:10', buildRunningSession());

    await correctRunningStart(context, '08:30');

    expect(await readEntities(context, 'Session')).toMatchObject([
      { startAt: parseTuesdayTime('08:30'), clockInAt: parseTuesdayTime('09:00') },
    ]);
  });

  test('reads an evening time after midnight as yesterday’s', async () => {
    const context = await createContext(
      '00:20',
      buildRunningSession({ startAt: parseTuesdayTime('00:10') }),
    );

    await correctRunningStart(context, '22:00');

    expect(await readEntities(context, 'Session')).toMatchObject([
      { startAt: parseInstant('2027-01-18 22:00') },
    ]);
  });

  test('returns to today after a mistyped time moved the start to yesterday', async () => {
    const context = await createContext('09:10', buildRunningSession());
    await correctRunningStart(context, '20:30');

    await correctRunningStart(context, '08:30');

    expect(await readEntities(context, 'Session')).toMatchObject([
      { startAt: parseTuesdayTime('08:30') },
    ]);
  });

  test.each([
    ['13:30', 'startInFuture'],
    ['12:10', 'startAfterBreak'],
  ])('refuses %s with %s', async (time, expectedCode) => {
    const context = await createContext('13:00', buildSessionOnBreak());

    expect(await correctRunningStart(context, time)).toBe(expectedCode);
  });
});

describe('changeRunningWorkplace', () => {
  test.each([
    ['links to the shift there', 'cafe', 'cafeShift'],
    ['removes the link where there is no shift', 'agency', null],
    ['keeps the link at the same workplace', WORKPLACE_ID, 'lateShift'],
  ])('%s', async (_description, workplaceId, shiftId) => {
    const context = await createTestContext({
      now: '2027-01-19 09:05',
      entities: {
        Shift: [
          buildShift({ id: 'lateShift', startAt: parseTuesdayTime('13:00') }),
          buildShift({ id: 'cafeShift', workplaceId: 'cafe' }),
        ],
        Session: [buildRunningSession({ shiftId: 'lateShift' })],
      },
    });

    await changeRunningWorkplace(context, workplaceId);

    expect(await readEntities(context, 'Session')).toMatchObject([{ workplaceId, shiftId }]);
  });
});

describe('resumeSession', () => {
  const endAt = parseTuesdayTime('10:00');
  const reviewSession = buildRunningSession({ state: 'review', endAt, clockOutAt: endAt });

  test('reverses the Clock Out', async () => {
    const context = await createContext('10:01', reviewSession);

    await resumeSession(context, 'session');

    expect(await readEntities(context, 'Session')).toEqual([buildRunningSession()]);
  });

  test.each([
    [
      'while another session runs',
      '12:00',
      [buildRunningSession({ id: 'other', startAt: parseTuesdayTime('11:00') })],
    ],
    ['after a later session', '18:00', [buildSession({ startAt: parseTuesdayTime('11:00') })]],
    ['over 12 hours after the Clock Out', '22:01', []],
  ])('is refused %s', async (_description, time, otherSessions) => {
    const context = await createContext(time, reviewSession, ...otherSessions);

    expect(await resumeSession(context, 'session')).toBe(false);
  });
});
