import type { Writer } from '../database/database';
import { punchBreakStart, type ClockResult } from '../domain/session/clockState';
import type { Instant } from '../domain/time/instant';
import type { AppContext } from '../services/services';
import { applyPunch } from './applyPunch';

/** The break is unpaid until the user changes it. */
export function applyStartBreak(
  context: AppContext,
  writer: Writer,
  tappedAt?: Instant,
): Promise<ClockResult> {
  return applyPunch(writer, tappedAt, (session, punchAt) =>
    punchBreakStart(session, punchAt, context.createId()),
  );
}

export function startBreak(context: AppContext, tappedAt?: Instant): Promise<ClockResult> {
  return context.database.write((writer) => applyStartBreak(context, writer, tappedAt));
}
