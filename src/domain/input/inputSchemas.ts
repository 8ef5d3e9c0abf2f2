import { z } from 'zod';
import { LIMITS } from '../records/limits';
import { parseDecimal, type DecimalOptions } from './parseDecimal';
import { parseDuration, type DurationOptions } from './parseDuration';
import type { InputErrorCode, ParseResult } from './parseResult';

// Schemas for the text of form fields. The message of each issue is an `InputErrorCode`.

function createTextSchema<Value>(parseText: (text: string) => ParseResult<Value>) {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (result.isValid) return result.value;
    context.addIssue({ code: 'custom', message: result.code });
    return z.NEVER;
  });
}

export const nameInput = z
  .string()
  .trim()
  .min(1, 'nameRequired' satisfies InputErrorCode)
  .max(LIMITS.nameLength, 'nameTooLong' satisfies InputErrorCode);

export const noteInput = z
  .string()
  .trim()
  .max(LIMITS.noteLength, 'noteTooLong' satisfies InputErrorCode);

export function createDecimalInput(options: DecimalOptions) {
  return createTextSchema((text) => parseDecimal(text, options));
}

export function createDurationInput(options: DurationOptions) {
  return createTextSchema((text) => parseDuration(text, options));
}

/** Blank text becomes null, and any other text goes to `schema`. */
export function allowBlank<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}
