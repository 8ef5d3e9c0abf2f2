import { z } from 'zod';
import { DAYS_PER_WEEK } from '../time/units';
import {
  colourField,
  dateField,
  flagField,
  nameField,
  timeField,
  withDefault,
  withNullDefault,
  type Entity,
} from './fields';
import { LIMITS } from './limits';
import { PAY_PERIOD_KINDS } from './settings';

export const workplaceSchema = z
  .object({
    name: nameField,
    colour: colourField,
    currency: z.string().regex(/^[A-Z]{3}$/),
    archived: flagField,
    workdayStartTime: withNullDefault(timeField),
    otPeriodDays: withDefault(
      z.int().min(DAYS_PER_WEEK).max(LIMITS.overtimePeriodDays),
      DAYS_PER_WEEK,
    ),
    otPeriodAnchor: withNullDefault(dateField),
    payPeriod: withNullDefault(z.enum(PAY_PERIOD_KINDS)),
    payPeriodAnchor: withNullDefault(dateField),
  })
  .refine((data) => data.otPeriodDays === DAYS_PER_WEEK || data.otPeriodAnchor !== null, {
    path: ['otPeriodAnchor'],
    error: 'is required when otPeriodDays exceeds 7',
  });
export type Workplace = Entity<typeof workplaceSchema>;

/** The optional fields of a workplace that uses none of the additional rules. */
export const WORKPLACE_DEFAULTS = {
  archived: false,
  workdayStartTime: null,
  otPeriodDays: DAYS_PER_WEEK,
  otPeriodAnchor: null,
  payPeriod: null,
  payPeriodAnchor: null,
} satisfies Partial<Workplace>;
