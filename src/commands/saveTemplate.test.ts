import {
  buildCalendarGroup,
  buildShift,
  buildWorkplace,
  parseInstant,
} from '../../test/builders/entities';
import { buildWeeklyRotation, createRosterContext, DAY } from '../../test/builders/roster';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import { readShifts } from '../../test/support/roster';
import type { Shift } from '../domain/records/shift';
import { createTemplateShift } from '../domain/roster/templateShift';
import { addStarterTemplates } from './addStarterTemplates';
import { deleteCalendarGroup } from './deleteCalendarGroup';
import { removeTemplate } from './removeTemplate';
import { saveTemplate } from './saveTemplate';

const LONGER_DAY = { ...DAY, endTime: '16:00' };

function buildDayShift(date: string, overrides: Partial<Shift> = {}): Shift {
  const fields = { id: date, date, timezone: 'UTC', reminderMin: null };
  return { ...createTemplateShift(DAY, fields), ...overrides };
}

function createContextWith(shift: Shift) {
  return createRosterContext({ entities: { Shift: [shift] } });
}

describe('saveTemplate', () => {
  test('new times are not saved until the user has decided about future shifts', async () => {
    const context = await createContextWith(buildDayShift('2027-01-19'));
    const result = await saveTemplate(context, { template: LONGER_DAY });
    expect(result).toEqual({ status: 'needsChoice', shiftCount: 1 });
    expect(await readEntities(context, 'Template')).toContainEqual(DAY);
  });

  test('a new name asks nothing', async () => {
    const context = await createContextWith(buildDayShift('2027-01-19'));
    const result = await saveTemplate(context, { template: { ...DAY, name: 'Early' } });
    expect(result).toEqual({ status: 'saved' });
  });

  test.each([
    ['update', '2027-01-19 16:00'],
    ['keep', '2027-01-19 15:00'],
  ] as const)('with %s, a future shift ends at %s', async (futureShifts, expected) => {
    const context = await createContextWith(buildDayShift('2027-01-19'));
    await saveTemplate(context, { template: LONGER_DAY, futureShifts });
    expect(await readShifts(context)).toMatchObject([{ endAt: parseInstant(expected) }]);
  });

  test.each([
    ['past', buildDayShift('2027-01-17')],
    ['edited', buildDayShift('2027-01-19', { editedAfterGenerate: true })],
    ['created with its own break', buildDayShift('2027-01-19', { unpaidBreakMin: 20 })],
  ])('an update leaves a shift that is %s', async (_, shift) => {
    const context = await createContextWith(shift);
    await saveTemplate(context, { template: LONGER_DAY, futureShifts: 'update' });
    expect(await readShifts(context)).toEqual([shift]);
  });

  test('a break as long as the shift is refused', async () => {
    const context = await createRosterContext();
    const result = await saveTemplate(context, { template: { ...DAY, unpaidBreakMin: 480 } });
    expect(result).toEqual({ status: 'breakTooLong' });
  });
});

describe('removeTemplate', () => {
  test('an unused template is deleted', async () => {
    const context = await createRosterContext();
    await removeTemplate(context, DAY.id);
    expect(await readEntities(context, 'Template')).toMatchObject([{ name: 'Night' }]);
  });

  test.each([
    ['a shift', { Shift: [buildDayShift('2020-01-01')] }],
    ['a rotation', { Rotation: [buildWeeklyRotation()] }],
  ])('a template that %s uses is archived', async (_, entities) => {
    const context = await createRosterContext({ entities });
    await removeTemplate(context, DAY.id);
    expect(await readEntities(context, 'Template')).toContainEqual({ ...DAY, archived: true });
  });
});

test('the starter templates are added once', async () => {
  const context = await createTestContext();
  await addStarterTemplates(context);
  await addStarterTemplates(context);
  const names = (await readEntities(context, 'Template')).map(({ name }) => name);
  expect(names).toEqual(['Day', 'Evening', 'Night']);
});

test('the starter templates are added when the only templates belong to an archived workplace', async () => {
  const context = await createRosterContext({
    entities: { Workplace: [buildWorkplace({ archived: true })] },
  });
  const names = (await addStarterTemplates(context)).map(({ name }) => name);
  expect(names).toEqual(['Day', 'Evening', 'Night']);
});

test('deleting a calendar keeps its shifts', async () => {
  const [group, shift] = [
    buildCalendarGroup({ id: 'on-call' }),
    buildShift({ calendarId: 'on-call' }),
  ];
  const context = await createTestContext({ entities: { CalendarGroup: [group], Shift: [shift] } });
  await deleteCalendarGroup(context, group.id);
  expect(await readEntities(context, 'CalendarGroup')).toEqual([]);
  expect(await readShifts(context)).toEqual([shift]);
});
