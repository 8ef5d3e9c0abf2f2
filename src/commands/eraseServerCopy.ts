import { ApiError } from '@shift-planner/protocol';
import { resetCursor } from '../database/syncState';
import type { AppContext } from '../services/services';
import { setSyncEnabled } from './setSyncEnabled';

/**
 * Turns sync off, also when the server is unavailable, and keeps the local records. A push that
 * is still in flight either precedes the erasure or is refused for its old epoch.
 */
export async function eraseServerCopy(context: AppContext): Promise<'erased' | 'unavailable'> {
  await setSyncEnabled(context, false);
  try {
    await context.sync.erase();
  } catch (error) {
    if (error instanceof ApiError) return 'unavailable';
    throw error;
  }
  await context.database.write(resetCursor);
  return 'erased';
}
