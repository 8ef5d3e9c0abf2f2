import { findLatestSavedSession } from '../database/sessions';
import type { AppContext } from '../services/services';

export async function hasSavedSessions({ database }: AppContext): Promise<boolean> {
  return (await database.read(findLatestSavedSession)) !== null;
}
