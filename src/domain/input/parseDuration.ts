import { MINUTES_PER_HOUR } from '../time/units';
import { normalizeInput } from './normalizeInput';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';

export interface DurationOptions {
  /** The unit of a number that is typed without one. */
  defaultUnit: 'hours' | 'minutes';
  maximumMin: number;
}

const HOURS_UNIT = '(?:h|hrs?|hours?)';
const MINUTES_UNIT = '(?:m|mins?|minutes?)';
const HOURS_AND_MINUTES_PATTERN = new RegExp(
  `^(\\d+)\\s*(?::|${HOURS_UNIT})\\s*([0-5]?\\d)\\s*(?:${MINUTES_UNIT}|${HOURS_UNIT})?$`,
);
const NUMBER_PATTERN = new RegExp(`^(\\d*[.,]?\\d+)\\s*(?:(${HOURS_UNIT})|(${MINUTES_UNIT}))?$`);
/** `7.30` commonly means 7:30, although as decimal hours it is 7:18. */
const AMBIGUOUS_HOURS_PATTERN = /^\d+[.,](?:15|30|45)$/;

function parseMinutes(text: string, { defaultUnit }: DurationOptions): ParseResult<number> {
  const [, hours, minutes] = HOURS_AND_MINUTES_PATTERN.exec(text) ?? [];
  if (hours) return acceptValue(Number(hours) * MINUTES_PER_HOUR + Number(minutes));

  const [, numberText, hoursUnit, minutesUnit] = NUMBER_PATTERN.exec(text) ?? [];
  if (!numberText) return rejectInput('durationInvalid');
  const value = Number(numberText.replace(',', '.'));
  if (minutesUnit || (!hoursUnit && defaultUnit === 'minutes')) {
    return Number.isInteger(value) ? acceptValue(value) : rejectInput('durationInvalid');
  }
  if (AMBIGUOUS_HOURS_PATTERN.test(text)) return rejectInput('durationAmbiguous');
  return acceptValue(Math.round(value * MINUTES_PER_HOUR));
}

/** Reads `8`, `7:30`, `7.5`, `7h 30` or `45 min` as whole minutes. */
export function parseDuration(text: string, options: DurationOptions): ParseResult<number> {
  const result = parseMinutes(normalizeInput(text), options);
  return result.isValid && result.value > options.maximumMin
    ? rejectInput('durationTooLong')
    : result;
}
