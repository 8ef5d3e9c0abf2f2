import { MINUTES_PER_DAY } from '../time/units';

/** Input limits, shared by the record schemas, the forms and their messages. */
export const LIMITS = {
  nameLength: 40,
  noteLength: 500,
  sessionMin: MINUTES_PER_DAY,
  /** A 24-hour shift grows by up to 2 hours across a clock change. */
  shiftMin: MINUTES_PER_DAY + 120,
  breakCount: 100,
  premiumCount: 20,
  premiumDateCount: 200,
  overtimeTierCount: 10,
  overtimePeriodDays: 28,
  rotationDayCount: 56,
  rotationCycleCount: 9999,
  reminderMin: 7 * MINUTES_PER_DAY,
  multiplier: 100,
  hourlyRate: 100_000_000,
  grossAmount: 100_000_000_000,
  decimalPlaces: 5,
  minDate: '1980-01-01',
  maxDate: '2199-12-31',
} as const;
