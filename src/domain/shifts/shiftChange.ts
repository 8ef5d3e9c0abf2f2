import type { Shift } from '../records/shift';

/** What a command did to the roster, which Undo reverses. */
export interface ShiftChange {
  addedShifts: Shift[];
  removedShifts: Shift[];
}

/** The net result of `changes`: a shift that was added and then removed counts as neither. */
export function countShiftChanges(changes: readonly ShiftChange[]) {
  const addedIds = new Set(changes.flatMap(({ addedShifts }) => addedShifts.map(({ id }) => id)));
  const removedShifts = changes.flatMap((change) => change.removedShifts);
  const cancelledCount = removedShifts.filter(({ id }) => addedIds.has(id)).length;
  return {
    addedCount: addedIds.size - cancelledCount,
    removedCount: removedShifts.length - cancelledCount,
  };
}
