import type { Decimal } from '../records/fields';
import type { Shift } from '../records/shift';
import { toEpochMinute } from '../time/instant';
import { getModulo, toEpochDay } from '../time/localDate';
import { MINUTES_PER_DAY } from '../time/units';
import { getOffsetMin } from '../time/zoneOffsets';
import type { EndedSession } from './payInput';
import { getPolicyOnDay, type PolicyRules, type WorkplaceRules } from './workplaceRules';

/**
 * A link to a shift dated further than this from the session's start sets no workday. Otherwise a
 * session's overtime could depend on records at any distance from it.
 */
export const MAX_LINK_DAYS = 2;

/** A session with its policy chosen, and its times as they count: in epoch minutes, and rounded. */
export interface CountedSession {
  session: EndedSession;
  shift: Shift | null;
  rules: WorkplaceRules;
  policy: PolicyRules;
  baseRate: Decimal | null;
  startMinute: number;
  endMinute: number;
  /** The local date of the rounded start, as an epoch day. */
  startDay: number;
  workday: number;
}

function toLocalDay(epochMinute: number, timezone: string): number {
  return Math.floor((epochMinute + getOffsetMin(epochMinute, timezone)) / MINUTES_PER_DAY);
}

/** Rounds to the nearest multiple of `intervalMin` on the clock of `timezone`, half up. */
function roundMinute(epochMinute: number, timezone: string, intervalMin: number | null): number {
  if (intervalMin === null) return epochMinute;
  const excessMin = getModulo(epochMinute + getOffsetMin(epochMinute, timezone), intervalMin);
  return epochMinute - excessMin + (2 * excessMin >= intervalMin ? intervalMin : 0);
}

function countSession(
  session: EndedSession,
  shift: Shift | null,
  rules: WorkplaceRules,
): CountedSession {
  const { timezone } = session;
  const recordedStartMinute = toEpochMinute(session.startAt);
  const policy = getPolicyOnDay(rules, toLocalDay(recordedStartMinute, timezone));
  const { roundingIntervalMin, baseRate } = policy.fields;
  const startMinute = roundMinute(recordedStartMinute, timezone, roundingIntervalMin);
  const endMinute = roundMinute(toEpochMinute(session.endAt), timezone, roundingIntervalMin);
  const startDay = toLocalDay(startMinute, timezone);
  const shiftDay = shift ? toEpochDay(shift.date) : startDay;
  return {
    session,
    shift,
    rules,
    policy,
    baseRate: session.rateOverride ?? baseRate,
    startMinute,
    endMinute: Math.max(startMinute, endMinute),
    startDay,
    workday: Math.abs(shiftDay - startDay) <= MAX_LINK_DAYS ? shiftDay : startDay,
  };
}

function compareOldestFirst(a: CountedSession, b: CountedSession): number {
  return (
    a.startMinute - b.startMinute ||
    a.session.startAt - b.session.startAt ||
    (a.session.id < b.session.id ? -1 : 1)
  );
}

/**
 * Step 1: counts the `sessions` of one workplace, in time order. Where two overlap, the shared
 * minutes are removed from the one that starts later.
 */
export function countSessions(
  sessions: readonly EndedSession[],
  shiftsById: ReadonlyMap<string | null, Shift>,
  rules: WorkplaceRules,
): CountedSession[] {
  let countedUntilMinute = -Infinity;
  return sessions
    .map((session) => countSession(session, shiftsById.get(session.shiftId) ?? null, rules))
    .sort(compareOldestFirst)
    .map((counted) => {
      const firstFreeMinute = Math.min(countedUntilMinute, counted.endMinute);
      countedUntilMinute = Math.max(countedUntilMinute, counted.endMinute);
      return firstFreeMinute > counted.startMinute
        ? { ...counted, startMinute: firstFreeMinute }
        : counted;
    });
}
