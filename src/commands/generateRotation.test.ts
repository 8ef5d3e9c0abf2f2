import {
  buildSettings,
  buildShift,
  buildTemplate,
  parseInstant,
  WORKPLACE_ID,
} from '../../test/builders/entities';
import { createRosterContext, DAY, NIGHT } from '../../test/builders/roster';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import {
  createGeneratedWeek,
  createUsedWeek,
  FIRST_WEEK_DATES,
  generateWeeklyRotation,
  readShiftDates,
  readShiftOn,
  readShifts,
} from '../../test/support/roster';
import { deleteShift } from './deleteShift';
import { restoreEntities } from './restoreEntities';

describe('generating', () => {
  test('a rotation without an end covers 12 months', async () => {
    const context = await createRosterContext();
    const result = await generateWeeklyRotation(context);
    expect(result).toEqual({ isValid: true, savedCount: 210, deletedCount: 0 });
    expect((await readShiftDates(context)).at(-1)).toBe('2028-01-18');
  });

  test('count is a number of whole cycles', async () => {
    const context = await createRosterContext();
    await generateWeeklyRotation(context, { count: 12 });
    expect(await readShifts(context)).toHaveLength(48);
  });

  test('the end date is inclusive', async () => {
    const context = await createRosterContext();
    await generateWeeklyRotation(context, { endDate: '2027-01-20' });
    expect(await readShiftDates(context)).toEqual(['2027-01-18', '2027-01-19', '2027-01-20']);
  });

  test('a past anchor creates no shift before today', async () => {
    const context = await createRosterContext({ now: '2027-01-20 06:00' });
    await generateWeeklyRotation(context, { count: 1 });
    expect(await readShiftDates(context)).toEqual(['2027-01-20', '2027-01-21']);
  });

  test('includesPast reaches back at most 12 months', async () => {
    const context = await createRosterContext();
    await generateWeeklyRotation(context, { anchorDate: '2020-01-06' }, { includesPast: true });
    expect((await readShiftDates(context))[0]).toBe('2026-01-19');
  });

  test('an anchor more than 12 months ahead creates no shift yet', async () => {
    const context = await createRosterContext();
    const result = await generateWeeklyRotation(context, { anchorDate: '2029-01-01' });
    expect(result).toEqual({ isValid: true, savedCount: 0, deletedCount: 0 });
  });

  test('a date that already has a shift of the same template gets no second one', async () => {
    const existing = buildShift({ date: '2027-01-19', templateId: DAY.id });
    const context = await createRosterContext({ entities: { Shift: [existing] } });
    await generateWeeklyRotation(context, { count: 1 });
    expect(await readShiftDates(context)).toEqual(FIRST_WEEK_DATES);
  });

  test('a shift copies the default reminder and the rotation’s calendar', async () => {
    const context = await createRosterContext({
      entities: { Settings: [buildSettings({ defaultReminderMin: 45 })] },
    });
    await generateWeeklyRotation(context, { count: 1, calendarId: 'on-call' });
    expect(await readShiftOn(context, '2027-01-19')).toMatchObject({
      reminderMin: 45,
      calendarId: 'on-call',
      workplaceId: WORKPLACE_ID,
    });
  });

  test('two devices generate the same ids', async () => {
    const [phone, tablet] = [await createRosterContext(), await createRosterContext()];
    await generateWeeklyRotation(phone, { count: 1 });
    await generateWeeklyRotation(tablet, { count: 1 });
    expect((await readShiftOn(tablet, '2027-01-19')).id).toBe(
      (await readShiftOn(phone, '2027-01-19')).id,
    );
  });

  test('new templates get the first workplace on an empty install', async () => {
    const context = await createTestContext();
    await generateWeeklyRotation(context, { count: 1 }, { newTemplates: [DAY, NIGHT] });
    const [workplace] = await readEntities(context, 'Workplace');
    expect(workplace?.name).toBe('My workplace');
    expect((await readShiftOn(context, '2027-01-20')).workplaceId).toBe(workplace?.id);
  });

  test.each([
    ['noShifts', { days: [null, null] }],
    ['endsBeforeStart', { endDate: '2027-01-17' }],
  ])('%s is refused and stores nothing', async (code, overrides) => {
    const context = await createRosterContext();
    expect(await generateWeeklyRotation(context, overrides)).toEqual({ isValid: false, code });
    expect(await readEntities(context, 'Rotation')).toEqual([]);
  });
});

describe('local times', () => {
  async function generateDaily(template: typeof DAY, timezone: string) {
    const context = await createRosterContext({ timezone, entities: { Template: [template] } });
    await generateWeeklyRotation(context, { days: [template.id], timezone });
    return context;
  }

  test.each([
    ['2027-03-27', '2027-03-27 06:00'],
    ['2027-03-28', '2027-03-28 05:00'],
    ['2027-10-31', '2027-10-31 06:00'],
  ])('07:00 in Berlin on %s is %s UTC', async (date, expected) => {
    const context = await generateDaily(DAY, 'Europe/Berlin');
    expect((await readShiftOn(context, date)).startAt).toBe(parseInstant(expected));
  });

  test('a night across the spring clock change keeps both local times', async () => {
    const context = await generateDaily(NIGHT, 'America/New_York');
    expect(await readShiftOn(context, '2027-03-13')).toMatchObject({
      startAt: parseInstant('2027-03-14 03:00'),
      endAt: parseInstant('2027-03-14 10:00'),
    });
  });

  test('a 24-hour shift across the autumn clock change lasts 25 hours', async () => {
    const context = await generateDaily(buildTemplate({ endTime: '07:00' }), 'Europe/Berlin');
    expect(await readShiftOn(context, '2027-10-30')).toMatchObject({
      startAt: parseInstant('2027-10-30 05:00'),
      endAt: parseInstant('2027-10-31 06:00'),
    });
  });

  test('a shift whose start is skipped past its end keeps its length', async () => {
    const template = buildTemplate({ startTime: '02:30', endTime: '03:15' });
    const context = await generateDaily(template, 'Europe/Berlin');
    expect(await readShiftOn(context, '2027-03-28')).toMatchObject({
      startAt: parseInstant('2027-03-28 01:30'),
      endAt: parseInstant('2027-03-28 02:15'),
    });
  });
});

describe('generating again', () => {
  test('an unedited cycle changes nothing', async () => {
    const context = await createGeneratedWeek();
    const result = await generateWeeklyRotation(context, { count: 1 });
    expect(result).toEqual({ isValid: true, savedCount: 0, deletedCount: 0 });
  });

  test('an edited cycle replaces and removes future shifts', async () => {
    const context = await createGeneratedWeek();
    await generateWeeklyRotation(context, { count: 1, days: [NIGHT.id, null, null, null, DAY.id] });
    expect(await readShifts(context)).toMatchObject([
      { date: '2027-01-18', templateId: NIGHT.id },
      { date: '2027-01-22', templateId: DAY.id },
    ]);
  });

  test('an edited cycle leaves started, edited and worked shifts', async () => {
    const context = await createUsedWeek();
    await generateWeeklyRotation(context, { count: 1, days: [NIGHT.id, NIGHT.id, DAY.id, DAY.id] });
    const templateIds = (await readShifts(context)).map(({ templateId }) => templateId);
    expect(templateIds).toEqual([DAY.id, DAY.id, NIGHT.id, DAY.id]);
  });

  test('a deleted shift stays deleted', async () => {
    const context = await createGeneratedWeek();
    await deleteShift(context, (await readShiftOn(context, '2027-01-19')).id);
    await generateWeeklyRotation(context, { count: 2 });
    expect(await readShiftDates(context)).not.toContain('2027-01-19');
  });

  test('a shift that was moved out of the range stays where it is', async () => {
    const context = await createGeneratedWeek();
    const { id, rotationId } = await readShiftOn(context, '2027-01-19');
    const moved = buildShift({ id, rotationId, date: '2027-06-01', editedAfterGenerate: true });
    await restoreEntities(context, { Shift: [moved] });
    await generateWeeklyRotation(context, { count: 1, days: [null, NIGHT.id] });
    expect(await readShiftDates(context)).toEqual(['2027-06-01']);
  });
});
