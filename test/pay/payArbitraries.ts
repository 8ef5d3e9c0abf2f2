import * as fc from 'fast-check';
import type { PayInput } from '../../src/domain/pay/payInput';
import { OVERTIME_METHODS, ROUNDING_INTERVALS_MIN } from '../../src/domain/records/payPolicy';
import { addDays } from '../../src/domain/time/localDate';
import { fromMinuteOfDay } from '../../src/domain/time/localTime';
import { toInstant } from '../../src/domain/time/zonedTime';
import {
  buildBreak,
  buildLeave,
  buildPayPolicy,
  buildPremium,
  buildSession,
  buildShift,
  buildWorkplace,
} from '../builders/entities';

/** A zone, and the date of one of its clock changes. */
export const CLOCK_CHANGES = [
  ['Europe/Berlin', '2027-03-28'],
  ['America/New_York', '2026-11-01'],
  // By 30 minutes.
  ['Australia/Lord_Howe', '2026-10-04'],
  ['Australia/Lord_Howe', '2027-04-04'],
  // At midnight.
  ['America/Santiago', '2024-04-07'],
  ['America/Santiago', '2024-09-08'],
  ['America/Havana', '2024-11-03'],
  // With an offset that is no multiple of 10 minutes.
  ['Pacific/Chatham', '2026-09-27'],
] as const;

const DAYS_FROM_CHANGE = 6;
const MINUTE_MS = 60_000;

/** Uniform: by default fast-check prefers values near the bounds. */
const createInteger = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const createOption = <Value>(value: fc.Arbitrary<Value>, nullFrequency = 2) =>
  fc.option(value, { freq: nullFrequency });
const rareFlag = createInteger(0, 3).map((value) => value === 3);
const rate = createInteger(0, 5_000_000).map((value) => (value / 100_000).toFixed(5));
const multiplier = fc.constantFrom('1', '1.15', '1.33333', '1.5', '2', '2.5');
const weekdays = fc.uniqueArray(createInteger(1, 7), { minLength: 1, maxLength: 4 });
/** Half of the times fall in the hours in which clocks change. */
const time = fc
  .oneof(createInteger(0, 1439), fc.constantFrom(0, 30, 90, 120, 135, 150, 180, 195, 1380, 1410))
  .map(fromMinuteOfDay);

function createPolicy(workplaceId: string, date: fc.Arbitrary<string>, isFirst: boolean) {
  const coverage = fc.oneof(
    fc.record({ kind: fc.constant('weekday'), weekdays }),
    fc.record({ kind: fc.constant('dates'), dates: fc.array(date, { maxLength: 4 }) }),
    fc.record({
      kind: fc.constant('timeWindow'),
      windowStart: time,
      windowEnd: time,
      weekdays: createOption(weekdays),
    }),
  );
  const uplift = fc.oneof(
    fc.record({ mode: fc.constant('multiplier'), value: multiplier, isAdditive: fc.boolean() }),
    fc.record({ mode: fc.constant('flatPerHour'), value: rate }),
  );
  const flags = fc.record({ replacesOvertime: rareFlag, extendsOnMajority: rareFlag });
  const premium = fc
    .tuple(coverage, uplift, flags)
    .map((parts) => buildPremium({ ...parts[0], ...parts[1], ...parts[2] }));
  const tier = fc.oneof(
    fc.record({
      scope: fc.constantFrom('day', 'seventhDay'),
      thresholdMin: createInteger(0, 400),
      multiplier,
    }),
    fc.record({ scope: fc.constant('period'), thresholdMin: createInteger(0, 2400), multiplier }),
  );
  return fc
    .record({
      workplaceId: fc.constant(workplaceId),
      effectiveFrom: isFirst ? fc.constant(null) : date,
      baseRate: createOption(rate, 10),
      dailyOTThresholdMin: createOption(createInteger(0, 480), 3),
      weeklyOTThresholdMin: createOption(createInteger(0, 1800), 3),
      otMultiplier: multiplier,
      otTiers: fc.array(tier, { maxLength: 4 }),
      otCalculationMethod: fc.constantFrom(...OVERTIME_METHODS),
      roundingIntervalMin: createOption(fc.constantFrom(...ROUNDING_INTERVALS_MIN)),
      premiums: fc.array(premium, { maxLength: 5 }),
    })
    .map(buildPayPolicy);
}

function createWorkplace(id: string, date: fc.Arbitrary<string>) {
  const period = fc.record({
    otPeriodDays: fc.oneof(fc.constant(7), createInteger(8, 28)),
    otPeriodAnchor: date,
  });
  return fc
    .tuple(fc.constantFrom('USD', 'JPY', 'KWD'), createOption(time), createOption(period))
    .map(([currency, workdayStartTime, periodFields]) =>
      buildWorkplace({ id, currency, workdayStartTime, ...periodFields }),
    );
}

/** A session that starts on `date`, and sometimes the shift that it is linked to. */
function createWork(date: string, workplaceId: string, timezone: string) {
  return fc
    .record({
      startTime: time,
      lengthMin: fc.oneof(
        { arbitrary: createInteger(1, 480), weight: 9 },
        { arbitrary: createInteger(480, 1440), weight: 1 },
      ),
      extraMs: createInteger(0, MINUTE_MS - 1),
      breaks: fc.array(fc.tuple(createInteger(-10, 300), createInteger(0, 60), rareFlag), {
        maxLength: 2,
      }),
      rateOverride: fc.oneof(
        { arbitrary: fc.constant(null), weight: 5 },
        { arbitrary: rate, weight: 1 },
      ),
      shiftDayOffset: createOption(createInteger(-1, 0)),
      unpaidBreakMin: createInteger(0, 61),
    })
    .map(
      ({
        startTime,
        lengthMin,
        extraMs,
        rateOverride,
        shiftDayOffset,
        unpaidBreakMin,
        ...rest
      }) => {
        const startAt = toInstant(date, startTime, timezone) + extraMs;
        const fields = { workplaceId, timezone, startAt, endAt: startAt + lengthMin * MINUTE_MS };
        const shifts =
          shiftDayOffset === null
            ? []
            : [buildShift({ ...fields, date: addDays(date, shiftDayOffset), unpaidBreakMin })];
        const breaks = rest.breaks.map(([offsetMin, breakMin, paid]) =>
          buildBreak({
            startAt: startAt + offsetMin * MINUTE_MS,
            endAt: startAt + (offsetMin + breakMin) * MINUTE_MS,
            paid,
          }),
        );
        const session = {
          ...buildSession({ breaks, rateOverride, shiftId: shifts[0]?.id ?? null }),
          ...fields,
        };
        return { session, shifts };
      },
    );
}

/**
 * Two workplaces around `changeDate`. `main` has work on nearly every day, so that seventh days
 * occur, and more sessions that may overlap, of which some are in another zone.
 */
export function createPayCase(timezone: string, changeDate: string, precedingDayCount = 11) {
  const dates = Array.from({ length: precedingDayCount + DAYS_FROM_CHANGE }, (_, index) =>
    addDays(changeDate, index - precedingDayCount),
  );
  const date = fc.constantFrom(...dates);
  const workplaceId = fc.constantFrom('main', 'second');
  const extraWork = fc
    .tuple(date, workplaceId, fc.constantFrom(timezone, timezone, 'Asia/Kathmandu'))
    .chain((parameters) => createWork(...parameters));
  return fc
    .record({
      weekStart: fc.constantFrom(1, 7),
      workplaces: fc.tuple(createWorkplace('main', date), createWorkplace('second', date)),
      payPolicies: fc.tuple(
        createPolicy('main', date, true),
        createPolicy('main', date, false),
        createPolicy('second', date, true),
      ),
      dailyWork: fc.tuple(
        ...dates.map((workDate) => createOption(createWork(workDate, 'main', timezone), 15)),
      ),
      extraWork: fc.array(extraWork, { maxLength: 6 }),
      leaves: fc.array(
        fc.record({ date, workplaceId, paidMin: createInteger(0, 480) }).map(buildLeave),
        { maxLength: 3 },
      ),
      range: fc.record({
        fromDate: createInteger(-4, 0).map((dayCount) => addDays(changeDate, dayCount)),
        toDate: createInteger(0, 3).map((dayCount) => addDays(changeDate, dayCount)),
      }),
    })
    .map(({ dailyWork, extraWork: otherWork, range, ...records }) => {
      const work = [...dailyWork, ...otherWork].filter((item) => item !== null);
      const input: PayInput = {
        ...records,
        sessions: work.map(({ session }) => session),
        shifts: work.flatMap(({ shifts }) => shifts),
      };
      return { input, range };
    });
}
