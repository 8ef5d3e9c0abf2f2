import type { Workplace } from '../domain/records/workplace';
import type { Reader } from './database';
import { listEntities } from './entities';
import { findLatestSavedSession } from './sessions';

/** The last used workplace unless it is archived, else the first that is not archived. */
export async function findDefaultWorkplace(reader: Reader): Promise<Workplace | null> {
  const workplaces = (await listEntities(reader, 'Workplace')).filter(({ archived }) => !archived);
  const latestSession = await findLatestSavedSession(reader);
  return workplaces.find(({ id }) => id === latestSession?.workplaceId) ?? workplaces[0] ?? null;
}
