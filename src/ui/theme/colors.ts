export const LIGHT_COLORS = {
  background: '#F4F5F9',
  surface: '#FFFFFF',
  surfaceVariant: '#EAECF3',
  /** A selected segment or a switch's thumb, on `surfaceVariant`. */
  surfaceRaised: '#FFFFFF',
  divider: '#E1E3EC',
  outline: '#8A8FA6',
  text: '#14162B',
  textSecondary: '#5C617A',
  primary: '#4438D6',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E9E7FD',
  heroSurface: '#191A3C',
  statusRunning: '#0B7A55',
  statusBreak: '#9A5B00',
  statusOvertime: '#C42B78',
  error: '#C4273B',
  /** Text and icons on a status, error or shift colour. */
  onAccent: '#FFFFFF',
  backdrop: '#0C0D1773',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0C0D17',
  surface: '#181A2A',
  surfaceVariant: '#25283C',
  surfaceRaised: '#42466B',
  divider: '#2A2D42',
  outline: '#747996',
  text: '#F2F3FA',
  textSecondary: '#A2A7C0',
  primary: '#A9A2FF',
  onPrimary: '#14162B',
  primaryContainer: '#2B2763',
  heroSurface: '#1F2145',
  statusRunning: '#4ADE9F',
  statusBreak: '#FFC15E',
  statusOvertime: '#FF8FC4',
  error: '#FF8A96',
  onAccent: '#14162B',
  backdrop: '#000000B3',
};

/** Inside a hero card, in both themes. */
export const HERO_COLORS: Colors = {
  ...DARK_COLORS,
  surfaceVariant: '#353757',
  divider: '#353757',
  text: '#FFFFFF',
  textSecondary: '#B9BCE0',
};

/** A translucent version of the six-digit hex `color`, for the background behind it. */
export function getTint(color: string): string {
  return `${color}22`;
}
