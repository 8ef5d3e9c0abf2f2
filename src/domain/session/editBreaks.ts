import { getDurationMin, truncateToMinute, type InstantRange } from '../time/instant';
import { MS_PER_MINUTE } from '../time/units';
import type { EndedBreak, SessionTimes } from './sessionDraft';

const DEFAULT_BREAK_MIN = 30;
const START_STEP_MS = 5 * MS_PER_MINUTE;

/** The parts of `breaks` inside `range`, without those of zero minutes. */
export function clipBreaks(breaks: readonly EndedBreak[], range: InstantRange): EndedBreak[] {
  return breaks
    .map((item) => ({
      ...item,
      startAt: Math.max(item.startAt, range.startAt),
      endAt: Math.min(item.endAt, range.endAt),
    }))
    .filter((item) => getDurationMin(item) > 0);
}

export function sortBreaks(breaks: readonly EndedBreak[]): EndedBreak[] {
  return [...breaks].sort((a, b) => a.startAt - b.startAt);
}

/** A break of up to `lengthMin` in the middle of the longest gap between the breaks of `session`. */
export function suggestBreak(session: SessionTimes, lengthMin = DEFAULT_BREAK_MIN): InstantRange {
  const breaks = sortBreaks(clipBreaks(session.breaks, session));
  const gap = [session.startAt, ...breaks.map(({ endAt }) => endAt)]
    .map((startAt, index) => ({ startAt, endAt: breaks[index]?.startAt ?? session.endAt }))
    .reduce((longest, next) => (getDurationMin(next) > getDurationMin(longest) ? next : longest));
  const lengthMs = Math.max(1, Math.min(lengthMin, getDurationMin(gap))) * MS_PER_MINUTE;
  const centredStartAt = (gap.startAt + gap.endAt - lengthMs) / 2;
  const startAt = Math.max(
    truncateToMinute(gap.startAt),
    centredStartAt - (centredStartAt % START_STEP_MS),
  );
  return { startAt, endAt: startAt + lengthMs };
}
