import { generateRotation } from '../../src/commands/generateRotation';
import type { Rotation } from '../../src/domain/records/rotation';
import type { Shift } from '../../src/domain/records/shift';
import type { GenerationRequest } from '../../src/queries/getGenerationPlan';
import type { AppContext } from '../../src/services/services';
import { buildWeeklyRotation } from '../builders/roster';
import { readEntities } from './createTestContext';

export function generateWeeklyRotation(
  context: AppContext,
  overrides: Partial<Rotation> = {},
  options: Partial<Omit<GenerationRequest, 'rotation'>> = {},
) {
  const { name, lastGeneratedDate, ...rotation } = buildWeeklyRotation(overrides);
  return generateRotation(context, {
    name,
    rotation,
    newTemplates: [],
    includesPast: false,
    ...options,
  });
}

/** Earliest first. */
export async function readShifts(context: AppContext): Promise<Shift[]> {
  return (await readEntities(context, 'Shift')).sort((a, b) => a.startAt - b.startAt);
}

export async function readShiftDates(context: AppContext): Promise<string[]> {
  return (await readShifts(context)).map(({ date }) => date);
}

export async function readShiftOn(context: AppContext, date: string): Promise<Shift> {
  const shift = (await readShifts(context)).find((candidate) => candidate.date === date);
  if (!shift) throw new Error(`no shift has date ${date}`);
  return shift;
}
