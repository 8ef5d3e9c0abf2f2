import { dateTimeSchema } from '@shift-planner/protocol';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { LIMITS } from './limits';

/** A non-negative decimal number in plain notation, such as `18.5`. Never a binary float. */
export type Decimal = string;

/** A field that may be absent or null in a record, and is then `defaultValue` in the entity. */
export function withDefault<Schema extends z.ZodType>(
  schema: Schema,
  defaultValue: z.output<Schema>,
) {
  return z.codec(schema.nullish(), z.custom<z.output<Schema>>(), {
    decode: (value) => value ?? defaultValue,
    encode: (value) => value,
  });
}

/** A field that may be absent or null in a record, and is then null in the entity. */
export function withNullDefault<Schema extends z.ZodType>(schema: Schema) {
  return withDefault(schema.nullable(), null);
}

/** An item nested in a record. Unknown fields pass through, so an older app keeps a newer one's. */
export function createItemSchema<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape> {
  return z.looseObject(shape);
}

function createDecimalField(minimum: number, maximum: number) {
  return z
    .string()
    .regex(new RegExp(`^\\d{1,12}(\\.\\d{1,${LIMITS.decimalPlaces}})?$`))
    .refine((value) => Number(value) >= minimum && Number(value) <= maximum, {
      error: `must be from ${minimum} to ${maximum}`,
    });
}

export const idField = z.string().min(1).max(64);
export const nameField = z.string().min(1).max(LIMITS.nameLength);
export const noteField = withDefault(z.string().max(LIMITS.noteLength), '');
export const colourField = z.string().regex(/^#[0-9a-f]{6}$/i);
export const flagField = withDefault(z.boolean(), false);
export const weekdayField = z.int().min(1).max(7);
export const timeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const rateField = createDecimalField(0, LIMITS.hourlyRate);
export const multiplierField = createDecimalField(1, LIMITS.multiplier);
export const amountField = createDecimalField(0, LIMITS.grossAmount);
export const reminderField = withNullDefault(z.int().min(0).max(LIMITS.reminderMin));

export const dateField = z.iso
  .date({ error: 'must be a date such as 2027-01-19' })
  .refine((date) => date >= LIMITS.minDate && date <= LIMITS.maxDate, {
    error: `must be from ${LIMITS.minDate} to ${LIMITS.maxDate}`,
  });

/** `IANAZone.create` caches its validity check, which `isValidZone` would repeat per record. */
export const timezoneField = z
  .string()
  .max(64)
  .refine((name) => IANAZone.create(name).isValid, { error: 'must be an IANA time zone' });

/** An ISO 8601 UTC string in a record, and an `Instant` in the entity. */
export const instantField = z.codec(
  dateTimeSchema,
  z.int().min(Date.parse(LIMITS.minDate)).max(Date.parse(LIMITS.maxDate)),
  {
    decode: (text) => Date.parse(text),
    encode: (instant) => new Date(instant).toISOString(),
  },
);

/** An entity is its record's decoded `data` with the envelope's `id`. */
export type Entity<Schema extends z.ZodType> = { id: string } & z.output<Schema>;
