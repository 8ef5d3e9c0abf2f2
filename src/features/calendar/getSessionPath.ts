import type { Session } from '../../domain/records/session';

/** A session that is still on the clock is controlled from Home. */
export function getSessionPath({ id, state }: Pick<Session, 'id' | 'state'>): string {
  return state === 'running' || state === 'onBreak' ? '/' : `/session/${encodeURIComponent(id)}`;
}
