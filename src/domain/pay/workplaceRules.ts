import { PAY_POLICY_DEFAULTS, type OvertimeTier, type PayPolicy } from '../records/payPolicy';
import { findById } from '../referenceData';
import { getEpochDayWeekday, getModulo, toEpochDay } from '../time/localDate';
import { toMinuteOfDay } from '../time/localTime';
import { DAYS_PER_WEEK } from '../time/units';
import { UNKNOWN_CURRENCY } from './money';
import type { PayInput } from './payInput';
import { createSlotLookup, toPremiumMask, type DaySlot, type PremiumMask } from './premiums';

type PolicyFields = typeof PAY_POLICY_DEFAULTS;

/** A pay policy with its dates and times converted to integers, once per computation. */
export interface PolicyRules {
  fields: PolicyFields;
  effectiveFromDay: number;
  getSlots: (epochDay: number) => DaySlot[];
  replacesOvertimeMask: PremiumMask;
  extendsOnMajorityMask: PremiumMask;
  /** Each list of tiers is sorted by multiplier, highest first. */
  dayTiers: OvertimeTier[];
  periodTiers: OvertimeTier[];
  /** Includes the day tiers. */
  seventhDayTiers: OvertimeTier[];
}

export interface WorkplaceRules {
  workplaceId: string;
  currency: string;
  workdayStartMin: number | null;
  periodDays: number;
  /** The epoch day on which any one overtime period starts. */
  periodAnchorDay: number;
  /** False for periods longer than 7 days, which have no seventh day. */
  hasSeventhDayTier: boolean;
  /** Latest first. */
  policies: PolicyRules[];
}

function listTiers(fields: PolicyFields): OvertimeTier[] {
  const createTier = (scope: OvertimeTier['scope'], thresholdMin: number | null) =>
    thresholdMin === null ? [] : [{ scope, thresholdMin, multiplier: fields.otMultiplier }];
  return [
    ...createTier('day', fields.dailyOTThresholdMin),
    ...createTier('period', fields.weeklyOTThresholdMin),
    ...fields.otTiers,
  ].sort((a, b) => Number(b.multiplier) - Number(a.multiplier) || a.thresholdMin - b.thresholdMin);
}

function compilePolicy(fields: PolicyFields, workdayStartMin: number | null): PolicyRules {
  const { effectiveFrom, premiums } = fields;
  const tiers = listTiers(fields);
  return {
    fields,
    effectiveFromDay: effectiveFrom === null ? -Infinity : toEpochDay(effectiveFrom),
    getSlots: createSlotLookup(premiums, workdayStartMin ?? 0),
    replacesOvertimeMask: toPremiumMask(premiums, (premium) => premium.replacesOvertime),
    extendsOnMajorityMask: toPremiumMask(premiums, (premium) => premium.extendsOnMajority),
    dayTiers: tiers.filter(({ scope }) => scope === 'day'),
    periodTiers: tiers.filter(({ scope }) => scope === 'period'),
    seventhDayTiers: tiers.filter(({ scope }) => scope !== 'period'),
  };
}

/** The id orders two policies with one `effectiveFrom` identically on every device. */
function compareLatestFirst(a: PayPolicy, b: PayPolicy): number {
  const getKey = ({ effectiveFrom, id }: PayPolicy) => `${effectiveFrom ?? ''}/${id}`;
  return getKey(a) < getKey(b) ? 1 : -1;
}

/** A workplace whose record is missing counts minutes, and earns nothing. */
export function compileWorkplaceRules(
  workplaceId: string,
  input: Pick<PayInput, 'weekStart' | 'workplaces' | 'payPolicies'>,
): WorkplaceRules {
  const workplace = findById(input.workplaces, workplaceId);
  const workdayStartMin = workplace?.workdayStartTime
    ? toMinuteOfDay(workplace.workdayStartTime)
    : null;
  const policies = input.payPolicies.filter((policy) => policy.workplaceId === workplace?.id);
  const periodDays = workplace?.otPeriodAnchor ? workplace.otPeriodDays : DAYS_PER_WEEK;
  return {
    workplaceId,
    currency: workplace?.currency ?? UNKNOWN_CURRENCY,
    workdayStartMin,
    periodDays,
    hasSeventhDayTier:
      periodDays === DAYS_PER_WEEK &&
      policies.some(({ otTiers }) => otTiers.some(({ scope }) => scope === 'seventhDay')),
    periodAnchorDay: workplace?.otPeriodAnchor
      ? toEpochDay(workplace.otPeriodAnchor)
      : input.weekStart - getEpochDayWeekday(0),
    policies: [...policies.sort(compareLatestFirst), PAY_POLICY_DEFAULTS].map((fields) =>
      compilePolicy(fields, workdayStartMin),
    ),
  };
}

/** The latest policy whose `effectiveFrom` is not after `epochDay`. */
export function getPolicyOnDay({ policies }: WorkplaceRules, epochDay: number): PolicyRules {
  const policy = policies.find(({ effectiveFromDay }) => effectiveFromDay <= epochDay);
  if (!policy) throw new RangeError(`no policy covers epochDay ${epochDay}`);
  return policy;
}

/** The first epoch day of the overtime period that contains `epochDay`. */
export function getPeriodStartDay(rules: WorkplaceRules, epochDay: number): number {
  return epochDay - getModulo(epochDay - rules.periodAnchorDay, rules.periodDays);
}
