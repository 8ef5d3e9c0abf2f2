import { generateRotation } from '../../src/commands/generateRotation';
import { restoreEntities } from '../../src/commands/restoreEntities';
import type { Rotation } from '../../src/domain/records/rotation';
import type { Shift } from '../../src/domain/records/shift';
import type { GenerationRequest } from '../../src/queries/getGenerationPlan';
import type { AppContext } from '../../src/services/services';
import { buildSession, parseInstant } from '../builders/entities';
import { buildWeeklyRotation, createRosterContext } from '../builders/roster';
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

/** The dates of the shifts that `createGeneratedWeek` stores. */
export const FIRST_WEEK_DATES = ['2027-01-18', '2027-01-19', '2027-01-20', '2027-01-21'];

export async function createGeneratedWeek() {
  const context = await createRosterContext();
  await generateWeeklyRotation(context, { count: 1 });
  return context;
}

/** Monday's shift has started, Tuesday's is edited, Wednesday's is worked. */
export async function createUsedWeek() {
  const context = await createGeneratedWeek();
  await restoreEntities(context, {
    Shift: [{ ...(await readShiftOn(context, '2027-01-19')), editedAfterGenerate: true }],
    Session: [buildSession({ shiftId: (await readShiftOn(context, '2027-01-20')).id })],
  });
  context.time.setNow(parseInstant('2027-01-18 08:00'));
  return context;
}
