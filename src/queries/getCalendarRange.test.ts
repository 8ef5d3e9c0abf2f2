import {
  buildLeave,
  buildPayPolicy,
  buildPremium,
  buildSession,
  buildShift,
  buildWorkplace,
  parseInstant,
} from '../../test/builders/entities';
import { createTestContext } from '../../test/support/createTestContext';
import { listSummaryEntries } from '../domain/calendar/calendarDay';
import { NO_FILTER } from '../domain/calendar/calendarFilter';
import { getPage, getPageIndex, type CalendarView } from '../domain/calendar/calendarPages';
import { layOutSegments } from '../domain/calendar/layOutSegments';
import type { EntitySet } from '../domain/records/recordTypes';
import { getCalendarRange } from './getCalendarRange';

function buildTimes(start: string, end: string) {
  return { startAt: parseInstant(`2027-01-${start}`), endAt: parseInstant(`2027-01-${end}`) };
}

function createContext(entities: EntitySet, timezone = 'UTC') {
  const policy = buildPayPolicy({ dailyOTThresholdMin: 480 });
  return createTestContext({
    timezone,
    entities: { Workplace: [buildWorkplace()], PayPolicy: [policy], ...entities },
  });
}

async function loadPage(
  entities: EntitySet,
  {
    view = 'month' as CalendarView,
    date = '2027-01-19',
    filter = NO_FILTER,
    timezone = 'UTC',
  } = {},
) {
  const page = getPage(view, getPageIndex(view, date, 1), 1);
  const { days, totals } = await getCalendarRange(await createContext(entities, timezone), {
    ...page,
    filter,
  });
  function getDay(dayDate: string) {
    const day = days.find((candidate) => candidate.date === dayDate);
    if (!day) throw new RangeError(`dayDate "${dayDate}" is not on the page`);
    return day;
  }
  return { days, totals, getDay };
}

test('a month page covers whole weeks', async () => {
  const { days } = await loadPage({}, { date: '2027-05-10' });
  expect([days.length, days[0]?.date, days.at(-1)?.date]).toEqual([42, '2027-04-26', '2027-06-06']);
});

test('the week after a clock change starts on Monday at 00:00', async () => {
  const timezone = 'America/New_York';
  const pageIndex = getPageIndex('week', '2026-10-26', 1) + 1;
  const shift = buildShift({
    date: '2026-11-02',
    timezone,
    startAt: Date.parse('2026-11-02T05:00Z'),
  });

  const { days } = await getCalendarRange(await createContext({ Shift: [shift] }, timezone), {
    ...getPage('week', pageIndex, 1),
    filter: NO_FILTER,
  });

  expect(days[0]).toMatchObject({
    date: '2026-11-02',
    segments: [{ startMin: 0, isContinuation: false }],
  });
});

test('a week page follows a week start of Sunday', () => {
  expect(getPage('week', getPageIndex('week', '2027-01-17', 7), 7).range).toEqual({
    fromDate: '2027-01-17',
    toDate: '2027-01-23',
  });
});

test('the totals leave out the days of neighbouring months', async () => {
  const { totals } = await loadPage({ Shift: [buildShift({ date: '2026-12-31' }), buildShift()] });
  expect(totals.scheduledMin).toBe(480);
});

test('an overnight shift continues into the next day', async () => {
  const { getDay } = await loadPage({ Shift: [buildShift(buildTimes('19 22:00', '20 06:00'))] });
  expect(getDay('2027-01-20')).toMatchObject({
    entries: [],
    segments: [{ startMin: 0, endMin: 360, isContinuation: true }],
  });
});

test('a shift that ends at midnight does not continue', async () => {
  const { getDay } = await loadPage({ Shift: [buildShift(buildTimes('19 16:00', '20 00:00'))] });
  expect(getDay('2027-01-20').segments).toEqual([]);
});

test('a session on the last day of a page has all of its minutes', async () => {
  const { getDay } = await loadPage(
    { Session: [buildSession(buildTimes('24 20:00', '25 06:00'))] },
    { view: 'week' },
  );
  expect(getDay('2027-01-24').entries).toMatchObject([
    { minutes: { paidMin: 600, overtimeMin: 120 } },
  ]);
});

test("a session clocked in before midnight is listed on its shift's day", async () => {
  const shift = buildShift(buildTimes('19 00:00', '19 08:00'));
  const session = buildSession({ ...buildTimes('18 23:55', '19 08:00'), shiftId: shift.id });
  const { getDay } = await loadPage({ Shift: [shift], Session: [session] });
  expect(getDay('2027-01-19').entries).toMatchObject([{ kind: 'worked' }, { status: 'worked' }]);
});

test('a running session extends to now and adds nothing to the totals', async () => {
  const session = buildSession({
    state: 'running',
    startAt: parseInstant('2027-01-19 07:00'),
    endAt: null,
  });
  const { getDay, totals } = await loadPage({ Session: [session] });
  expect(getDay('2027-01-19').segments).toMatchObject([{ startMin: 420, endMin: 540 }]);
  expect(totals.paidMin).toBe(0);
});

test("a shift is listed on its date in the device's zone", async () => {
  const shift = buildShift({ timezone: 'Pacific/Auckland' });
  const { getDay } = await loadPage({ Shift: [shift] }, { timezone: 'America/Toronto' });
  expect(getDay('2027-01-18').entries).toMatchObject([{ id: shift.id }]);
});

test('leave replaces the shifts of its workplace only', async () => {
  const shifts = [
    buildShift(),
    buildShift({ ...buildTimes('19 18:00', '19 20:00'), workplaceId: 'other' }),
  ];
  const { getDay } = await loadPage({ Shift: shifts, Leave: [buildLeave()] });
  expect(getDay('2027-01-19').entries).toMatchObject([{ status: 'onLeave' }, { status: 'open' }]);
});

test("a calendar filter keeps that calendar's shifts and their sessions", async () => {
  const shift = buildShift({ calendarId: 'on-call' });
  const session = buildSession({ shiftId: shift.id });
  const { getDay } = await loadPage(
    {
      Shift: [shift, buildShift()],
      Session: [session, buildSession(buildTimes('19 18:00', '19 20:00'))],
    },
    { filter: { workplaceId: null, calendarId: 'on-call' } },
  );
  expect(getDay('2027-01-19').entries.map(({ id }) => id)).toEqual([shift.id, session.id]);
});

test('overlapping shifts get lanes, and a later shift gets the whole column', async () => {
  const shifts = [
    buildShift(buildTimes('19 07:00', '19 15:00')),
    buildShift(buildTimes('19 09:00', '19 14:00')),
    buildShift(buildTimes('19 15:00', '19 20:00')),
  ];
  const { getDay } = await loadPage({ Shift: shifts });
  expect(layOutSegments(getDay('2027-01-19').segments)).toMatchObject([
    { laneIndex: 0, laneCount: 2 },
    { laneIndex: 1, laneCount: 2 },
    { laneIndex: 0, laneCount: 1 },
  ]);
});

test('both halves of a double shift that was clocked as one session are worked', async () => {
  const early = buildShift(buildTimes('19 07:00', '19 15:00'));
  const late = buildShift(buildTimes('19 15:00', '19 23:00'));
  const session = buildSession({ ...buildTimes('19 07:00', '19 23:00'), shiftId: early.id });
  const { getDay } = await loadPage({ Shift: [early, late], Session: [session] });
  expect(getDay('2027-01-19').entries.filter(({ kind }) => kind === 'planned')).toMatchObject([
    { status: 'worked' },
    { status: 'worked' },
  ]);
});

describe('a shift with two sessions', () => {
  const shift = buildShift(buildTimes('19 07:00', '20 08:00'));
  const sessions = [buildTimes('19 07:00', '20 07:00'), buildTimes('20 07:00', '20 08:00')].map(
    (times) => buildSession({ ...times, shiftId: shift.id }),
  );

  test('is summarised as one entry with their total', async () => {
    const { getDay } = await loadPage({ Shift: [shift], Session: sessions });
    expect(listSummaryEntries(getDay('2027-01-19'))).toMatchObject([
      { kind: 'worked', minutes: { paidMin: 1500, overtimeMin: 1020 } },
    ]);
  });

  test('keeps one lane on its second day', async () => {
    const { getDay } = await loadPage({ Shift: [shift], Session: sessions });
    expect(layOutSegments(getDay('2027-01-20').segments)).toMatchObject([{ laneCount: 1 }]);
  });
});

test('a holiday comes from the policy in force on its date', async () => {
  const premium = buildPremium({ kind: 'dates', dates: ['2027-01-01', '2027-01-26'] });
  const { days } = await loadPage({
    PayPolicy: [
      buildPayPolicy(),
      buildPayPolicy({ effectiveFrom: '2027-01-10', premiums: [premium] }),
    ],
  });
  expect(days.flatMap(({ holidays }) => holidays)).toMatchObject([{ date: '2027-01-26', premium }]);
});
