import type { Reader } from '../database/database';
import { listSessionsInRange } from '../database/sessionsInRange';
import { listWatchCommands, type StoredWatchCommand } from '../database/watchCommands';
import type { Session } from '../domain/records/session';
import type { Instant } from '../domain/time/instant';
import { MS_PER_HOUR } from '../domain/time/units';
import type { AppContext } from '../services/services';

export interface UnappliedPunch extends StoredWatchCommand {
  /** The session that the punch most likely belongs to. */
  session: Session | null;
}

const MAX_LISTED_COUNT = 3;
/** A session further than this from a punch is taken to be another shift. */
const MAX_SESSION_DISTANCE_MS = 8 * MS_PER_HOUR;

async function findNearestSession(reader: Reader, instant: Instant): Promise<Session | null> {
  const sessions = await listSessionsInRange(reader, {
    startAt: instant - MAX_SESSION_DISTANCE_MS,
    endAt: instant + MAX_SESSION_DISTANCE_MS,
  });
  const getDistanceMs = ({ startAt, endAt }: Session) =>
    Math.max(0, startAt - instant, instant - (endAt ?? instant));
  return sessions.sort((a, b) => getDistanceMs(a) - getDistanceMs(b))[0] ?? null;
}

/** The earliest watch punches that are waiting or were rejected, and how many there are in all. */
export function getUnappliedPunches({
  database,
}: AppContext): Promise<{ punches: UnappliedPunch[]; totalCount: number }> {
  return database.read(async (reader) => {
    const commands = await listWatchCommands(reader, ['waiting', 'rejected']);
    const punches = commands.slice(0, MAX_LISTED_COUNT).map(async (command) => ({
      ...command,
      session: await findNearestSession(reader, command.tappedAt),
    }));
    return { punches: await Promise.all(punches), totalCount: commands.length };
  });
}
