import { endSupersededSessions, findClockInShift, readClockState } from '../database/clockState';
import { saveEntities } from '../database/entities';
import type { AppContext } from '../services/services';

/** Moves the active session to `workplaceId`, and links it as a Clock In there would have. */
export function changeRunningWorkplace(
  { database }: AppContext,
  workplaceId: string,
): Promise<void> {
  return database.write(async (writer) => {
    const { activeSession: session } = await readClockState(writer);
    if (!session || session.workplaceId === workplaceId) return;

    const shift = await findClockInShift(writer, session.startAt, session.timezone, workplaceId);
    await endSupersededSessions(writer);
    await saveEntities(writer, 'Session', [
      { ...session, workplaceId, shiftId: shift?.id ?? null },
    ]);
  });
}
