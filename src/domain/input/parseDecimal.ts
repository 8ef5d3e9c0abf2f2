import type { Decimal } from '../records/fields';
import { LIMITS } from '../records/limits';
import { normalizeInput } from './normalizeInput';
import { acceptValue, rejectInput, type ParseResult } from './parseResult';

export interface DecimalOptions {
  /** The locale's decimal sign. */
  decimalSign: string;
  minimum?: number;
  maximum: number;
}

/** The number between an optional currency or multiplication sign and an optional unit. */
const AFFIX_PATTERN =
  /^(?:[a-z]{0,3}[^\d.,\s]?|[a-z]{1,3}\.\s)\s*([\d.,][\d.,'’ ]*?)\s*(?:[^\d.,%]{1,12}\.?)?$/;
const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three digits, or India's groups of two before the last, then an optional fraction. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;
/** Reads as either a grouped integer or three decimal places. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

function splitNumber(text: string): { whole: string; fraction: string } | null {
  const decimal = DECIMAL_PATTERN.exec(text);
  if (decimal) return { whole: decimal[1] ?? '', fraction: decimal[2] ?? '' };
  const [, grouped, , fraction = ''] = GROUPED_PATTERN.exec(text) ?? [];
  return grouped === undefined ? null : { whole: grouped.replace(/\D/g, ''), fraction };
}

/** Reads `18,50`, `$18.50` or `1 234,5`, and returns plain notation without redundant zeros. */
export function parseDecimal(text: string, options: DecimalOptions): ParseResult<Decimal> {
  const normalized = normalizeInput(text);
  if (normalized === '') return rejectInput('numberRequired');
  if (/^\D*[-−–]/.test(normalized)) return rejectInput('numberNegative');

  const numberText = AFFIX_PATTERN.exec(normalized)?.[1] ?? '';
  const parts = /\d/.test(numberText) ? splitNumber(numberText) : null;
  if (!parts) return rejectInput('numberInvalid');
  const ambiguousSign = AMBIGUOUS_PATTERN.exec(numberText)?.[1];
  if (ambiguousSign && ambiguousSign !== options.decimalSign) return rejectInput('numberAmbiguous');

  const whole = parts.whole.replace(/^0+/, '') || '0';
  const fraction = parts.fraction.replace(/0+$/, '');
  const value = fraction ? `${whole}.${fraction}` : whole;
  if (fraction.length > LIMITS.decimalPlaces) return rejectInput('numberTooPrecise');
  if (Number(value) < (options.minimum ?? 0)) return rejectInput('numberTooSmall');
  if (Number(value) > options.maximum) return rejectInput('numberTooLarge');
  return acceptValue(value);
}
