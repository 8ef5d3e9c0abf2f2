import { z } from 'zod';
import { MINUTES_PER_DAY } from '../time/units';
import {
  createItemSchema,
  dateField,
  idField,
  multiplierField,
  rateField,
  withDefault,
  withNullDefault,
  type Entity,
} from './fields';
import { LIMITS } from './limits';
import { premiumSchema } from './premium';

export const OVERTIME_METHODS = ['add', 'highest', 'multiply', 'averageRate'] as const;
export type OvertimeMethod = (typeof OVERTIME_METHODS)[number];

export const ROUNDING_INTERVALS_MIN = [5, 6, 10, 15] as const;

const thresholdField = z
  .int()
  .min(0)
  .max(LIMITS.overtimePeriodDays * MINUTES_PER_DAY);

const overtimeTierSchema = createItemSchema({
  scope: z.enum(['day', 'period', 'seventhDay']),
  thresholdMin: thresholdField,
  multiplier: multiplierField,
});
export type OvertimeTier = z.output<typeof overtimeTierSchema>;

export const payPolicySchema = z.object({
  workplaceId: idField,
  effectiveFrom: withNullDefault(dateField),
  baseRate: withNullDefault(rateField),
  dailyOTThresholdMin: withNullDefault(thresholdField),
  weeklyOTThresholdMin: withNullDefault(thresholdField),
  otMultiplier: withDefault(multiplierField, '1.5'),
  otTiers: withDefault(z.array(overtimeTierSchema).max(LIMITS.overtimeTierCount), []),
  otCalculationMethod: withDefault(z.enum(OVERTIME_METHODS), 'add'),
  roundingIntervalMin: withNullDefault(z.literal(ROUNDING_INTERVALS_MIN)),
  premiums: withDefault(z.array(premiumSchema).max(LIMITS.premiumCount), []),
});
export type PayPolicy = Entity<typeof payPolicySchema>;

/** A workplace's first policy before the user sets a rate or a rule. */
export const PAY_POLICY_DEFAULTS: Omit<PayPolicy, 'id' | 'workplaceId'> = {
  effectiveFrom: null,
  baseRate: null,
  dailyOTThresholdMin: null,
  weeklyOTThresholdMin: null,
  otMultiplier: '1.5',
  otTiers: [],
  otCalculationMethod: 'add',
  roundingIntervalMin: null,
  premiums: [],
};
