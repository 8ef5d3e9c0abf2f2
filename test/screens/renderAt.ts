import type { EntitySet } from '../../src/domain/records/recordTypes';
import { buildPayPolicy, buildShift, buildWorkplace } from '../builders/entities';
import { renderApp } from '../support/renderApp';

export const DAY_SHIFT = buildShift({ id: 'shift', unpaidBreakMin: 30 });

/** The workplace pays 20.00 an hour. */
export function renderAt(now: string, entities: EntitySet = {}, path = '/') {
  return renderApp({
    now,
    path,
    entities: { Workplace: [buildWorkplace()], PayPolicy: [buildPayPolicy()], ...entities },
  });
}
