import { endSession, type ClockResult } from '../domain/session/clockState';
import type { Instant } from '../domain/time/instant';
import type { AppContext } from '../services/services';
import { applyPunch } from './applyPunch';

/** Ends the active session at `endAt`, for review. `clockOutAt` stays null: nobody punched. */
export function endForgottenSession(
  { database }: AppContext,
  endAt: Instant,
): Promise<ClockResult> {
  return database.write((writer) =>
    applyPunch(writer, undefined, (session) => ({
      isApplied: true,
      session: endSession(session, endAt),
    })),
  );
}
