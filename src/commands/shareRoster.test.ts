import ICAL from 'ical.js';
import {
  buildCalendarGroup,
  buildLeave,
  buildPayPolicy,
  buildShift,
  buildTemplate,
  buildWorkplace,
  parseInstant,
} from '../../test/builders/entities';
import { createTestContext } from '../../test/support/createTestContext';
import { NO_FILTER } from '../domain/calendar/calendarFilter';
import type { EntitySet } from '../domain/records/recordTypes';
import { toShiftRange } from '../domain/time/zonedTime';
import type { ShareParams } from '../queries/getSharedShifts';
import { shareCalendarFile } from './shareRoster';

const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31' };

async function shareShifts(
  entities: EntitySet,
  { timezone, ...params }: Partial<ShareParams> & { timezone?: string } = {},
) {
  const context = await createTestContext({
    timezone,
    entities: { Workplace: [buildWorkplace()], ...entities },
  });
  await shareCalendarFile(context, {
    range: JANUARY,
    filter: NO_FILTER,
    includesNotes: false,
    ...params,
  });
  const [file] = context.files.sharedFiles;
  // A round trip through UTF-8 corrupts an emoji that line folding has split.
  const text = Buffer.from(file.content).toString();
  const events = ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component));
  return {
    file,
    text,
    events,
    dates: events.map((event) => event.startDate.toString().slice(0, 10)),
  };
}

test('the file is named after its range', async () => {
  expect((await shareShifts({ Shift: [buildShift()] })).file).toMatchObject({
    name: 'shifts-2027-01-01-to-2027-01-31.ics',
    mimeType: 'text/calendar',
  });
});

test('a Friday shift from 22:00 to 01:30 ends on Saturday', async () => {
  const date = '2027-01-22';
  const { events } = await shareShifts({
    Shift: [buildShift({ date, ...toShiftRange(date, '22:00', '01:30', 'UTC') })],
  });
  expect(events[0].endDate.toString()).toBe('2027-01-23T01:30:00Z');
});

test('times are in UTC, with no TZID', async () => {
  const [date, timezone] = ['2027-05-06', 'Europe/Vienna'];
  const { text } = await shareShifts(
    { Shift: [buildShift({ date, timezone, ...toShiftRange(date, '18:00', '22:00', timezone) })] },
    { timezone, range: { fromDate: date, toDate: date } },
  );
  expect(text).toContain('DTSTART:20270506T160000Z');
  expect(text).not.toContain('TZID');
});

test('each shift keeps one unique UID in every file', async () => {
  const entities = { Shift: [buildShift(), buildShift({ date: '2027-02-02' })] };
  const [januaryId, februaryId] = entities.Shift.map(({ id }) => `${id}@shift-planner`);
  const first = await shareShifts(entities);
  const second = await shareShifts(entities, { range: { ...JANUARY, toDate: '2027-02-28' } });
  expect(first.events.map(({ uid }) => uid)).toEqual([januaryId]);
  expect(second.events.map(({ uid }) => uid)).toEqual([januaryId, februaryId]);
});

test('names with commas, newlines and emoji are read back unchanged', async () => {
  const template = buildTemplate({ name: 'Night, late; A\\B\nEND:VEVENT' });
  const { events } = await shareShifts({
    Workplace: [buildWorkplace({ name: `Café ${'🏥'.repeat(17)}` })],
    Template: [template],
    Shift: [buildShift({ templateId: template.id })],
  });
  expect(events.map(({ summary }) => summary)).toEqual([
    `Night, late; A\\B\nEND:VEVENT · Café ${'🏥'.repeat(17)}`,
  ]);
});

test('a chosen note is read back unchanged', async () => {
  const note = `Ward 4, bed 2\n${'👩‍⚕️'.repeat(30)}`;
  const { events } = await shareShifts({ Shift: [buildShift({ note })] }, { includesNotes: true });
  expect(events[0].description).toBe(note);
});

test('by default an event has no note and no pay', async () => {
  const { events } = await shareShifts({
    PayPolicy: [buildPayPolicy()],
    Shift: [buildShift({ note: 'Private' })],
  });
  const propertyNames = events[0].component.getAllProperties().map(({ name }) => name);
  expect(propertyNames).toEqual(['uid', 'sequence', 'dtstamp', 'dtstart', 'dtend', 'summary']);
});

test('a skipped shift is left out', async () => {
  const { dates } = await shareShifts({
    Shift: [buildShift({ isSkipped: true }), buildShift({ date: '2027-01-20' })],
  });
  expect(dates).toEqual(['2027-01-20']);
});

test('a shift replaced by leave is left out', async () => {
  const { dates } = await shareShifts({
    Shift: [buildShift(), buildShift({ date: '2027-01-20' })],
    Leave: [buildLeave()],
  });
  expect(dates).toEqual(['2027-01-20']);
});

test('a shift that starts before the range is left out', async () => {
  const { dates } = await shareShifts({
    Shift: [
      buildShift({ date: '2026-12-31', endAt: parseInstant('2027-01-01 06:00') }),
      buildShift({ date: '2027-01-31' }),
    ],
  });
  expect(dates).toEqual(['2027-01-31']);
});

test('a calendar filter keeps only the shifts of that calendar', async () => {
  const calendar = buildCalendarGroup();
  const { dates } = await shareShifts(
    {
      CalendarGroup: [calendar],
      Shift: [buildShift(), buildShift({ date: '2027-01-20', calendarId: calendar.id })],
    },
    { filter: { ...NO_FILTER, calendarId: calendar.id } },
  );
  expect(dates).toEqual(['2027-01-20']);
});
