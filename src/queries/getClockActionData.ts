import { findClockInShift, readClockState } from '../database/clockState';
import { findEntity } from '../database/entities';
import type { Session } from '../domain/records/session';
import type { Shift } from '../domain/records/shift';
import type { AppContext } from '../services/services';

export interface ClockActionData {
  activeSession: Session | null;
  /** The active session's shift, or without a session the one that Clock In would link to. */
  shift: Shift | null;
}

export function getClockActionData({ database, time }: AppContext): Promise<ClockActionData> {
  return database.read(async (reader) => {
    const { activeSession } = await readClockState(reader);
    if (!activeSession) {
      return {
        activeSession,
        shift: await findClockInShift(reader, time.getNow(), time.getTimezone()),
      };
    }
    const { shiftId } = activeSession;
    return {
      activeSession,
      shift: shiftId === null ? null : await findEntity(reader, 'Shift', shiftId),
    };
  });
}
