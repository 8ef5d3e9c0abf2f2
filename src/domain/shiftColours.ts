/** The palette of workplaces, templates and calendars. Records store the `light` value. */
export const SHIFT_COLOURS = {
  orange: { light: '#C2500A', dark: '#FFA463' },
  indigo: { light: '#4F46E5', dark: '#A5A0FF' },
  teal: { light: '#0B7C78', dark: '#4FD8CF' },
  blue: { light: '#1668D0', dark: '#7DB7FF' },
  green: { light: '#2B7D32', dark: '#7FDB86' },
  purple: { light: '#8A36CF', dark: '#D29CFF' },
  red: { light: '#C8322F', dark: '#FF9490' },
  yellow: { light: '#8C6A00', dark: '#F2CE55' },
  gray: { light: '#5B6478', dark: '#B4BCCE' },
} as const;

/** A colour outside the palette is the same in both themes. */
export function getDarkShiftColor(storedColour: string): string {
  const pair = Object.values(SHIFT_COLOURS).find(
    ({ light }) => light === storedColour.toUpperCase(),
  );
  return pair?.dark ?? storedColour;
}
