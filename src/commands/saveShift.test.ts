import {
  buildShift,
  buildWorkplace,
  parseInstant,
  WORKPLACE_ID,
} from '../../test/builders/entities';
import { createTestContext, readEntities } from '../../test/support/createTestContext';
import type { Shift } from '../domain/records/shift';
import { toShiftDraft, type ShiftDraft } from '../domain/shifts/shiftDraft';
import { saveShift } from './saveShift';

async function saveNewShift(changes: Partial<ShiftDraft>, timezone = 'UTC') {
  const context = await createTestContext({ timezone });
  const draft = { ...toShiftDraft(buildShift(), 'UTC'), workplaceId: null, ...changes };
  const { error } = await saveShift(context, { id: null, draft });
  return { context, error, shifts: await readEntities(context, 'Shift') };
}

async function editShift(shift: Shift, changes: Partial<ShiftDraft>, timezone = shift.timezone) {
  const context = await createTestContext({
    timezone,
    entities: { Workplace: [buildWorkplace()], Shift: [shift] },
  });
  await saveShift(context, {
    id: shift.id,
    draft: { ...toShiftDraft(shift, timezone), ...changes },
  });
  return (await readEntities(context, 'Shift'))[0];
}

test('the first shift creates "My workplace"', async () => {
  const { context, shifts } = await saveNewShift({});
  expect(await readEntities(context, 'Workplace')).toMatchObject([
    { id: shifts[0]?.workplaceId, name: 'My workplace' },
  ]);
});

test.each([
  ['06:00', '2027-01-20 06:00'],
  ['22:00', '2027-01-20 22:00'],
])('an end of %s after a 22:00 start is on the next day', async (endTime, expectedEnd) => {
  const { shifts } = await saveNewShift({ startTime: '22:00', endTime });
  expect(shifts).toMatchObject([{ date: '2027-01-19', endAt: parseInstant(expectedEnd) }]);
});

test('a break as long as the shift is refused', async () => {
  expect(await saveNewShift({ unpaidBreakMin: 480 })).toMatchObject({
    error: 'breakTooLong',
    shifts: [],
  });
});

test('a shift that a clock change skips is refused', async () => {
  const times = { date: '2027-03-28', startTime: '02:30', endTime: '03:15' };
  expect(await saveNewShift(times, 'Europe/Berlin')).toMatchObject({
    error: 'skippedByClockChange',
    shifts: [],
  });
});

test('a change to a generated shift sets editedAfterGenerate', async () => {
  const shift = await editShift(buildShift({ rotationId: 'rotation' }), { endTime: '18:00' });
  expect(shift).toMatchObject({ rotationId: 'rotation', editedAfterGenerate: true });
});

test('saving a generated shift unchanged leaves editedAfterGenerate unset', async () => {
  const shift = await editShift(buildShift({ rotationId: 'rotation' }), {});
  expect(shift?.editedAfterGenerate).toBe(false);
});

test('editing the note in another time zone keeps the date, times and zone', async () => {
  const stored = buildShift({ timezone: 'Pacific/Auckland' });
  const shift = await editShift(stored, { note: 'Ward 4' }, 'America/Toronto');
  expect(shift).toEqual({ ...stored, note: 'Ward 4', editedAfterGenerate: true });
});

test('editing the start keeps an end in the second occurrence of a repeated hour', async () => {
  const stored = buildShift({
    date: '2026-10-31',
    timezone: 'America/New_York',
    startAt: Date.parse('2026-11-01T00:00Z'),
    endAt: Date.parse('2026-11-01T06:30Z'),
  });
  const shift = await editShift(stored, { startTime: '21:00' });
  expect(shift?.endAt).toBe(Date.parse('2026-11-01T06:30Z'));
});

test('a shift that was deleted during the edit is stored again', async () => {
  const context = await createTestContext({ entities: { Workplace: [buildWorkplace()] } });
  await saveShift(context, { id: 'deleted', draft: toShiftDraft(buildShift(), 'UTC') });
  expect(await readEntities(context, 'Shift')).toMatchObject([
    { id: 'deleted', workplaceId: WORKPLACE_ID },
  ]);
});
