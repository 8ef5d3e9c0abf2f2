import type { PayLine } from '../../domain/pay/totalPay';
import { SHIFT_COLOURS } from '../../domain/shiftColours';
import type { Theme } from '../../ui/theme/theme';

const PREMIUM_COLOURS = [
  SHIFT_COLOURS.teal,
  SHIFT_COLOURS.yellow,
  SHIFT_COLOURS.blue,
  SHIFT_COLOURS.orange,
];

/** The drawn colour of a kind of pay. Premiums are coloured in the order of their names in `lines`. */
export function getPayColor(
  { kind, name }: Pick<PayLine, 'kind' | 'name'>,
  lines: readonly PayLine[],
  { colors, getShiftColor }: Theme,
): string {
  if (kind === 'base') return colors.primary;
  if (kind === 'overtime') return colors.statusOvertime;
  if (kind === 'leave') return getShiftColor(SHIFT_COLOURS.green.light);
  const premiumNames = [...new Set(lines.flatMap((line) => line.name ?? []))];
  const colour = PREMIUM_COLOURS[premiumNames.indexOf(name ?? '') % PREMIUM_COLOURS.length];
  return getShiftColor((colour ?? SHIFT_COLOURS.teal).light);
}
