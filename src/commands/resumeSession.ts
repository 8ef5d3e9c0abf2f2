import { canResumeSession } from '../database/clockState';
import { findEntity, saveEntities } from '../database/entities';
import type { AppContext } from '../services/services';

/** Reverses a Clock Out. Resolves to false when the session can no longer be resumed. */
export function resumeSession({ database }: AppContext, sessionId: string): Promise<boolean> {
  return database.write(async (writer) => {
    const session = await findEntity(writer, 'Session', sessionId);
    if (!session || !(await canResumeSession(writer, session, writer.now))) return false;
    await saveEntities(writer, 'Session', [
      { ...session, state: 'running', endAt: null, clockOutAt: null },
    ]);
    return true;
  });
}
