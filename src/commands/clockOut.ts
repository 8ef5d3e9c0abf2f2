import type { Writer } from '../database/database';
import { punchClockOut, type ClockResult } from '../domain/session/clockState';
import type { Instant } from '../domain/time/instant';
import type { AppContext } from '../services/services';
import { applyPunch } from './applyPunch';

/** Leaves the session in `review`, and ends an open break at the same instant. */
export function applyClockOut(writer: Writer, tappedAt?: Instant): Promise<ClockResult> {
  return applyPunch(writer, tappedAt, punchClockOut);
}

export function clockOut(context: AppContext, tappedAt?: Instant): Promise<ClockResult> {
  return context.database.write((writer) => applyClockOut(writer, tappedAt));
}
