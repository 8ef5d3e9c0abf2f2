import type { EntitySet } from '../../src/domain/records/recordTypes';
import type { Session } from '../../src/domain/records/session';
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

export function renderSessionForm(session: Session, entities: EntitySet = {}) {
  return renderAt(
    '2027-01-19 17:00',
    { ...entities, Session: [session, ...(entities.Session ?? [])] },
    `/session/${session.id}`,
  );
}
