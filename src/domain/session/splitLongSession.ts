import { deriveId } from '../records/derivedIds';
import { LIMITS } from '../records/limits';
import { getDurationMin, truncateToMinute, type InstantRange } from '../time/instant';
import { MS_PER_MINUTE } from '../time/units';
import { clipBreaks } from './editBreaks';
import type { SessionDraft } from './sessionDraft';

/** A session of more parts is a mistyped date or a forgotten Clock Out, and is not split. */
export const MAX_PART_COUNT = 7;

const PART_MS = LIMITS.sessionMin * MS_PER_MINUTE;

export function getPartCount(range: InstantRange): number {
  return Math.ceil(getDurationMin(range) / LIMITS.sessionMin);
}

/**
 * Consecutive sessions of 24 hours and a remainder. The first keeps the id and the clock-in punch,
 * and the last keeps the clock-out punch.
 */
export function splitLongSession<Draft extends SessionDraft>(session: Draft): Draft[] {
  const partCount = getPartCount(session);
  const getBoundary = (index: number) => truncateToMinute(session.startAt) + index * PART_MS;
  return Array.from({ length: partCount }, (_, index) => {
    const isFirst = index === 0;
    const isLast = index === partCount - 1;
    const range = {
      startAt: isFirst ? session.startAt : getBoundary(index),
      endAt: isLast ? session.endAt : getBoundary(index + 1),
    };
    return {
      ...session,
      ...range,
      id: isFirst ? session.id : deriveId('Session', session.id, String(range.startAt)),
      breaks: clipBreaks(session.breaks, range),
      clockInAt: isFirst ? session.clockInAt : null,
      clockOutAt: isLast ? session.clockOutAt : null,
    };
  });
}
