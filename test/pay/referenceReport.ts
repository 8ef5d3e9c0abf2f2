import Fraction from 'fraction.js';
import type { PayInput } from '../../src/domain/pay/payInput';
import type { OvertimeTier, PayPolicy } from '../../src/domain/records/payPolicy';
import type { Workplace } from '../../src/domain/records/workplace';
import type { DateRange } from '../../src/domain/time/localDate';
import {
  findPolicy,
  getLocalDay,
  getReferencePeriodStart,
  listReferenceMinutes,
  toDay,
  toMinute,
  type ReferenceMinute,
} from './referenceMinutes';

const CURRENCY_DIGITS: Record<string, number> = { USD: 2, JPY: 0, KWD: 3 };

const sum = (values: Fraction[]) =>
  values.reduce((total, value) => total.add(value), new Fraction(0));
const findMaximum = (values: string[]) =>
  values.length > 0 ? String(Math.max(...values.map(Number))) : null;
const isExempt = ({ premiums }: ReferenceMinute) =>
  premiums.some((premium) => premium.replacesOvertime);
const getBaseRate = ({ session, policy }: ReferenceMinute) =>
  new Fraction(session.rateOverride ?? policy.baseRate ?? 0);

function getStraightRate(minute: ReferenceMinute): Fraction {
  const multipliers = minute.premiums.filter(({ mode }) => mode === 'multiplier');
  const uplifts = [false, true].map((isAdditive) => {
    const group = multipliers.filter((premium) => premium.isAdditive === isAdditive);
    return new Fraction(findMaximum(group.map(({ value }) => value)) ?? 1).sub(1);
  });
  const flatPremiums = minute.premiums.filter(({ mode }) => mode === 'flatPerHour');
  return getBaseRate(minute)
    .mul(sum(uplifts).add(1))
    .add(sum(flatPremiums.map(({ value }) => new Fraction(value))));
}

function findMultiplier(policy: PayPolicy, scopes: OvertimeTier['scope'][], count: number) {
  const tiers = [
    {
      scope: 'day',
      thresholdMin: policy.dailyOTThresholdMin ?? Infinity,
      multiplier: policy.otMultiplier,
    },
    {
      scope: 'period',
      thresholdMin: policy.weeklyOTThresholdMin ?? Infinity,
      multiplier: policy.otMultiplier,
    },
    ...policy.otTiers,
  ] as const;
  const exceededTiers = tiers.filter(
    (tier) => scopes.includes(tier.scope) && count > tier.thresholdMin,
  );
  return findMaximum(exceededTiers.map(({ multiplier }) => multiplier));
}

function incrementCount(counts: Map<number, number>, key: number): number {
  const count = (counts.get(key) ?? 0) + 1;
  counts.set(key, count);
  return count;
}

function priceMinutes(input: PayInput, workplace: Workplace) {
  const minutes = listReferenceMinutes(input, workplace);
  const paidMinutes = minutes.filter(({ isPaid }) => isPaid);
  const paidWorkdays = new Set(paidMinutes.map(({ workday }) => workday));
  const getPeriodStart = (day: number) => getReferencePeriodStart(input, workplace, day);
  const dayCounts = new Map<number, number>();
  const periodCounts = new Map<number, number>();
  const averageRates = new Map<number, Fraction>();

  function classifyMinute(minute: ReferenceMinute): string | null {
    if (!minute.isPaid || isExempt(minute)) return null;
    const { workday, periodDay, policy } = minute;
    const isSeventhDay =
      workplace.otPeriodDays === 7 &&
      getPeriodStart(workday) === workday - 6 &&
      [1, 2, 3, 4, 5, 6].every((dayCount) => paidWorkdays.has(workday - dayCount));
    return (
      findMultiplier(
        policy,
        isSeventhDay ? ['day', 'seventhDay'] : ['day'],
        incrementCount(dayCounts, workday),
      ) ??
      findMultiplier(policy, ['period'], incrementCount(periodCounts, getPeriodStart(periodDay)))
    );
  }

  function getAverageRate(periodStart: number): Fraction {
    const storedRate = averageRates.get(periodStart);
    if (storedRate) return storedRate;
    const rates = paidMinutes
      .filter(({ periodDay }) => getPeriodStart(periodDay) === periodStart)
      .map((minute) => (isExempt(minute) ? getBaseRate(minute) : getStraightRate(minute)));
    const averageRate = sum(rates).div(rates.length);
    averageRates.set(periodStart, averageRate);
    return averageRate;
  }

  function getRate(minute: ReferenceMinute, multiplier: string | null): Fraction {
    if (!minute.isPaid) return new Fraction(0);
    const straight = getStraightRate(minute);
    if (multiplier === null) return straight;
    const base = getBaseRate(minute);
    const uplift = new Fraction(multiplier).sub(1);
    switch (minute.policy.otCalculationMethod) {
      case 'add':
        return straight.add(base.mul(uplift));
      case 'highest':
        return straight.compare(base.mul(multiplier)) > 0 ? straight : base.mul(multiplier);
      case 'multiply':
        return straight.mul(multiplier);
      case 'averageRate':
        return straight.add(getAverageRate(getPeriodStart(minute.periodDay)).mul(uplift));
    }
  }

  return minutes.map((minute) => {
    const multiplier = classifyMinute(minute);
    return {
      minute,
      isOvertime: multiplier !== null,
      getAmount: () => getRate(minute, multiplier).div(60),
    };
  });
}

function countScheduledMinutes(input: PayInput, isInRange: (day: number) => boolean): number {
  let count = 0;
  for (const shift of input.shifts) {
    if (
      input.leaves.some(
        ({ date, workplaceId }) => date === shift.date && workplaceId === shift.workplaceId,
      )
    )
      continue;
    const start = toMinute(shift.startAt);
    const end = toMinute(shift.endAt);
    const breakStart = start + Math.floor((end - start - shift.unpaidBreakMin) / 2);
    for (let minute = start; minute < end; minute++) {
      const isBreak = minute >= breakStart && minute < breakStart + shift.unpaidBreakMin;
      if (!isBreak && isInRange(getLocalDay(minute, shift.timezone))) count++;
    }
  }
  return count;
}

/** The rules applied to every minute of `input`, one at a time. `amountsById` are unrounded. */
export function computeReferenceReport(input: PayInput, range: DateRange) {
  const [fromDay, toDateDay] = [toDay(range.fromDate), toDay(range.toDate)];
  const isInRange = (day: number) => day >= fromDay && day <= toDateDay;
  const minutesById: Record<string, { workedMin: number; paidMin: number; overtimeMin: number }> =
    {};
  const amountsById = new Map<string, Fraction>();
  const amountsByCurrency = new Map<string, Fraction>();

  for (const workplace of input.workplaces) {
    const addAmount = (id: string, amount: Fraction) => {
      amountsById.set(id, amount.add(amountsById.get(id) ?? 0));
      amountsByCurrency.set(
        workplace.currency,
        amount.add(amountsByCurrency.get(workplace.currency) ?? 0),
      );
    };
    for (const { minute, isOvertime, getAmount } of priceMinutes(input, workplace)) {
      if (!isInRange(minute.day)) continue;
      const row = (minutesById[minute.session.id] ??= { workedMin: 0, paidMin: 0, overtimeMin: 0 });
      row.workedMin++;
      if (minute.isPaid) row.paidMin++;
      if (isOvertime) row.overtimeMin++;
      addAmount(minute.session.id, getAmount());
    }
    for (const { id, workplaceId, date, paidMin } of input.leaves) {
      if (workplaceId !== workplace.id || !isInRange(toDay(date))) continue;
      const { baseRate } = findPolicy(input, workplaceId, toDay(date));
      addAmount(id, new Fraction(baseRate ?? 0).mul(paidMin).div(60));
    }
  }

  const roundGross = (currency: string) => {
    const scale = 10 ** Number(CURRENCY_DIGITS[currency]);
    return (amountsByCurrency.get(currency) ?? new Fraction(0))
      .mul(scale)
      .add(1, 2)
      .floor()
      .div(scale);
  };
  return {
    minutesById,
    amountsById,
    roundGross,
    scheduledMin: countScheduledMinutes(input, isInRange),
  };
}
