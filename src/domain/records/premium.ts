import { z } from 'zod';
import {
  createItemSchema,
  dateField,
  flagField,
  idField,
  multiplierField,
  nameField,
  rateField,
  timeField,
  weekdayField,
  withNullDefault,
} from './fields';
import { LIMITS } from './limits';

export const premiumSchema = createItemSchema({
  id: idField,
  name: nameField,
  kind: z.enum(['weekday', 'timeWindow', 'dates']),
  weekdays: withNullDefault(z.array(weekdayField).max(7)),
  windowStart: withNullDefault(timeField),
  windowEnd: withNullDefault(timeField),
  dates: withNullDefault(z.array(dateField).max(LIMITS.premiumDateCount)),
  mode: z.enum(['multiplier', 'flatPerHour']),
  value: rateField,
  isAdditive: flagField,
  replacesOvertime: flagField,
  extendsOnMajority: flagField,
})
  .refine((data) => data.mode !== 'multiplier' || multiplierField.safeParse(data.value).success, {
    path: ['value'],
    error: `must be from 1 to ${LIMITS.multiplier} when mode is multiplier`,
  })
  .refine((data) => data.kind !== 'weekday' || data.weekdays !== null, {
    path: ['weekdays'],
    error: 'is required when kind is weekday',
  })
  .refine((data) => data.kind !== 'dates' || data.dates !== null, {
    path: ['dates'],
    error: 'is required when kind is dates',
  })
  .refine(
    (data) => data.kind !== 'timeWindow' || (data.windowStart !== null && data.windowEnd !== null),
    { path: ['windowStart'], error: 'and windowEnd are required when kind is timeWindow' },
  );
export type Premium = z.output<typeof premiumSchema>;
