import type { Rotation } from '../../src/domain/records/rotation';
import { createTestContext, type TestContextOptions } from '../support/createTestContext';
import { buildRotation, buildTemplate, buildWorkplace } from './entities';

export const DAY = buildTemplate({ id: 'day' });
export const NIGHT = buildTemplate({
  id: 'night',
  name: 'Night',
  startTime: '22:00',
  endTime: '06:00',
});

/** Day, Day, Night, Night and three days off, from Monday 2027-01-18. */
export function buildWeeklyRotation(overrides: Partial<Rotation> = {}): Rotation {
  return buildRotation({
    id: 'rotation',
    days: [DAY.id, DAY.id, NIGHT.id, NIGHT.id, null, null, null],
    ...overrides,
  });
}

/** A workplace and the templates `DAY` and `NIGHT`, by default at 06:00 on Monday 2027-01-18. */
export function createRosterContext({ entities, ...options }: TestContextOptions = {}) {
  return createTestContext({
    now: '2027-01-18 06:00',
    entities: { Workplace: [buildWorkplace()], Template: [DAY, NIGHT], ...entities },
    ...options,
  });
}
