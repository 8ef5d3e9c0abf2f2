import { SHIFT_COLOURS } from '../shiftColours';

/** The first colour of the palette that none of `records` has, else the first colour. */
export function pickUnusedColour(records: readonly { colour: string }[]): string {
  const unused = Object.values(SHIFT_COLOURS).find(
    ({ light }) => !records.some(({ colour }) => colour === light),
  );
  return (unused ?? SHIFT_COLOURS.orange).light;
}
