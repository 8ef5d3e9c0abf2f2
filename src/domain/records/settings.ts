import { z } from 'zod';
import { dateField, reminderField, type Entity } from './fields';

export const PAY_PERIOD_KINDS = [
  'weekly',
  'fortnightly',
  'fourWeekly',
  'semiMonthly',
  'monthly',
] as const;
export type PayPeriodKind = (typeof PAY_PERIOD_KINDS)[number];

export const settingsSchema = z.object({
  weekStart: z.literal([1, 7]),
  payPeriod: z.enum(PAY_PERIOD_KINDS),
  payPeriodAnchor: dateField,
  defaultReminderMin: reminderField,
});
export type Settings = Entity<typeof settingsSchema>;

export const SETTINGS_ID = 'settings';

/** In force until the user changes a setting. The anchor is a Monday and the first of a month. */
export const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  weekStart: 1,
  payPeriod: 'fortnightly',
  payPeriodAnchor: '2024-01-01',
  defaultReminderMin: 60,
};
