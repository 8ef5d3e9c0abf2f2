import { SHIFT_COLOURS } from '../shiftColours';

const PALETTE = Object.values(SHIFT_COLOURS).map(({ light }) => light);

/** The first of `preferredColours`, and then of the palette, that none of `records` has. */
export function pickUnusedColour(
  records: readonly { colour: string }[],
  preferredColours: readonly string[] = [],
): string {
  const unusedColour = [...preferredColours, ...PALETTE].find((candidate) =>
    records.every(({ colour }) => colour !== candidate),
  );
  return unusedColour ?? SHIFT_COLOURS.orange.light;
}
