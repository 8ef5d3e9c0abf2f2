import { deriveGeneratedShiftId } from '../records/derivedIds';
import type { Rotation } from '../records/rotation';
import type { Shift } from '../records/shift';
import type { Template } from '../records/template';
import { findById } from '../referenceData';
import type { DateRange } from '../time/localDate';
import { getTemplateIdOn, listWorkDays } from './rotationCycle';
import { createTemplateShift, hasSameFields } from './templateShift';

/** The shifts that `rotation` yields in `range`, whatever is stored. A missing template is off. */
export function listRotationShifts(
  rotation: Omit<Rotation, 'name' | 'lastGeneratedDate'>,
  range: DateRange,
  templates: readonly Template[],
  reminderMin: number | null,
): Shift[] {
  return listWorkDays(rotation, range).flatMap(({ date, templateId }) => {
    const template = findById(templates, templateId);
    if (!template) return [];
    return createTemplateShift(template, {
      id: deriveGeneratedShiftId(rotation.id, date),
      date,
      timezone: rotation.timezone,
      rotationId: rotation.id,
      calendarId: rotation.calendarId,
      reminderMin,
    });
  });
}

/** True when an earlier generation of `stored` covered `shift`: if it is absent, it was deleted. */
export function wasGenerated(shift: Shift, stored: Rotation): boolean {
  return (
    stored.lastGeneratedDate !== null &&
    shift.date <= stored.lastGeneratedDate &&
    getTemplateIdOn(stored, shift.date) === shift.templateId
  );
}

interface GenerationInput {
  /** From `listRotationShifts`. */
  candidates: readonly Shift[];
  /** Every stored shift that has the id or the date of a candidate. */
  storedShifts: readonly Shift[];
  /** The stored shifts that this generation may change or delete. */
  replaceableShifts: readonly Shift[];
  /** Asked of a candidate that is not stored. */
  wasDeleted: (candidate: Shift) => boolean;
}

export interface GenerationPlan {
  /** The new shifts and the changed ones. */
  shiftsToSave: Shift[];
  shiftIdsToDelete: string[];
  /** Candidates left out as duplicates, or because the user edited, worked or deleted them. */
  skippedCount: number;
}

/** A date gets at most one generated shift of each template. */
export function getDuplicateKey({ templateId, date }: Shift): string {
  return `${date}/${templateId ?? ''}`;
}

export function planGeneration(input: GenerationInput): GenerationPlan {
  const replaceableById = new Map(input.replaceableShifts.map((shift) => [shift.id, shift]));
  const keptShifts = input.storedShifts.filter(({ id }) => !replaceableById.has(id));
  const keptIds = new Set(keptShifts.map(({ id }) => id));
  const keptDuplicateKeys = new Set(keptShifts.map(getDuplicateKey));

  const accepted = input.candidates.filter(
    (candidate) =>
      !keptIds.has(candidate.id) &&
      !keptDuplicateKeys.has(getDuplicateKey(candidate)) &&
      (replaceableById.has(candidate.id) || !input.wasDeleted(candidate)),
  );
  const acceptedIds = new Set(accepted.map(({ id }) => id));

  return {
    shiftsToSave: accepted.flatMap((candidate) => {
      const stored = replaceableById.get(candidate.id);
      if (!stored) return candidate;
      const replacement = { ...candidate, reminderMin: stored.reminderMin, note: stored.note };
      return hasSameFields(stored, replacement) ? [] : replacement;
    }),
    shiftIdsToDelete: [...replaceableById.keys()].filter((id) => !acceptedIds.has(id)),
    skippedCount: input.candidates.length - accepted.length,
  };
}
