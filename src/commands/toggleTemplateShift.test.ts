import {
  buildLeave,
  buildSession,
  buildShift,
  buildTemplate,
  parseInstant,
} from '../../test/builders/entities';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import { NO_FILTER } from '../domain/calendar/calendarFilter';
import type { EntitySet } from '../domain/records/recordTypes';
import { toggleTemplateShift } from './toggleTemplateShift';

const TEMPLATE = buildTemplate({ unpaidBreakMin: 30 });

async function toggleShift(entities: EntitySet, filter = NO_FILTER) {
  const context = await createTestContext({ entities: { Template: [TEMPLATE], ...entities } });
  const { error } = await toggleTemplateShift(context, {
    templateId: TEMPLATE.id,
    date: '2027-01-19',
    filter,
  });
  return { error, shifts: await readEntities(context, 'Shift') };
}

test('a new shift copies the template and the default reminder', async () => {
  const { shifts } = await toggleShift({});
  expect(shifts).toMatchObject([
    { startAt: parseInstant('2027-01-19 07:00'), unpaidBreakMin: 30, reminderMin: 60 },
  ]);
});

test("only the template's own shift is removed", async () => {
  const otherShift = buildShift();
  const { shifts } = await toggleShift({
    Shift: [buildShift({ templateId: TEMPLATE.id }), otherShift],
  });
  expect(shifts).toEqual([otherShift]);
});

test('a shift that continues from the previous date is not removed', async () => {
  const overnightShift = buildShift({
    date: '2027-01-18',
    endAt: parseInstant('2027-01-19 06:00'),
    templateId: TEMPLATE.id,
  });
  const { shifts } = await toggleShift({ Shift: [overnightShift] });
  expect(shifts.map(({ date }) => date)).toEqual(['2027-01-18', '2027-01-19']);
});

test('under a calendar filter, a hidden shift stays and the new one joins that calendar', async () => {
  const { shifts } = await toggleShift(
    { Shift: [buildShift({ templateId: TEMPLATE.id })] },
    { workplaceId: null, calendarId: 'on-call' },
  );
  expect(shifts.map(({ calendarId }) => calendarId)).toEqual([null, 'on-call']);
});

test('a worked shift is not removed', async () => {
  const shift = buildShift({ templateId: TEMPLATE.id });
  const result = await toggleShift({
    Shift: [shift],
    Session: [buildSession({ shiftId: shift.id })],
  });
  expect(result).toEqual({ error: 'alreadyWorked', shifts: [shift] });
});

test("a date with leave at the template's workplace is refused", async () => {
  expect(await toggleShift({ Leave: [buildLeave()] })).toEqual({ error: 'onLeave', shifts: [] });
});

test('a deleted template is refused', async () => {
  expect(await toggleShift({ Template: [] })).toEqual({ error: 'templateMissing', shifts: [] });
});
