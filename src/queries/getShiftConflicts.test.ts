import { buildShift, parseInstant } from '../../test/builders/entities';
import { createTestContext } from '../../test/support/createTestContext';
import type { Shift } from '../domain/records/shift';
import { getShiftConflicts } from './getShiftConflicts';

/** The shifts that overlap a stored shift from 09:00 to 17:00. */
async function listOverlappingShifts(otherShift: Shift) {
  const editedShift = buildShift();
  const context = await createTestContext({ entities: { Shift: [editedShift, otherShift] } });
  return (await getShiftConflicts(context, editedShift)).overlappingShifts;
}

test('a shift that continues from the day before overlaps', async () => {
  const shift = buildShift({ date: '2027-01-18', endAt: parseInstant('2027-01-19 09:30') });
  expect(await listOverlappingShifts(shift)).toEqual([shift]);
});

test('a shift that starts at the end does not overlap', async () => {
  const shift = buildShift({
    startAt: parseInstant('2027-01-19 17:00'),
    endAt: parseInstant('2027-01-19 20:00'),
  });
  expect(await listOverlappingShifts(shift)).toEqual([]);
});

test('a skipped shift does not overlap', async () => {
  expect(await listOverlappingShifts(buildShift({ isSkipped: true }))).toEqual([]);
});
