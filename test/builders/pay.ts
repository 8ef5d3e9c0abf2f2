import type { EndedSession, PayInput } from '../../src/domain/pay/payInput';
import type { PayPolicy } from '../../src/domain/records/payPolicy';
import type { Premium } from '../../src/domain/records/premium';
import type { Session } from '../../src/domain/records/session';
import { toShiftRange } from '../../src/domain/time/zonedTime';
import { buildPayPolicy, buildPremium, buildSession, buildWorkplace } from './entities';

/** Monday to Sunday. */
export const WEEK = { fromDate: '2027-01-18', toDate: '2027-01-24' };

/** `times` is `YYYY-MM-DD HH:mm-HH:mm`. An end at or before the start falls on the next day. */
export function parseTimes(times: string, timezone = 'UTC') {
  return toShiftRange(times.slice(0, 10), times.slice(11, 16), times.slice(17), timezone);
}

export function buildSessionAt(times: string, overrides: Partial<Session> = {}): EndedSession {
  return { ...buildSession(overrides), ...parseTimes(times, overrides.timezone) };
}

/** One session at `times` (`HH:mm-HH:mm`) on each of the `days` of January 2027. */
export function buildJanuarySessions(days: number[], times: string): EndedSession[] {
  return days.map((day) => buildSessionAt(`2027-01-${String(day).padStart(2, '0')} ${times}`));
}

/** 22:00 to 06:00, at 4.00 an hour. */
export function buildNightPremium(overrides: Partial<Premium> = {}): Premium {
  return buildPremium({
    name: 'Night',
    kind: 'timeWindow',
    windowStart: '22:00',
    windowEnd: '06:00',
    mode: 'flatPerHour',
    value: '4',
    ...overrides,
  });
}

export type PayInputOverrides = Partial<PayInput> & { policy?: Partial<PayPolicy> };

/** One USD workplace whose only policy pays 20.00 unless `policy` overrides it. */
export function buildPayInput({ policy, ...overrides }: PayInputOverrides = {}): PayInput {
  return {
    weekStart: 1,
    workplaces: [buildWorkplace()],
    payPolicies: [buildPayPolicy(policy)],
    sessions: [],
    shifts: [],
    leaves: [],
    ...overrides,
  };
}
