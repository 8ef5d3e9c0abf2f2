import type { Writer } from '../database/database';
import { punchBreakEnd, type ClockResult } from '../domain/session/clockState';
import type { Instant } from '../domain/time/instant';
import type { AppContext } from '../services/services';
import { applyPunch } from './applyPunch';

/** A break of zero minutes is dropped. */
export function applyEndBreak(writer: Writer, tappedAt?: Instant): Promise<ClockResult> {
  return applyPunch(writer, tappedAt, punchBreakEnd);
}

export function endBreak(context: AppContext, tappedAt?: Instant): Promise<ClockResult> {
  return context.database.write((writer) => applyEndBreak(writer, tappedAt));
}
