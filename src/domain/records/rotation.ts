import { z } from 'zod';
import {
  dateField,
  idField,
  nameField,
  timezoneField,
  withNullDefault,
  type Entity,
} from './fields';
import { LIMITS } from './limits';

export const rotationSchema = z.object({
  name: nameField,
  anchorDate: dateField,
  /** One template id per day of the cycle; null is a day off. */
  days: z.array(idField.nullable()).min(1).max(LIMITS.rotationDayCount),
  endDate: withNullDefault(dateField),
  /** Whole cycles. */
  count: withNullDefault(z.int().min(1).max(LIMITS.rotationCycleCount)),
  timezone: timezoneField,
  calendarId: withNullDefault(idField),
  /** Null while the rotation does not extend itself. */
  lastGeneratedDate: withNullDefault(dateField),
});
export type Rotation = Entity<typeof rotationSchema>;
