import { endSupersededSessions, readClockState } from '../database/clockState';
import { saveEntities } from '../database/entities';
import { listSessionsInRange } from '../database/sessionsInRange';
import { setWatchCommandStatus, type StoredWatchCommand } from '../database/watchCommands';
import type { AppContext } from '../services/services';

/**
 * Starts the active session at a rejected Clock In that preceded the phone's own, which stays in
 * `clockInAt`. Does nothing unless the active session is the first one after `tappedAt`.
 */
export function adoptWatchClockIn(
  { database }: AppContext,
  { id, tappedAt }: Pick<StoredWatchCommand, 'id' | 'tappedAt'>,
): Promise<void> {
  return database.write(async (writer) => {
    const { activeSession } = await readClockState(writer);
    if (!activeSession || activeSession.startAt <= tappedAt) return;
    const addedRange = { startAt: tappedAt, endAt: activeSession.startAt };
    if ((await listSessionsInRange(writer, addedRange)).length > 0) return;
    await endSupersededSessions(writer);
    await saveEntities(writer, 'Session', [{ ...activeSession, startAt: tappedAt }]);
    await setWatchCommandStatus(writer, id, 'applied');
  });
}
