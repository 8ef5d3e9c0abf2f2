import { DateTime, IANAZone } from 'luxon';
import type { PayInput } from '../../src/domain/pay/payInput';
import type { PayPolicy } from '../../src/domain/records/payPolicy';
import type { Premium } from '../../src/domain/records/premium';
import type { Session } from '../../src/domain/records/session';
import type { Workplace } from '../../src/domain/records/workplace';

// The reference lists every minute, and shares no code with src/domain/pay or src/domain/time.

export interface ReferenceMinute {
  session: Session;
  policy: PayPolicy;
  /** Dates are days since 1970-01-01. */
  day: number;
  workday: number;
  periodDay: number;
  isPaid: boolean;
  premiums: Premium[];
}

export const toDay = (date: string) =>
  DateTime.fromISO(date, { zone: 'utc' }).toMillis() / 86_400_000;
export const toMinute = (instant: number) => Math.floor(instant / 60_000);
const parseTime = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const getWeekday = (day: number) => new Date(day * 86_400_000).getUTCDay() || 7;

const offsetsByKey = new Map<string, number>();

/** Every clock change of the generated zones falls on a UTC quarter hour. */
function getWallMinute(epochMinute: number, timezone: string): number {
  const key = timezone + Math.floor(epochMinute / 15);
  const offset = offsetsByKey.get(key) ?? IANAZone.create(timezone).offset(epochMinute * 60_000);
  offsetsByKey.set(key, offset);
  return epochMinute + offset;
}

export const getLocalDay = (epochMinute: number, timezone: string) =>
  Math.floor(getWallMinute(epochMinute, timezone) / 1440);

export function findPolicy(input: PayInput, workplaceId: string, day: number): PayPolicy {
  const getStartDay = ({ effectiveFrom }: PayPolicy) => (effectiveFrom ? toDay(effectiveFrom) : 0);
  return input.payPolicies
    .filter((policy) => policy.workplaceId === workplaceId && getStartDay(policy) <= day)
    .reduce((latest, policy) => (getStartDay(policy) > getStartDay(latest) ? policy : latest));
}

function isPremiumMatch(premium: Premium, wallMinute: number): boolean {
  const day = Math.floor(wallMinute / 1440);
  const weekdays = premium.weekdays ?? [1, 2, 3, 4, 5, 6, 7];
  if (premium.kind === 'weekday') return weekdays.includes(getWeekday(day));
  if (premium.kind === 'dates')
    return (premium.dates ?? []).some((date) => Date.parse(date) === day * 86_400_000);
  const start = parseTime(premium.windowStart ?? '');
  const end = parseTime(premium.windowEnd ?? '');
  return [day - 1, day].some((openingDay) => {
    const minute = wallMinute - openingDay * 1440;
    const isOpen = minute >= start && minute < (end > start ? end : end + 1440);
    return isOpen && weekdays.includes(getWeekday(openingDay));
  });
}

function roundSession(input: PayInput, session: PayInput['sessions'][number]) {
  const { timezone, workplaceId } = session;
  const policy = findPolicy(input, workplaceId, getLocalDay(toMinute(session.startAt), timezone));
  const step = policy.roundingIntervalMin ?? 1;
  const round = (instant: number) => {
    const wallMinute = getWallMinute(toMinute(instant), timezone);
    return toMinute(instant) + Math.round(wallMinute / step) * step - wallMinute;
  };
  return { session, policy, start: round(session.startAt), end: round(session.endAt) };
}

/** The worked minutes of `workplace`, in time order. */
export function listReferenceMinutes(input: PayInput, workplace: Workplace): ReferenceMinute[] {
  const workdayStart = workplace.workdayStartTime && parseTime(workplace.workdayStartTime);
  const countedMinutes = new Set<number>();
  const roundedSessions = input.sessions
    .filter(({ workplaceId }) => workplaceId === workplace.id)
    .map((session) => roundSession(input, session))
    .sort((a, b) => a.start - b.start || a.session.startAt - b.session.startAt);

  return roundedSessions.flatMap(({ session, policy, start, end }) => {
    const shift = input.shifts.find(({ id }) => id === session.shiftId);
    const sessionDay = shift ? toDay(shift.date) : getLocalDay(start, session.timezone);
    const minutes: ReferenceMinute[] = [];
    for (let minute = start; minute < end; minute++) {
      if (countedMinutes.has(minute)) continue;
      countedMinutes.add(minute);
      const wallMinute = getWallMinute(minute, session.timezone);
      const periodDay = Math.floor((wallMinute - Number(workdayStart)) / 1440);
      minutes.push({
        session,
        policy,
        day: Math.floor(wallMinute / 1440),
        workday: workdayStart === null ? sessionDay : periodDay,
        periodDay,
        isPaid: !session.breaks.some(
          ({ paid, startAt, endAt }) =>
            !paid && toMinute(startAt) <= minute && minute < toMinute(Number(endAt)),
        ),
        premiums: policy.premiums.filter((premium) => isPremiumMatch(premium, wallMinute)),
      });
    }
    const paidMinutes = minutes.filter(({ isPaid }) => isPaid);
    for (const premium of policy.premiums.filter(({ extendsOnMajority }) => extendsOnMajority)) {
      const unmatched = paidMinutes.filter(({ premiums }) => !premiums.includes(premium));
      if (unmatched.length < paidMinutes.length / 2) {
        for (const minute of unmatched) minute.premiums.push(premium);
      }
    }
    return minutes;
  });
}

export function getReferencePeriodStart(input: PayInput, workplace: Workplace, day: number) {
  if (workplace.otPeriodAnchor) {
    const anchorDay = Date.parse(workplace.otPeriodAnchor) / 86_400_000;
    const periodIndex = Math.floor((day - anchorDay) / workplace.otPeriodDays);
    return anchorDay + periodIndex * workplace.otPeriodDays;
  }
  return day - ((getWeekday(day) - input.weekStart + 7) % 7);
}
